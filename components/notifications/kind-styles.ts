import type { IconName } from "@/components/ui/icon";
import type { Tint, Tone } from "@/constants/colors";
import type { NotificationKind } from "@/services";

export const KIND_STYLES: Record<NotificationKind, { icon: IconName; tone: Tone; tint: Tint }> = {
  newElection: { icon: "file-tray", tone: "info", tint: "blue" },
  deadline: { icon: "alarm", tone: "warning", tint: "orange" },
  update: { icon: "megaphone", tone: "accent", tint: "purple" },
  results: { icon: "trophy", tone: "success", tint: "green" },
};
