import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ElectionLoader } from "@/components/election/election-loader";
import { ElectionRules } from "@/components/election/election-rules";

export default function RulesScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ElectionLoader id={id}>{(election) => <ElectionRules election={election} />}</ElectionLoader>
  );
}
