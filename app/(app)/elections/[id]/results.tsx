import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ElectionLoader } from "@/components/election/election-loader";
import { ElectionResults } from "@/components/results/election-results";
import { useElectionRoom } from "@/hooks/use-election-room";

export default function ResultsScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  useElectionRoom(id);
  return (
    <ElectionLoader id={id}>{(election) => <ElectionResults election={election} />}</ElectionLoader>
  );
}
