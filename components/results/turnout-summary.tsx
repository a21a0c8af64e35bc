import type { ReactElement } from "react";
import { View } from "react-native-css/components";

import type { Schemas } from "@/api/types";
import { ProgressRing } from "@/components/ui/progress";
import { Text } from "@/components/ui/text";
import { formatPercent } from "@/lib/format";
import { messages } from "@/lib/i18n";

export function TurnoutSummary({
  turnout,
}: Readonly<{ turnout: Schemas["Turnout"] }>): ReactElement {
  const { percent, ballotCount, eligibleCount, lateRegistrationCount } = turnout;
  const text = messages.turnout;

  return (
    <View accessible className="flex-row flex-wrap items-center gap-4 p-4">
      <ProgressRing percent={percent}>
        <Text weight="bold" isTabular>
          {formatPercent(percent)}
        </Text>
      </ProgressRing>
      <View className="shrink grow basis-36 gap-0.5">
        <Text weight="semibold">{text.title}</Text>
        <Text variant="callout" color="secondary">
          {text.summary(ballotCount, eligibleCount + lateRegistrationCount)}
        </Text>
        {lateRegistrationCount > 0 && (
          <Text variant="caption" color="secondary">
            {text.lateRegistrations(lateRegistrationCount)}
          </Text>
        )}
      </View>
    </View>
  );
}
