import * as Clipboard from "expo-clipboard";

import { showErrorToast, showToast } from "./toast";

/** Puts `value` on the clipboard and confirms it with a toast. */
export function copyText(value: string, confirmation: string): void {
  Clipboard.setStringAsync(value).then(() => showToast(confirmation), showErrorToast);
}
