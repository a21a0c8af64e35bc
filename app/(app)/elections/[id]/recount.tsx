import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ElectionLoader } from "@/components/election/election-loader";
import { ElectionExports } from "@/components/results/election-exports";
import { useElectionRoom } from "@/hooks/use-election-room";

export default function RecountScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  useElectionRoom(id);
  return (
    <ElectionLoader id={id}>{(election) => <ElectionExports election={election} />}</ElectionLoader>
  );
}
