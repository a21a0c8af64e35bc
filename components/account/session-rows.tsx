import { useState, type ReactElement } from "react";

import { signOut, useDeleteAccount } from "@/api/auth";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Row } from "@/components/ui/row";
import { showToast } from "@/lib/feedback";
import { messages } from "@/lib/i18n";

export function SignOutRow(): ReactElement {
  const text = messages.account.signOut;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Row
        icon="log-out"
        tint="gray"
        label={text.label}
        hasChevron={false}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onConfirm={signOut}
        title={text.title}
        message={text.message}
        confirmLabel={text.label}
      />
    </>
  );
}

export function DeleteAccountRow(): ReactElement {
  const text = messages.account.deletion;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const deleteAccount = useDeleteAccount(() => showToast(text.done));

  function openSheet(): void {
    deleteAccount.reset();
    setIsSheetOpen(true);
  }

  return (
    <>
      <Row icon="trash" tint="red" label={text.label} isDestructive onPress={openSheet} />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onConfirm={deleteAccount.mutate}
        title={text.title}
        message={text.message}
        confirmLabel={text.confirm}
        isDestructive
        isLoading={deleteAccount.isPending}
        error={deleteAccount.error}
      />
    </>
  );
}
