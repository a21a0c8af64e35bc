import type { ReactElement } from "react";

import { useHistory } from "@/api/history";
import { VotingRecord, VotingRecordSkeleton } from "@/components/dashboard/voting-record";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { QueryState } from "@/components/ui/query-state";
import { TabScreen, TabTitle } from "@/components/ui/screen";
import { messages } from "@/lib/i18n";

export default function DashboardScreen(): ReactElement {
  const query = useHistory();

  return (
    <TabScreen onRefresh={query.refetch}>
      <TabTitle title={messages.common.tabs.dashboard} subtitle={messages.dashboard.subtitle} />
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      <QueryState query={query} skeleton={<VotingRecordSkeleton />}>
        {(history) => <VotingRecord history={history} />}
      </QueryState>
    </TabScreen>
  );
}
