import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { View } from "react-native-css/components";
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import type { ColorName } from "@/constants/colors";
import { ANIMATION_DURATION_MS } from "@/constants/layout";
import { useColors } from "@/hooks/use-colors";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** The share of a ring's diameter that its label may take. */
const RING_LABEL_WIDTH_RATIO = 0.72;

/** Follows `value`. Reanimated skips the animation when the system asks for reduced motion. */
export function useAnimatedNumber(value: number): SharedValue<number> {
  const animatedValue = useSharedValue(value);
  useEffect(() => {
    animatedValue.set(withTiming(value, { duration: ANIMATION_DURATION_MS }));
  }, [animatedValue, value]);
  return animatedValue;
}

interface ProgressProps {
  /** From 0 to 100. */
  percent: number;
  color?: ColorName;
}

/** Hidden from screen readers: show the number as text beside it. */
export function ProgressBar({ percent, color = "chart" }: Readonly<ProgressProps>): ReactElement {
  const colors = useColors();
  const animatedPercent = useAnimatedNumber(percent);
  const animatedStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));

  return (
    <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-track">
      <Animated.View
        style={[{ height: "100%", borderRadius: 3, backgroundColor: colors[color] }, animatedStyle]}
      />
    </View>
  );
}

interface ProgressRingProps extends ProgressProps {
  /** The ring grows past this to fit large text. */
  minSize?: number;
  trackColor?: ColorName;
  /** The number as text, drawn in the center. */
  children: ReactNode;
}

export function ProgressRing({
  percent,
  color = "chart",
  trackColor = "track",
  minSize = 88,
  children,
}: Readonly<ProgressRingProps>): ReactElement {
  const colors = useColors();
  const [labelWidth, setLabelWidth] = useState(0);
  const size = Math.max(minSize, Math.ceil(labelWidth / RING_LABEL_WIDTH_RATIO));
  const strokeWidth = size / 10;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: "none",
  };
  const circumference = 2 * Math.PI * circle.r;
  const animatedPercent = useAnimatedNumber(percent);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedPercent.get() / 100),
  }));

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden style={[StyleSheet.absoluteFill, { transform: [{ rotate: "-90deg" }] }]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[trackColor]} />
          {percent > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      <View onLayout={(event) => setLabelWidth(event.nativeEvent.layout.width)}>{children}</View>
    </View>
  );
}
