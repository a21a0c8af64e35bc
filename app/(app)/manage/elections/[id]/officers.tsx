import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ManagedElectionLoader } from "@/components/manage/managed-election-loader";
import { OfficerList } from "@/components/manage/officer-list";

export default function OfficersScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ManagedElectionLoader id={id}>
      {(election) => <OfficerList election={election} />}
    </ManagedElectionLoader>
  );
}
