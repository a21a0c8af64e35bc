import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { QuestionPage } from "@/components/editor/question-page";

export default function QuestionEditorScreen(): ReactElement {
  const { questionIndex } = useLocalSearchParams<{ questionIndex: string }>();
  return <QuestionPage questionIndex={Number(questionIndex)} />;
}
