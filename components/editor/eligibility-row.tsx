import { router } from "expo-router";
import type { ReactElement } from "react";
import { useFormState, useWatch } from "react-hook-form";

import { FieldError } from "@/components/ui/field";
import { Row, RowGroup } from "@/components/ui/row";
import { useElectionEditor } from "@/hooks/use-election-editor";
import { describeEligibility } from "@/lib/election";
import { findErrorMessage } from "@/lib/election-schema";
import { messages } from "@/lib/i18n";

const text = messages.editor;

export function EligibilityRow(): ReactElement {
  const { electionId, form } = useElectionEditor();
  const { control } = form;
  const values = useWatch({ control, name: "eligibility" });
  const error = findErrorMessage(useFormState({ control }).errors.eligibility);
  const filters = describeEligibility({
    ...values,
    classYears: values.classYears.map(Number),
    hasMemberList: values.memberEmails.trim() !== "",
  });

  return (
    <>
      <RowGroup title={text.voters}>
        <Row
          icon="people"
          tint="green"
          label={text.whoCanVote}
          description={filters.join(" · ") || text.allStudents}
          descriptionLineCount={3}
          onPress={() => router.push(`/manage/elections/${electionId}/edit/eligibility`)}
        />
      </RowGroup>
      {error ? <FieldError message={error} /> : null}
    </>
  );
}
