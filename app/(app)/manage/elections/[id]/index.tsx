import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ElectionOverview } from "@/components/manage/election-overview";
import { ManagedElectionLoader } from "@/components/manage/managed-election-loader";

export default function ManageElectionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ManagedElectionLoader id={id}>
      {(election) => <ElectionOverview election={election} />}
    </ManagedElectionLoader>
  );
}
