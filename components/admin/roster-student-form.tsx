import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { useAddRosterStudent, useRosterStatus } from "@/api/admin";
import { applyFieldErrors, showErrorToast } from "@/api/errors";
import { useProfileOptions } from "@/api/profile-options";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { goBack, Page, PageTitle } from "@/components/ui/screen";
import { SelectField } from "@/components/ui/select-field";
import { TextField } from "@/components/ui/text-field";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { showToast } from "@/lib/feedback";
import { messages } from "@/lib/i18n";
import { emailSchema, studentIdSchema } from "@/lib/text-schema";

const text = messages.admin;
const labels = messages.profileForm;

const OPTION_KINDS = ["classYear", "department", "residenceHall"] as const;

const studentSchema = z.object({
  email: emailSchema,
  studentId: studentIdSchema,
  name: z.string().trim(),
  classYear: z.string(),
  department: z.string(),
  residenceHall: z.string(),
});

type StudentValues = z.infer<typeof studentSchema>;

/** Asks only for the fields that the imported roster has. */
export function RosterStudentForm(): ReactElement {
  const rosterFields = useRosterStatus().data?.fields ?? [];
  const options = useProfileOptions().data ?? [];
  const addition = useAddRosterStudent();
  const { control, handleSubmit, setError, formState } = useForm<StudentValues>({
    resolver: zodResolver(studentSchema),
    defaultValues: {
      email: "",
      studentId: "",
      name: "",
      classYear: "",
      department: "",
      residenceHall: "",
    },
  });
  const guard = useDiscardGuard(formState.isDirty);

  function addStudent(values: StudentValues): void {
    const student = {
      ...values,
      name: values.name || null,
      classYear: values.classYear ? Number(values.classYear) : null,
      department: values.department || null,
      residenceHall: values.residenceHall || null,
    };
    addition.mutate(student, {
      onSuccess: () => {
        guard.allowLeaving();
        showToast(text.studentAdded);
        goBack();
      },
      onError: (error) => {
        if (!applyFieldErrors(error, setError)) showErrorToast(error);
      },
    });
  }

  return (
    <Page
      footer={
        <Button
          label={text.addToRoster}
          isLoading={addition.isPending}
          onPress={handleSubmit(addStudent)}
        />
      }
    >
      <PageTitle title={text.addStudent} subtitle={text.addStudentSubtitle} />
      <OfflineBanner />
      <TextField
        control={control}
        name="email"
        label={text.email}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="studentId"
        label={labels.studentId}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {rosterFields.includes("displayName") && (
        <TextField control={control} name="name" label={text.name} autoCapitalize="words" />
      )}
      {OPTION_KINDS.filter((kind) => rosterFields.includes(kind)).map((kind) => (
        <SelectField
          key={kind}
          control={control}
          name={kind}
          label={labels[kind]}
          placeholder={labels.none}
          options={[
            { label: labels.none, value: "" },
            ...options
              .filter((option) => option.kind === kind && !option.isArchived)
              .map(({ value }) => ({ label: value, value })),
          ]}
        />
      ))}
      <ConfirmSheet {...guard.sheetProps} />
    </Page>
  );
}
