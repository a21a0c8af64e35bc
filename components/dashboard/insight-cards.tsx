import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { View } from "react-native-css/components";

import type { Schemas } from "@/api/types";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { ColorName } from "@/constants/colors";
import { listInsights, type Insight } from "@/lib/insights";

/** Scaled with the text, so that large text stacks the cards. */
const MIN_CARD_WIDTH = 136;

const INSIGHT_ICONS: Record<Insight["kind"], { name: IconName; color: ColorName }> = {
  streak: { name: "flame", color: "orange" },
  above: { name: "trending-up", color: "chartSuccess" },
  equal: { name: "people", color: "chart" },
  below: { name: "trending-down", color: "secondary" },
};

export function InsightCards({ history }: Readonly<{ history: Schemas["History"] }>): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <View className="flex-row flex-wrap gap-3">
      {listInsights(history).map(({ kind, title, detail }) => (
        <View
          key={kind}
          accessible
          className="shrink grow rounded-card bg-surface p-4"
          style={{ flexBasis: MIN_CARD_WIDTH * fontScale }}
        >
          <Icon {...INSIGHT_ICONS[kind]} size={22} />
          <Text weight="bold" className="mt-1.5">
            {title}
          </Text>
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
        </View>
      ))}
    </View>
  );
}
