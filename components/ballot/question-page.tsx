import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native-css/components";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useAnimatedRef } from "react-native-reanimated";

import type { Question } from "@/api/types";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { FieldError } from "@/components/ui/field";
import { OptionRow } from "@/components/ui/option-row";
import { Page, PageTitle } from "@/components/ui/screen";
import {
  ABSTENTION,
  createAnswer,
  hasManyCandidates,
  isAnswered,
  type DraftAnswer,
} from "@/lib/ballot";
import { announceMessage, playHaptic } from "@/lib/feedback";
import { messages } from "@/lib/i18n";

import { BallotProgress } from "./ballot-progress";
import { ChoiceList } from "./choice-list";
import { ChoiceSummary } from "./choice-summary";
import { RankingList } from "./ranking-list";

function getHint({ method, maxSelections, seats }: Question, choiceCount: number): string {
  const text = messages.ballot;
  if (method === "multiple") {
    return choiceCount < maxSelections
      ? text.multipleHint(maxSelections)
      : text.multipleFullHint(maxSelections);
  }
  const hint = method === "single" ? text.singleHint : text.rankedHint;
  return seats > 1 ? `${text.seatsHint(seats)} ${hint}` : hint;
}

interface QuestionPageProps {
  question: Question;
  questionIndex: number;
  questionCount: number;
  answer: DraftAnswer;
  onAnswerChange: (answer: DraftAnswer) => void;
  nextLabel: string;
  onNext: () => void;
  onPrevious: (() => void) | null;
  onClose: () => void;
  banner?: ReactNode;
}

export function QuestionPage({
  question,
  questionIndex,
  questionCount,
  answer,
  onAnswerChange,
  nextLabel,
  onNext,
  onPrevious,
  onClose,
  banner,
}: Readonly<QuestionPageProps>): ReactElement {
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const [hasTriedNext, setHasTriedNext] = useState(false);
  // Abstaining by mistake would otherwise cost a long ranking.
  const [choicesBeforeAbstaining, setChoicesBeforeAbstaining] = useState<string[]>([]);
  const title = messages.ballot.questionOf(questionIndex + 1, questionCount);
  const listProps = {
    question,
    choices: answer.choices,
    onChange: (choices: string[]) => onAnswerChange(createAnswer(choices)),
  };

  useEffect(() => announceMessage(`${title}. ${question.prompt}`), [title, question.prompt]);

  function toggleAbstention(): void {
    setChoicesBeforeAbstaining(answer.choices);
    onAnswerChange(answer.abstain ? createAnswer(choicesBeforeAbstaining) : ABSTENTION);
  }

  function goToNext(): void {
    setHasTriedNext(true);
    if (isAnswered(answer)) onNext();
    else playHaptic("warning");
  }

  // At the end of a long list, voters would not find Abstain.
  const isLong = hasManyCandidates(question);
  const abstainOption = (
    <View className="pt-1">
      <OptionRow
        kind="radio"
        label={messages.ballot.abstain}
        description={messages.ballot.abstainDescription}
        isChecked={answer.abstain}
        isOutlined
        onPress={toggleAbstention}
      />
    </View>
  );

  return (
    <Page
      title={title}
      leading="close"
      onBack={onClose}
      scrollRef={scrollRef}
      subheader={<BallotProgress questionIndex={questionIndex} questionCount={questionCount} />}
      footer={
        <>
          {isLong && <ChoiceSummary question={question} choices={answer.choices} />}
          {hasTriedNext && !isAnswered(answer) && (
            <FieldError message={messages.ballot.answerRequired} />
          )}
          <View className="flex-row gap-2">
            {onPrevious && (
              <Button
                variant="secondary"
                className="grow"
                label={messages.common.back}
                onPress={onPrevious}
              />
            )}
            <Button className="grow-3" label={nextLabel} onPress={goToNext} />
          </View>
        </>
      }
    >
      {banner}
      <PageTitle
        title={question.prompt}
        subtitle={getHint(question, answer.choices.length)}
        action={
          question.method === "multiple" && (
            <Badge
              label={messages.ballot.selectionCount(answer.choices.length, question.maxSelections)}
            />
          )
        }
      />
      {isLong && abstainOption}
      {question.method === "ranked" ? (
        <RankingList {...listProps} scrollRef={scrollRef} />
      ) : (
        <ChoiceList {...listProps} />
      )}
      {!isLong && abstainOption}
    </Page>
  );
}
