import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { VoterBallot } from "@/components/ballot/voter-ballot";
import { ElectionLoader } from "@/components/election/election-loader";

export default function BallotScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ElectionLoader id={id}>{(election) => <VoterBallot election={election} />}</ElectionLoader>
  );
}
