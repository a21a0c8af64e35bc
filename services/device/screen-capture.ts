import { allowScreenCaptureAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { Platform } from "react-native";

/** Android takes its app switcher picture before JavaScript can cover the screen, as on iOS. */
export function setScreenCaptureBlocked(isBlocked: boolean): void {
  if (Platform.OS !== "android") return;
  const change = isBlocked ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  // It rejects only when the activity is gone, and then there is no window to protect.
  change.catch(() => undefined);
}
