import * as Clipboard from "expo-clipboard";

import { showErrorToast } from "@/api/errors";
import { showToast } from "@/lib/feedback";

/** Puts `value` on the clipboard and confirms it with a toast. */
export function copyText(value: string, confirmation: string): void {
  Clipboard.setStringAsync(value).then(() => showToast(confirmation), showErrorToast);
}
