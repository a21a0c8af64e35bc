import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { getErrorMessage } from "@/api/errors";
import { useDuplicateElection } from "@/api/management";
import type { Election } from "@/api/types";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { FieldError } from "@/components/ui/field";
import { IconButton } from "@/components/ui/icon-button";
import { showToast } from "@/lib/feedback";
import { messages } from "@/lib/i18n";

const text = messages.manage;

interface ElectionMenuProps {
  id: string;
  canDuplicate: boolean;
}

export function ElectionMenu({ id, canDuplicate }: Readonly<ElectionMenuProps>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const duplication = useDuplicateElection(id);

  function openCopy(copy: Election): void {
    setIsOpen(false);
    showToast(text.duplicated);
    router.push(`/manage/elections/${copy.id}`);
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={text.moreActions}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={text.moreActions}>
        <Button
          label={text.viewAsStudent}
          icon="phone-portrait-outline"
          variant="secondary"
          onPress={() => {
            setIsOpen(false);
            router.push(`/elections/${id}`);
          }}
        />
        {canDuplicate && (
          <Button
            label={text.duplicate}
            icon="copy-outline"
            variant="secondary"
            isLoading={duplication.isPending}
            onPress={() => duplication.mutate(undefined, { onSuccess: openCopy })}
          />
        )}
        {duplication.error && <FieldError message={getErrorMessage(duplication.error)} />}
      </BottomSheet>
    </>
  );
}
