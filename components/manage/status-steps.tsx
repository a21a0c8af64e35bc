import type { ReactElement } from "react";
import { View } from "react-native-css/components";

import type { Election } from "@/api/types";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { BAR_MAX_FONT_SCALE } from "@/constants/layout";
import { messages } from "@/lib/i18n";

const STATUSES = ["draft", "scheduled", "open", "closed", "certified"] as const;

const STEP_ICONS = {
  done: { name: "checkmark-circle", color: "chart" },
  current: { name: "radio-button-on", color: "chartSuccess" },
  last: { name: "checkmark-circle", color: "chartSuccess" },
  future: { name: "ellipse-outline", color: "outline" },
} as const;

function getStepState(index: number, currentIndex: number): keyof typeof STEP_ICONS {
  if (index !== currentIndex) return index < currentIndex ? "done" : "future";
  return index === STATUSES.length - 1 ? "last" : "current";
}

export function StatusSteps({ status }: Readonly<Pick<Election, "status">>): ReactElement {
  const currentIndex = STATUSES.indexOf(status);
  const { statuses } = messages.election;

  return (
    <View
      accessible
      role="img"
      aria-label={messages.manage.progress(statuses[status], currentIndex, STATUSES.length)}
      className="flex-row flex-wrap justify-between gap-2 px-2"
    >
      {STATUSES.map((step, index) => (
        <View key={step} className="items-center gap-1">
          <Icon size={22} {...STEP_ICONS[getStepState(index, currentIndex)]} />
          <Text
            variant="footnote"
            weight={index === currentIndex ? "bold" : "medium"}
            color={index <= currentIndex ? "foreground" : "secondary"}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {statuses[step]}
          </Text>
        </View>
      ))}
    </View>
  );
}
