import { router, useFocusEffect } from "expo-router";
import { useCallback, type ReactElement } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { View } from "react-native-css/components";

import { Text } from "@/components/ui/text";
import { useElectionEditor } from "@/hooks/use-election-editor";
import {
  createQuestionValues,
  isBlankQuestion,
  isYesNoQuestion,
  type QuestionValues,
} from "@/lib/election-form";
import { findErrorMessage } from "@/lib/election-schema";
import { messages } from "@/lib/i18n";

import { EditableList } from "./editable-list";

const text = messages.editor;

function describeQuestion(question: QuestionValues): string {
  if (isYesNoQuestion(question)) return text.yesOrNo;
  const method = messages.election.methods[question.method];
  return `${method} · ${text.candidateCount(question.candidates.length)}`;
}

function QuestionNumber({ index }: Readonly<{ index: number }>): ReactElement {
  return (
    <View aria-hidden className="h-9 w-9 items-center justify-center rounded-full bg-accent-fill">
      <Text variant="callout" weight="bold" color="accent" allowFontScaling={false}>
        {index + 1}
      </Text>
    </View>
  );
}

export function QuestionList(): ReactElement {
  const { electionId, form, limits } = useElectionEditor();
  const { control } = form;
  const questions = useWatch({ control, name: "questions" });
  const { errors } = useFormState({ control });
  const isFull = questions.length >= limits.questionCount;

  // Drops a question that the officer added and left without typing anything.
  useFocusEffect(
    useCallback(() => {
      const current = form.getValues("questions");
      const last = current.at(-1);
      if (last && isBlankQuestion(last)) form.setValue("questions", current.slice(0, -1));
    }, [form]),
  );

  function setQuestions(nextQuestions: QuestionValues[]): void {
    // Errors are stored by index, so they would stay behind when a question moves.
    form.clearErrors("questions");
    form.setValue("questions", nextQuestions);
  }

  function openQuestion(index: number): void {
    router.push(`/manage/elections/${electionId}/edit/questions/${index}`);
  }

  function addQuestion(): void {
    setQuestions([...questions, createQuestionValues(form.getValues("type"))]);
    openQuestion(questions.length);
  }

  return (
    <EditableList
      title={text.questions}
      items={questions}
      onChange={setQuestions}
      getRow={(question, index) => ({
        label: question.prompt.trim() || text.untitledQuestion,
        description: describeQuestion(question),
        leading: <QuestionNumber index={index} />,
        error: findErrorMessage(errors.questions?.[index]),
        onPress: () => openQuestion(index),
      })}
      addAction={isFull ? undefined : { label: text.addQuestion, onPress: addQuestion }}
      footnote={isFull ? text.questionLimit(limits.questionCount) : undefined}
    />
  );
}
