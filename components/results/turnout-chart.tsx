import { useState, type ReactElement } from "react";
import { View } from "react-native-css/components";
import Svg, { Circle, Polygon, Polyline } from "react-native-svg";

import type { ElectionSummary, Schemas } from "@/api/types";
import { Text } from "@/components/ui/text";
import { BAR_MAX_FONT_SCALE } from "@/constants/layout";
import { useCampusTime } from "@/hooks/use-campus-time";
import { useColors } from "@/hooks/use-colors";
import { messages } from "@/lib/i18n";
import { buildTurnoutSeries, findBusiestHour } from "@/lib/results/turnout-series";
import { DAY_MS, getWallClock, MINUTE_MS } from "@/lib/time";

const DOT_RADIUS = 4;

function getAxisPattern(durationMs: number): string {
  if (durationMs < DAY_MS) return "h:mm A";
  return durationMs < 7 * DAY_MS ? "ddd h A" : "MMM D";
}

interface TurnoutChartProps {
  election: Pick<ElectionSummary, "startsAt" | "endsAt">;
  byHour: readonly Schemas["HourTurnout"][];
  height?: number;
}

/** An area chart of the ballots cast, from the opening to now or to the close. */
export function TurnoutChart({
  election,
  byHour,
  height = 88,
}: Readonly<TurnoutChartProps>): ReactElement {
  const colors = useColors();
  const { now, timeZone, formatDateTime } = useCampusTime();
  const [width, setWidth] = useState(0);

  const startTime = Date.parse(election.startsAt);
  const endTime = Math.min(now, Date.parse(election.endsAt));
  const durationMs = Math.max(endTime - startTime, MINUTE_MS);
  const series = buildTurnoutSeries(byHour, startTime, startTime + durationMs);
  const total = series.at(-1)?.ballotCount ?? 0;

  const right = width - DOT_RADIUS;
  const bottom = height - DOT_RADIUS;
  const getX = (time: number): number => (right * (time - startTime)) / durationMs;
  const getY = (count: number): number =>
    bottom - ((bottom - DOT_RADIUS) * count) / Math.max(total, 1);
  const line = series
    .map(({ time, ballotCount }) => `${getX(time)},${getY(ballotCount)}`)
    .join(" ");

  const axisLabels = [0, 0.5, 1].map((fraction) =>
    getWallClock(startTime + fraction * durationMs, timeZone).format(getAxisPattern(durationMs)),
  );
  const busiestHour = findBusiestHour(byHour);
  const description = busiestHour
    ? messages.turnout.chartDescription(
        total,
        formatDateTime(busiestHour.hour),
        busiestHour.ballotCount,
      )
    : messages.turnout.noBallots;

  return (
    <View accessible role="img" aria-label={description} className="gap-1">
      <View style={{ height }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <Svg width={width} height={height} style={{ position: "absolute" }}>
            <Polygon points={`${line} ${right},${bottom}`} fill={colors.chart} opacity={0.16} />
            <Polyline
              points={line}
              fill="none"
              stroke={colors.chart}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            <Circle cx={right} cy={getY(total)} r={DOT_RADIUS} fill={colors.chart} />
          </Svg>
        )}
      </View>
      <View className="flex-row justify-between gap-2">
        {[...new Set(axisLabels)].map((label) => (
          <Text
            key={label}
            variant="caption"
            color="secondary"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            className="shrink"
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}
