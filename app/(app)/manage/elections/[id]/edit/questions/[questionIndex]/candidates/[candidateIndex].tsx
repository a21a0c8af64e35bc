import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { CandidatePage } from "@/components/editor/candidate-page";

export default function CandidateEditorScreen(): ReactElement {
  const params = useLocalSearchParams<{ questionIndex: string; candidateIndex: string }>();
  return (
    <CandidatePage
      questionIndex={Number(params.questionIndex)}
      candidateIndex={Number(params.candidateIndex)}
    />
  );
}
