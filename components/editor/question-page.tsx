import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { Button } from "@/components/ui/button";
import { RowGroup, SwitchRow } from "@/components/ui/row";
import { goBack, Page } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { TextField } from "@/components/ui/text-field";
import { useElectionEditor } from "@/hooks/use-election-editor";
import { createYesNoCandidates, isYesNoQuestion } from "@/lib/election-form";
import { messages } from "@/lib/i18n";

import { CandidateList } from "./candidate-list";
import { RadioField } from "./radio-field";
import { StepperRow } from "./stepper-row";

const text = messages.editor;

const METHOD_OPTIONS = (["single", "multiple", "ranked"] as const).map((method) => ({
  value: method,
  label: messages.election.methods[method],
  description: text.methodDescriptions[method],
}));

export function QuestionPage({ questionIndex }: Readonly<{ questionIndex: number }>): ReactElement {
  const { electionId, form, limits } = useElectionEditor();
  const { control } = form;
  const path = `questions.${questionIndex}` as const;
  const question = useWatch({ control, name: "questions" })[questionIndex];
  if (!question) return <Redirect href={`/manage/elections/${electionId}/edit`} />;

  const isTransferable = question.method === "ranked" && question.seats > 1;
  const isYesNo = isYesNoQuestion(question);
  // Switching replaces the options, so it is offered only while none holds the officer's text.
  const canSwitchKind = question.candidates.every(({ statement }) => isYesNo && !statement);

  function setIsYesNo(nextIsYesNo: boolean): void {
    form.setValue(`${path}.method`, "single");
    form.setValue(`${path}.seats`, 1);
    form.setValue(`${path}.candidates`, nextIsYesNo ? createYesNoCandidates() : []);
  }

  return (
    <Page
      title={text.questionTitle(questionIndex)}
      footer={<Button label={messages.common.done} onPress={goBack} />}
    >
      <TextField
        control={control}
        name={`${path}.prompt`}
        label={text.prompt}
        hint={text.promptHint}
        multiline={isYesNo}
      />
      {canSwitchKind && (
        <RowGroup>
          <SwitchRow
            label={text.yesOrNo}
            description={text.yesOrNoDescription}
            value={isYesNo}
            onValueChange={setIsYesNo}
          />
        </RowGroup>
      )}
      <CandidateList question={question} questionIndex={questionIndex} />
      {!isYesNo && (
        <>
          <SectionHeader title={text.method} />
          <RadioField name={`${path}.method`} label={text.method} options={METHOD_OPTIONS} />
          <RowGroup>
            <StepperRow
              name={`${path}.seats`}
              label={text.seats}
              description={isTransferable ? text.transferableSeats : text.seatsDescription}
              maximum={limits.candidateCount}
            />
            {question.method === "multiple" && (
              <StepperRow
                name={`${path}.maxSelections`}
                label={text.maxSelections}
                description={text.maxSelectionsDescription}
                maximum={limits.candidateCount}
              />
            )}
          </RowGroup>
        </>
      )}
    </Page>
  );
}
