import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type Control } from "react-hook-form";
import { z } from "zod";

import { applyFieldErrors, showErrorToast } from "@/api/errors";
import { useSaveProfile } from "@/api/me";
import type { User } from "@/api/types";
import { messages } from "@/lib/i18n";
import { studentIdSchema } from "@/lib/text-schema";

/** An empty string stands for no value, since a text field and a dropdown hold no null. */
const profileSchema = z.object({
  displayName: z.string().trim().min(1, messages.profileForm.displayNameRequired),
  studentId: studentIdSchema,
  classYear: z.string(),
  department: z.string(),
  residenceHall: z.string(),
});

export type ProfileValues = z.infer<typeof profileSchema>;

interface ProfileForm {
  control: Control<ProfileValues>;
  isDirty: boolean;
  isSaving: boolean;
  submit: (onSaved?: () => void) => Promise<void>;
}

export function useProfileForm(user: User): ProfileForm {
  const saveProfile = useSaveProfile();
  const { control, handleSubmit, setError, formState } = useForm<ProfileValues>({
    resolver: zodResolver(profileSchema),
    defaultValues: {
      displayName: user.displayName ?? "",
      studentId: user.studentId ?? "",
      classYear: user.classYear?.toString() ?? "",
      department: user.department ?? "",
      residenceHall: user.residenceHall ?? "",
    },
  });

  function saveValues(values: ProfileValues, onSaved?: () => void): void {
    saveProfile.mutate(
      {
        ...values,
        classYear: values.classYear ? Number(values.classYear) : null,
        department: values.department || null,
        residenceHall: values.residenceHall || null,
      },
      {
        onSuccess: () => onSaved?.(),
        onError: (error) => {
          if (!applyFieldErrors(error, setError)) showErrorToast(error);
        },
      },
    );
  }

  function submit(onSaved?: () => void): Promise<void> {
    return handleSubmit((values) => saveValues(values, onSaved))();
  }

  return { control, submit, isDirty: formState.isDirty, isSaving: saveProfile.isPending };
}
