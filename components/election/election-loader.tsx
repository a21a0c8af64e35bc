import type { ReactElement } from "react";

import { useElection } from "@/api/elections";
import { hasErrorCode } from "@/api/errors";
import type { Election } from "@/api/types";
import { NotFoundPage } from "@/components/ui/not-found-page";
import { QueryState } from "@/components/ui/query-state";
import { Page } from "@/components/ui/screen";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";

interface ElectionLoaderProps {
  id: string;
  children: (election: Election) => ReactElement;
}

/** Shows a loading or error page until the election is available, and then the page that `children` returns. */
export function ElectionLoader({ id, children }: Readonly<ElectionLoaderProps>): ReactElement {
  const query = useElection(id);
  // An election that went back to draft is still in the cache.
  if (hasErrorCode(query.error, "not_found")) return <NotFoundPage />;
  if (query.data) return children(query.data);

  return (
    <Page>
      <QueryState
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonBlock className="mx-2 h-6 w-1/3" />
            <SkeletonBlock className="mx-2 h-8 w-4/5" />
            <SkeletonBlock className="mx-2 h-4 w-3/5" />
            <SkeletonBlock className="mt-2 h-52" />
            <SkeletonBlock className="h-52" />
          </Skeleton>
        }
      />
    </Page>
  );
}
