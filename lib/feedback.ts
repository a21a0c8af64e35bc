import * as Haptics from "expo-haptics";
import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const HAPTICS = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(kind: keyof typeof HAPTICS): void {
  void HAPTICS[kind]();
}

/** Has VoiceOver or TalkBack speak `message`. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message: string, type: "success" | "error" = "success"): void {
  Toast.show({ type, text1: message, visibilityTime: type === "error" ? 6000 : 2500 });
  announceMessage(message);
}
