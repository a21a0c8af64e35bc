import type { ReactElement } from "react";
import { View } from "react-native-css/components";

import type { Schemas } from "@/api/types";
import { Gradient } from "@/components/ui/gradient";
import { ProgressRing } from "@/components/ui/progress";
import { Text } from "@/components/ui/text";
import { formatNumber } from "@/lib/format";
import { messages } from "@/lib/i18n";

const text = messages.dashboard;

const RING_SIZE = 96;

function Statistic({ label, count }: Readonly<{ label: string; count: number }>): ReactElement {
  return (
    <View className="grow">
      <Text variant="title" color="onColor" isTabular>
        {formatNumber(count)}
      </Text>
      <Text variant="callout" color="onColor">
        {label}
      </Text>
    </View>
  );
}

export function ParticipationCard({
  history,
}: Readonly<{ history: Schemas["History"] }>): ReactElement {
  const { participationRate, votedCount, missedCount } = history;
  const rate = `${Math.round(participationRate)}%`;

  return (
    <Gradient className="rounded-card">
      <View
        accessible
        role="group"
        aria-label={text.participationSummary(rate, votedCount, missedCount)}
        className="flex-row flex-wrap items-center gap-5 p-5"
      >
        <ProgressRing
          percent={participationRate}
          color="onColor"
          trackColor="onColorFill"
          minSize={RING_SIZE}
        >
          <Text variant="heading" color="onColor" isTabular>
            {rate}
          </Text>
        </ProgressRing>
        <View className="max-w-full grow gap-2">
          <Text variant="callout" weight="semibold" color="onColor">
            {text.participationRate}
          </Text>
          <View className="flex-row flex-wrap gap-3">
            <Statistic label={text.voted} count={votedCount} />
            <Statistic label={text.missed} count={missedCount} />
          </View>
        </View>
      </View>
    </Gradient>
  );
}
