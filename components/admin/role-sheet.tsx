import { useState, type ReactElement } from "react";
import { View } from "react-native-css/components";

import { useChangeRole } from "@/api/admin";
import { getErrorMessage } from "@/api/errors";
import type { Schemas } from "@/api/types";
import { Banner } from "@/components/ui/banner";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { FieldError } from "@/components/ui/field";
import { OptionRow } from "@/components/ui/option-row";
import { Text } from "@/components/ui/text";
import type { Sheet } from "@/hooks/use-sheet";
import { showToast } from "@/lib/feedback";
import { messages } from "@/lib/i18n";
import { useUserId } from "@/store/session";

type UserSummary = Schemas["UserSummary"];

const text = messages.admin;

const ROLES = ["student", "officer", "admin"] as const;

function RoleForm({
  user,
  onDone,
}: Readonly<{ user: UserSummary; onDone: () => void }>): ReactElement {
  const [role, setRole] = useState(user.role);
  const change = useChangeRole();
  const isOwnAccount = useUserId() === user.id;
  const isChanged = role !== user.role;

  function finishChange(): void {
    onDone();
    showToast(text.roleChanged[role](user.displayName ?? user.email));
  }

  return (
    <>
      {user.displayName ? <Text color="secondary">{user.email}</Text> : null}
      <View role="radiogroup" aria-label={text.role} className="gap-2">
        {ROLES.map((option) => (
          <OptionRow
            key={option}
            kind="radio"
            label={text.roleNames[option]}
            description={text.roleDescriptions[option]}
            isChecked={option === role}
            isOutlined
            onPress={() => setRole(option)}
          />
        ))}
      </View>
      {isOwnAccount && isChanged && (
        <Banner tone="warning" icon="warning-outline" message={text.ownRoleWarning} />
      )}
      {change.error && <FieldError message={getErrorMessage(change.error)} />}
      <Button
        label={text.changeRole}
        isDisabled={!isChanged}
        isLoading={change.isPending}
        onPress={() => change.mutate({ id: user.id, role }, { onSuccess: finishChange })}
      />
    </>
  );
}

export function RoleSheet({ sheet }: Readonly<{ sheet: Sheet<UserSummary> }>): ReactElement {
  const { subject: user, isOpen, openCount, close } = sheet;
  return (
    <BottomSheet isOpen={isOpen} onClose={close} title={user?.displayName ?? user?.email ?? ""}>
      {user && <RoleForm key={openCount} user={user} onDone={close} />}
    </BottomSheet>
  );
}
