import type { ReactElement } from "react";

import { useElection } from "@/api/elections";
import type { Election } from "@/api/types";
import { ElectionLoader } from "@/components/election/election-loader";
import { EmptyState } from "@/components/ui/empty-state";
import { Page } from "@/components/ui/screen";
import { messages } from "@/lib/i18n";

interface ManagedElectionLoaderProps {
  id: string;
  children: (election: Election) => ReactElement;
}

export function ManagedElectionLoader(props: Readonly<ManagedElectionLoaderProps>): ReactElement {
  if (useElection(props.id).data?.canManage !== false) return <ElectionLoader {...props} />;

  return (
    <Page title={messages.manage.electionTitle}>
      <EmptyState
        icon="lock-closed-outline"
        title={messages.manage.notManagerTitle}
        message={messages.manage.notManagerMessage}
      />
    </Page>
  );
}
