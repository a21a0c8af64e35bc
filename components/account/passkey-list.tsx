import { useState, type ReactElement } from "react";

import { useRemovePasskey, type Passkey } from "@/api/passkeys";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { Row, RowGroup } from "@/components/ui/row";
import { useCampusTime } from "@/hooks/use-campus-time";
import { showToast } from "@/lib/feedback";
import { messages } from "@/lib/i18n";

const text = messages.account.passkeys;

export function PasskeyList({ passkeys }: Readonly<{ passkeys: Passkey[] }>): ReactElement {
  const { formatDate } = useCampusTime();
  const removePasskey = useRemovePasskey();
  const [selected, setSelected] = useState<Passkey>();

  function describePasskey({ createdAt, lastUsedAt }: Passkey): string {
    const usage = lastUsedAt ? text.lastUsedOn(formatDate(lastUsedAt)) : text.neverUsed;
    return `${text.addedOn(formatDate(createdAt))}\n${usage}`;
  }

  function askToRemove(passkey: Passkey): void {
    removePasskey.reset();
    setSelected(passkey);
  }

  function removeSelected(): void {
    if (!selected) return;
    removePasskey.mutate(selected.id, {
      onSuccess: () => {
        setSelected(undefined);
        showToast(text.removed);
      },
    });
  }

  return (
    <>
      <RowGroup title={text.listTitle}>
        {passkeys.map((passkey) => (
          <Row
            key={passkey.id}
            icon="key"
            tint="orange"
            label={passkey.name}
            description={describePasskey(passkey)}
            trailing={
              <IconButton
                icon="trash-outline"
                size={20}
                color="danger"
                label={text.removeNamed(passkey.name)}
                onPress={() => askToRemove(passkey)}
              />
            }
          />
        ))}
      </RowGroup>
      <ConfirmSheet
        isOpen={selected !== undefined}
        onClose={() => setSelected(undefined)}
        onConfirm={removeSelected}
        title={text.removeTitle}
        message={text.removeMessage(selected?.name ?? "")}
        confirmLabel={text.remove}
        isDestructive
        isLoading={removePasskey.isPending}
        error={removePasskey.error}
      />
    </>
  );
}
