import { Host, ModalBottomSheet, type ModalBottomSheetRef } from "@expo/ui/jetpack-compose";
import { useEffect, useRef, useState, type ReactElement } from "react";

import type { NativeSheetProps } from "./native-sheet";

/**
 * A sheet as tall as its content. On Android, the cross-platform sheet of @expo/ui stops at half
 * the screen, which hides the buttons of a taller one, and offers no `skipPartiallyExpanded`.
 */
export function NativeSheet({
  isPresented,
  onDismiss,
  containerColor,
  children,
}: Readonly<NativeSheetProps>): ReactElement | null {
  const sheetRef = useRef<ModalBottomSheetRef>(null);
  const [isMounted, setIsMounted] = useState(false);
  const [hideCount, setHideCount] = useState(0);
  if (isPresented && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isPresented) return;
    void sheetRef.current?.hide().finally(() => {
      setIsMounted(false);
      setHideCount((count) => count + 1);
    });
  }, [isPresented]);

  if (!isMounted) return null;
  // Compose shows a sheet only as it mounts, so the key remounts one that reopened while hiding.
  return (
    <Host key={hideCount} style={{ position: "absolute" }} pointerEvents="none">
      <ModalBottomSheet
        ref={sheetRef}
        skipPartiallyExpanded
        containerColor={containerColor}
        onDismissRequest={onDismiss}
      >
        {children}
      </ModalBottomSheet>
    </Host>
  );
}
