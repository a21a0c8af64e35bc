import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { BallotPreview } from "@/components/manage/ballot-preview";
import { ManagedElectionLoader } from "@/components/manage/managed-election-loader";

export default function BallotPreviewScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ManagedElectionLoader id={id}>
      {(election) => <BallotPreview election={election} />}
    </ManagedElectionLoader>
  );
}
