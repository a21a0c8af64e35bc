import { memo, useState, type ReactElement } from "react";
import { View } from "react-native-css/components";

import type { Candidate, Question } from "@/api/types";
import { CandidateAvatar } from "@/components/election/candidate-avatar";
import { OptionRow } from "@/components/ui/option-row";
import { useStableCallback } from "@/hooks/use-stable-callback";
import { hasManyCandidates, toggleChoice } from "@/lib/ballot";
import { getCandidateSummary, hasCandidateDetail } from "@/lib/election";
import { announceMessage } from "@/lib/feedback";
import { messages } from "@/lib/i18n";

import { CandidateSearch } from "./candidate-search";
import { StatementButton, StatementSheet } from "./statement-sheet";

interface ChoiceRowProps {
  candidate: Candidate;
  kind: "radio" | "checkbox";
  isChecked: boolean;
  isDisabled: boolean;
  onSelect: (candidate: Candidate) => void;
  onReadStatement: (candidate: Candidate) => void;
}

const ChoiceRow = memo(function ChoiceRow({
  candidate,
  onSelect,
  onReadStatement,
  ...optionProps
}: Readonly<ChoiceRowProps>): ReactElement {
  return (
    <OptionRow
      {...optionProps}
      label={candidate.name}
      description={getCandidateSummary(candidate)}
      descriptionLineCount={hasCandidateDetail(candidate) ? 1 : undefined}
      leading={<CandidateAvatar candidate={candidate} size={40} />}
      trailing={<StatementButton candidate={candidate} onPress={onReadStatement} />}
      onPress={() => onSelect(candidate)}
    />
  );
});

interface ChoiceListProps {
  question: Question;
  choices: string[];
  onChange: (choices: string[]) => void;
}

/** Radio buttons for a single-choice question, and checkboxes for a multiple-choice one. */
export function ChoiceList({
  question,
  choices,
  onChange,
}: Readonly<ChoiceListProps>): ReactElement {
  const [openCandidate, setOpenCandidate] = useState<Candidate | null>(null);
  const isSingle = question.method === "single";
  const isFull = !isSingle && choices.length >= question.maxSelections;

  const selectCandidate = useStableCallback(({ id }: Candidate) => {
    const nextChoices = isSingle ? [id] : toggleChoice(choices, id);
    onChange(nextChoices);
    if (!isSingle)
      announceMessage(messages.ballot.selectionsLeft(question.maxSelections - nextChoices.length));
  });

  return (
    <View role={isSingle ? "radiogroup" : "group"} aria-label={question.prompt} className="gap-2">
      <CandidateSearch
        candidates={question.candidates}
        isSearchable={hasManyCandidates(question)}
        renderCandidate={(candidate) => (
          <ChoiceRow
            key={candidate.id}
            candidate={candidate}
            kind={isSingle ? "radio" : "checkbox"}
            isChecked={choices.includes(candidate.id)}
            isDisabled={isFull && !choices.includes(candidate.id)}
            onSelect={selectCandidate}
            onReadStatement={setOpenCandidate}
          />
        )}
      />
      <StatementSheet candidate={openCandidate} onClose={() => setOpenCandidate(null)} />
    </View>
  );
}
