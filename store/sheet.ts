import type { ReactNode } from "react";
import { create } from "zustand";

export interface SheetContent {
  title: string;
  /** Shown before the title. */
  leading?: ReactNode;
  children: ReactNode;
  onClose: () => void;
}

interface SheetState {
  /** The BottomSheet that opened last. */
  ownerId: string | null;
  /** Kept after the sheet closes, so that it shows while the sheet slides away. */
  content: SheetContent | null;
  isOpen: boolean;
}

export const useSheetStore = create<SheetState>(() => ({
  ownerId: null,
  content: null,
  isOpen: false,
}));

export function showSheet(ownerId: string, content: SheetContent): void {
  useSheetStore.setState({ ownerId, content, isOpen: true });
}

export function hideSheet(ownerId: string): void {
  if (useSheetStore.getState().ownerId === ownerId) useSheetStore.setState({ isOpen: false });
}
