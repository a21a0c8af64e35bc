import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useRef, useState } from "react";

import { messages } from "@/lib/i18n";

interface DiscardGuard {
  /** Spread these on a ConfirmSheet. */
  sheetProps: {
    isOpen: boolean;
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel: string;
    isDestructive: boolean;
    onClose: () => void;
    onConfirm: () => void;
  };
  /** Call before navigating away after a save. */
  allowLeaving: () => void;
}

/** Asks before the back button, the back gesture or Android's back key discards edits. */
export function useDiscardGuard(hasEdits: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasEdits, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
    sheetProps: {
      isOpen: blockedAction !== null,
      title: messages.common.discardTitle,
      message: messages.common.discardMessage,
      confirmLabel: messages.common.discard,
      cancelLabel: messages.common.keepEditing,
      isDestructive: true,
      onClose: () => setBlockedAction(null),
      onConfirm: () => {
        setBlockedAction(null);
        if (blockedAction) navigation.dispatch(blockedAction);
      },
    },
  };
}
