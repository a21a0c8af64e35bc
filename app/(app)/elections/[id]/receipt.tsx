import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { Receipt } from "@/components/ballot/receipt";
import { ElectionLoader } from "@/components/election/election-loader";

export default function ReceiptScreen(): ReactElement {
  const { id, outcome } = useLocalSearchParams<{ id: string; outcome?: string }>();
  return (
    <ElectionLoader id={id}>
      {(election) => <Receipt election={election} outcome={outcome} />}
    </ElectionLoader>
  );
}
