import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { CandidateDetail } from "@/components/election/candidate-detail";
import { ElectionLoader } from "@/components/election/election-loader";

export default function CandidateScreen(): ReactElement {
  const { id, candidateId } = useLocalSearchParams<{ id: string; candidateId: string }>();
  return (
    <ElectionLoader id={id}>
      {(election) => <CandidateDetail election={election} candidateId={candidateId} />}
    </ElectionLoader>
  );
}
