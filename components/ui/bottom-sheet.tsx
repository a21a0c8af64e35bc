import { NavigationContext } from "expo-router/react-navigation";
import { use, useEffect, useId, useLayoutEffect } from "react";

import { hideSheet, showSheet, type SheetContent } from "@/store/sheet";

interface BottomSheetProps extends SheetContent {
  isOpen: boolean;
}

/**
 * The system's sheet. It covers toasts, so show errors inside it. SheetHost renders the content,
 * which therefore sees the contexts of AppProviders and none of its screen's.
 */
export function BottomSheet({ isOpen, ...content }: Readonly<BottomSheetProps>): null {
  const id = useId();
  const navigation = use(NavigationContext);
  const { onClose } = content;

  useLayoutEffect(() => {
    if (!isOpen) return undefined;
    showSheet(id, content);
    return () => hideSheet(id);
  });

  // A link or a tapped alert can open another screen under the sheet.
  useEffect(
    () => (isOpen ? navigation?.addListener("blur", onClose) : undefined),
    [isOpen, navigation, onClose],
  );

  return null;
}
