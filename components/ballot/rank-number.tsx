import type { ReactElement } from "react";
import { View } from "react-native-css/components";

import { Text } from "@/components/ui/text";
import { BAR_MAX_FONT_SCALE } from "@/constants/layout";

export function RankNumber({ rank }: Readonly<{ rank: number }>): ReactElement {
  return (
    <View className="min-h-6.5 min-w-6.5 items-center justify-center rounded-full bg-primary px-1">
      <Text
        variant="caption"
        weight="bold"
        color="onColor"
        isTabular
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {rank}
      </Text>
    </View>
  );
}
