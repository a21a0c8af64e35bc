import { router } from "expo-router";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native-css/components";

import { Button } from "@/components/ui/button";
import { goBack, Page, PageTitle } from "@/components/ui/screen";
import { TextField } from "@/components/ui/text-field";
import { useCandidateList } from "@/hooks/use-candidate-list";
import { useElectionEditor } from "@/hooks/use-election-editor";
import { messages } from "@/lib/i18n";

import { PhotoField } from "./photo-field";

const text = messages.editor;

interface CandidatePageProps {
  questionIndex: number;
  candidateIndex: number;
}

export function CandidatePage({
  questionIndex,
  candidateIndex,
}: Readonly<CandidatePageProps>): ReactElement {
  const { form, limits } = useElectionEditor();
  const { control } = form;
  const { addCandidate, getCandidateHref } = useCandidateList(questionIndex);
  const candidates = useWatch({ control, name: "questions" })[questionIndex]?.candidates ?? [];
  const candidate = candidates[candidateIndex];
  if (!candidate) return <Page title={text.candidate}>{null}</Page>;

  const path = `questions.${questionIndex}.candidates.${candidateIndex}` as const;
  const isPerson = candidate.kind === "person";

  return (
    <Page
      title={isPerson ? text.candidate : text.option}
      footer={
        <View className="flex-row gap-2">
          {isPerson && candidates.length < limits.candidateCount && (
            <Button
              label={text.addAnother}
              variant="secondary"
              className="flex-1"
              isDisabled={candidate.name.trim() === ""}
              onPress={() => router.replace(getCandidateHref(addCandidate()))}
            />
          )}
          <Button label={messages.common.done} className="flex-1" onPress={goBack} />
        </View>
      }
    >
      {isPerson ? (
        <>
          <PhotoField candidate={candidate} />
          <TextField
            control={control}
            name={`${path}.name`}
            label={text.name}
            autoCapitalize="words"
            autoCorrect={false}
          />
        </>
      ) : (
        <PageTitle title={candidate.name} />
      )}
      <TextField
        control={control}
        name={`${path}.statement`}
        label={text.statement}
        hint={text.statementHint}
        multiline
      />
    </Page>
  );
}
