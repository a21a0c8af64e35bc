import { BottomSheet } from "@expo/ui";
import type { ReactElement, ReactNode } from "react";

export interface NativeSheetProps {
  isPresented: boolean;
  /** Called when the user dismisses the sheet, and not when `isPresented` turns false. */
  onDismiss: () => void;
  containerColor: string;
  children: ReactNode;
}

/** A sheet as tall as its content. */
export function NativeSheet(props: Readonly<NativeSheetProps>): ReactElement {
  return <BottomSheet {...props} contentPadding={0} />;
}
