import { useState, type ReactElement, type ReactNode } from "react";

import type { Election } from "@/api/types";
import { Note } from "@/components/ui/banner";
import { Page, PageTitle } from "@/components/ui/screen";
import { useBackHandler } from "@/hooks/use-back-handler";
import { findFirstUnansweredIndex, NO_ANSWER, type Answers } from "@/lib/ballot";
import { announceMessage } from "@/lib/feedback";
import { messages } from "@/lib/i18n";

import { QuestionPage } from "./question-page";
import { ReviewCard } from "./review-card";

interface BallotFlowProps {
  election: Pick<Election, "questions">;
  answers: Answers;
  onAnswersChange: (answers: Answers) => void;
  onClose: () => void;
  /** The footer of Review, which shows only once every question has an answer. */
  reviewFooter: ReactNode;
  /** Shown at the top of every page. */
  banner?: ReactNode;
  /** Keeps the voter on Review while the ballot is being sent. */
  isLocked?: boolean;
}

/** One page per question, then Review. It stores and sends nothing, so an officer can preview with it. */
export function BallotFlow({
  election: { questions },
  answers,
  onAnswersChange,
  onClose,
  reviewFooter,
  banner,
  isLocked = false,
}: Readonly<BallotFlowProps>): ReactElement {
  const reviewIndex = questions.length;
  const firstUnansweredIndex = findFirstUnansweredIndex(questions, answers);
  const [pageIndex, setPageIndex] = useState(firstUnansweredIndex);
  const [isChangingAnswer, setIsChangingAnswer] = useState(false);
  const question = questions[pageIndex];

  function showPage(index: number, isChange = false): void {
    if (isLocked) return;
    setPageIndex(index);
    setIsChangingAnswer(isChange);
    if (index === reviewIndex) announceMessage(messages.ballot.reviewTitle);
  }

  const showPreviousPage = pageIndex > 0 ? () => showPage(pageIndex - 1) : null;
  useBackHandler(showPreviousPage);

  if (question) {
    const nextIndex = isChangingAnswer ? reviewIndex : pageIndex + 1;
    return (
      <QuestionPage
        key={question.id}
        question={question}
        questionIndex={pageIndex}
        questionCount={questions.length}
        answer={answers[question.id] ?? NO_ANSWER}
        onAnswerChange={(answer) => onAnswersChange({ ...answers, [question.id]: answer })}
        nextLabel={nextIndex === reviewIndex ? messages.ballot.review : messages.common.next}
        onNext={() => showPage(nextIndex)}
        onPrevious={showPreviousPage}
        onClose={onClose}
        banner={banner}
      />
    );
  }

  return (
    <Page title={messages.ballot.review} onBack={showPreviousPage ?? onClose} footer={reviewFooter}>
      {banner}
      <PageTitle title={messages.ballot.reviewTitle} subtitle={messages.ballot.reviewSubtitle} />
      {questions.map((reviewedQuestion, index) => (
        <ReviewCard
          key={reviewedQuestion.id}
          question={reviewedQuestion}
          answer={answers[reviewedQuestion.id] ?? NO_ANSWER}
          onChange={() => showPage(index, true)}
        />
      ))}
      <Note icon="lock-closed-outline" text={messages.ballot.secrecyNote} />
    </Page>
  );
}
