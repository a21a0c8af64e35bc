import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import { View } from "react-native-css/components";

import { useConfig } from "@/api/config";
import { useProfileOptions } from "@/api/profile-options";
import type { Schemas, User } from "@/api/types";
import { Note } from "@/components/ui/banner";
import { QueryState } from "@/components/ui/query-state";
import { SelectField, type SelectOption } from "@/components/ui/select-field";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { TextField } from "@/components/ui/text-field";
import type { ProfileValues } from "@/hooks/use-profile-form";
import { messages } from "@/lib/i18n";

const OPTION_KINDS = ["classYear", "department", "residenceHall"] as const;

/** The user's current value stays selectable after an officer archives it. */
function getSelectOptions(
  options: Schemas["ProfileOption"][],
  kind: Schemas["OptionKind"],
  user: User,
): SelectOption[] {
  const values = new Set(
    options
      .filter((option) => option.kind === kind && !option.isArchived)
      .map(({ value }) => value),
  );
  if (user[kind] !== null) values.add(String(user[kind]));
  return [
    { label: messages.profileForm.none, value: "" },
    ...[...values].map((value) => ({ label: value, value })),
  ];
}

interface ProfileFieldsProps {
  control: Control<ProfileValues>;
  user: User;
}

export function ProfileFields({ control, user }: Readonly<ProfileFieldsProps>): ReactElement {
  const limits = useConfig().data?.limits;
  const optionsQuery = useProfileOptions();
  const isStudentIdLocked = user.rosterFields.includes("studentId");

  return (
    <View className="gap-4">
      <TextField
        control={control}
        name="displayName"
        label={messages.profileForm.displayName}
        readOnly={user.rosterFields.includes("displayName")}
        maxLength={limits?.displayName}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="studentId"
        label={messages.profileForm.studentId}
        hint={isStudentIdLocked ? undefined : messages.profileForm.studentIdHint}
        readOnly={isStudentIdLocked}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <QueryState
        query={optionsQuery}
        skeleton={
          <Skeleton>
            {OPTION_KINDS.map((kind) => (
              <SkeletonBlock key={kind} className="mt-7 h-13" />
            ))}
          </Skeleton>
        }
      >
        {(options) =>
          OPTION_KINDS.map((kind) => (
            <SelectField
              key={kind}
              control={control}
              name={kind}
              label={messages.profileForm[kind]}
              options={getSelectOptions(options, kind, user)}
              isReadOnly={user.rosterFields.includes(kind)}
            />
          ))
        }
      </QueryState>
      {user.rosterFields.length > 0 && (
        <Note icon="lock-closed-outline" text={messages.profileForm.rosterNote} />
      )}
      <Note icon="information-circle-outline" text={messages.profileForm.eligibilityNote} />
    </View>
  );
}
