import type { ReactNode } from "react";

import { ErrorState } from "./empty-state";
import { SkeletonCards } from "./skeleton";

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  children?: (data: Data) => ReactNode;
}

/** Picks the loading, error, empty or loaded state. Cached data wins over a failed refetch. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonCards />,
  isEmpty,
  empty,
  children,
}: Readonly<QueryStateProps<Data>>): ReactNode {
  if (query.data !== undefined) {
    return !children || isEmpty?.(query.data) ? empty : children(query.data);
  }
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }
  return skeleton;
}
