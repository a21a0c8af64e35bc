import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ElectionLoader } from "@/components/election/election-loader";
import { ElectionTurnout } from "@/components/results/election-turnout";
import { useElectionRoom } from "@/hooks/use-election-room";

export default function TurnoutScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  useElectionRoom(id);
  return (
    <ElectionLoader id={id}>{(election) => <ElectionTurnout election={election} />}</ElectionLoader>
  );
}
