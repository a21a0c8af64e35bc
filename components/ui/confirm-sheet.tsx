import type { ReactElement, ReactNode } from "react";
import { View } from "react-native-css/components";

import { getErrorMessage } from "@/api/errors";
import { messages } from "@/lib/i18n";

import { BottomSheet } from "./bottom-sheet";
import { Button } from "./button";
import { FieldError } from "./field";
import { Text } from "./text";

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onConfirm: () => void;
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** The error of the confirmed action, if it failed. */
  error?: unknown;
  children?: ReactNode;
}

export function ConfirmSheet({
  isOpen,
  onClose,
  onConfirm,
  title,
  message,
  confirmLabel,
  cancelLabel = messages.common.cancel,
  isDestructive = false,
  isLoading = false,
  error,
  children,
}: Readonly<ConfirmSheetProps>): ReactElement {
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={title}>
      <Text color="secondary">{message}</Text>
      {children}
      {error ? <FieldError message={getErrorMessage(error)} /> : null}
      <View className="gap-2 pt-2">
        <Button
          label={confirmLabel}
          variant={isDestructive ? "danger" : "primary"}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" onPress={onClose} />
      </View>
    </BottomSheet>
  );
}
