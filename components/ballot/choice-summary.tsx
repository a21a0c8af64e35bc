import type { ReactElement } from "react";

import type { Question } from "@/api/types";
import { Text } from "@/components/ui/text";
import { getChosenCandidates } from "@/lib/ballot";
import { messages } from "@/lib/i18n";

interface ChoiceSummaryProps {
  question: Question;
  choices: string[];
}

/** Confirms the latest tap in a list so long that the ranking or the count has scrolled away. */
export function ChoiceSummary({
  question,
  choices,
}: Readonly<ChoiceSummaryProps>): ReactElement | null {
  const latest = getChosenCandidates(question, choices).at(-1);
  if (!latest) return null;

  const summaries = {
    single: messages.ballot.singleSummary(latest.name),
    multiple: messages.ballot.multipleSummary(choices.length, question.maxSelections),
    ranked: messages.ballot.rankedSummary(latest.name, choices.length),
  };

  return (
    <Text
      variant="caption"
      weight="semibold"
      color="info"
      numberOfLines={1}
      className="text-center"
    >
      {summaries[question.method]}
    </Text>
  );
}
