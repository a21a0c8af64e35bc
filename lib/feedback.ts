import * as Haptics from "expo-haptics";
import { AccessibilityInfo } from "react-native";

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
