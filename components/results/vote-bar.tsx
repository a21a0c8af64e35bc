import type { ReactElement } from "react";
import { View } from "react-native-css/components";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Rect } from "react-native-svg";

import { useAnimatedNumber } from "@/components/ui/progress";
import type { ColorName } from "@/constants/colors";
import { useColors } from "@/hooks/use-colors";

const AnimatedRect = Animated.createAnimatedComponent(Rect);

const BAR_HEIGHT = 10;

interface SegmentProps {
  percent: number;
  fill: string;
  opacity?: number;
}

function Segment({ percent, fill, opacity = 1 }: Readonly<SegmentProps>): ReactElement {
  const animatedPercent = useAnimatedNumber(percent);
  const animatedProps = useAnimatedProps(() => ({ width: `${animatedPercent.get()}%` }));
  return (
    <AnimatedRect height={BAR_HEIGHT} fill={fill} opacity={opacity} animatedProps={animatedProps} />
  );
}

interface VoteBarProps {
  /** Like the other two, a share of the bar's length from 0 to 100. */
  percent: number;
  /** The end of the bar that is drawn lighter. */
  gainedPercent: number;
  targetPercent: number | null;
  color: ColorName;
}

/** Hidden from screen readers: the row around it has the numbers. */
export function VoteBar({
  percent,
  gainedPercent,
  targetPercent,
  color,
}: Readonly<VoteBarProps>): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden className="overflow-hidden rounded-full bg-track">
      <Svg width="100%" height={BAR_HEIGHT}>
        <Segment percent={percent} fill={colors[color]} opacity={0.45} />
        <Segment percent={percent - gainedPercent} fill={colors[color]} />
        {targetPercent !== null && (
          <Rect
            x={`${targetPercent}%`}
            width={1.5}
            height={BAR_HEIGHT}
            fill={colors.foreground}
            opacity={0.6}
          />
        )}
      </Svg>
    </View>
  );
}
