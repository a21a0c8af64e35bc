import { useEffect, type ReactElement, type ReactNode } from "react";
import { View } from "react-native-css/components";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { CARD_GAP } from "@/constants/layout";
import { joinClassNames } from "@/lib/class-names";
import { messages } from "@/lib/i18n";

import { Card } from "./card";

/** Pulses its children and tells screen readers that content is loading. */
export function Skeleton({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={messages.common.loading}
      style={[{ gap: CARD_GAP }, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** A gray shape, sized by `className`. */
export function SkeletonBlock({ className }: Readonly<{ className: string }>): ReactElement {
  return <View className={joinClassNames("rounded-tile bg-track", className)} />;
}

export function SkeletonCards({ count = 3 }: Readonly<{ count?: number }>): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="flex-row gap-3">
          <SkeletonBlock className="h-12 w-12" />
          <View className="flex-1 gap-2.5 py-1">
            <SkeletonBlock className="h-4 w-3/4" />
            <SkeletonBlock className="h-3 w-1/2" />
            <SkeletonBlock className="h-3 w-1/4" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
