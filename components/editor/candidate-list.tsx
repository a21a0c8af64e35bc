import { router, useFocusEffect } from "expo-router";
import type { ReactElement } from "react";
import { useFormState } from "react-hook-form";

import { CandidateAvatar } from "@/components/election/candidate-avatar";
import { RowGroup, SwitchRow } from "@/components/ui/row";
import { useCandidateList } from "@/hooks/use-candidate-list";
import { useElectionEditor } from "@/hooks/use-election-editor";
import { useIsUploadingPhoto } from "@/hooks/use-photo-upload";
import { useStableCallback } from "@/hooks/use-stable-callback";
import {
  createCandidateValues,
  isBlankCandidate,
  isYesNoQuestion,
  type QuestionValues,
} from "@/lib/election-form";
import { findErrorMessage } from "@/lib/election-schema";
import { messages } from "@/lib/i18n";

import { EditableList } from "./editable-list";

const text = messages.editor;

interface CandidateListProps {
  question: QuestionValues;
  questionIndex: number;
}

export function CandidateList({
  question,
  questionIndex,
}: Readonly<CandidateListProps>): ReactElement {
  const { form, limits } = useElectionEditor();
  const { setCandidates, addCandidate, getCandidateHref } = useCandidateList(questionIndex);
  const { errors } = useFormState({ control: form.control });
  const isUploadingPhoto = useIsUploadingPhoto();
  const listed = question.candidates.filter(({ kind }) => kind !== "reopenNominations");
  const reopenOptions = question.candidates.filter(({ kind }) => kind === "reopenNominations");
  const isYesNo = isYesNoQuestion(question);
  const isFull = question.candidates.length >= limits.candidateCount;
  const footnote = isFull ? text.candidateLimit(limits.candidateCount) : text.orderNote;

  // Drops a candidate that the officer added and left without entering anything.
  const dropBlankCandidates = useStableCallback(() => {
    if (isUploadingPhoto || !question.candidates.some(isBlankCandidate)) return;
    setCandidates(question.candidates.filter((candidate) => !isBlankCandidate(candidate)));
  });
  useFocusEffect(dropBlankCandidates);

  function setHasReopenOption(hasOption: boolean): void {
    setCandidates(hasOption ? [...listed, createCandidateValues("reopenNominations")] : listed);
  }

  return (
    <>
      <EditableList
        title={isYesNo ? text.options : text.candidates}
        items={listed}
        isFixed={isYesNo}
        onChange={(candidates) => setCandidates([...candidates, ...reopenOptions])}
        getRow={(candidate, index) => ({
          label: candidate.name.trim() || text.unnamedCandidate,
          description: candidate.statement,
          leading: <CandidateAvatar candidate={candidate} size={36} />,
          error: findErrorMessage(errors.questions?.[questionIndex]?.candidates?.[index]),
          onPress: () => router.push(getCandidateHref(index)),
        })}
        addAction={
          isYesNo || isFull
            ? undefined
            : {
                label: text.addCandidate,
                onPress: () => router.push(getCandidateHref(addCandidate())),
              }
        }
        footnote={isYesNo ? undefined : footnote}
      />
      {!isYesNo && (
        <RowGroup>
          <SwitchRow
            label={text.optionNames.reopenNominations}
            description={text.reopenDescription}
            value={reopenOptions.length > 0}
            isDisabled={isFull && reopenOptions.length === 0}
            onValueChange={setHasReopenOption}
          />
        </RowGroup>
      )}
    </>
  );
}
