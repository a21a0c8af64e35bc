import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ElectionDetail } from "@/components/election/election-detail";
import { ElectionLoader } from "@/components/election/election-loader";
import { useElectionRoom } from "@/hooks/use-election-room";

export default function ElectionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  useElectionRoom(id);
  return (
    <ElectionLoader id={id}>{(election) => <ElectionDetail election={election} />}</ElectionLoader>
  );
}
