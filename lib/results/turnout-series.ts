import type { Schemas } from "@/api/types";
import { HOUR_MS } from "@/lib/time";

interface TurnoutPoint {
  /** Epoch milliseconds. */
  time: number;
  /** The ballots cast up to `time`. */
  ballotCount: number;
}

/** Returns the running total from `startTime` to `endTime`, flat across hours without ballots. */
export function buildTurnoutSeries(
  byHour: readonly Schemas["HourTurnout"][],
  startTime: number,
  endTime: number,
): TurnoutPoint[] {
  function clampTime(time: number): number {
    return Math.min(Math.max(time, startTime), endTime);
  }

  const points = [{ time: startTime, ballotCount: 0 }];
  let total = 0;
  for (const { hour, ballotCount } of byHour) {
    const hourStart = Date.parse(hour);
    points.push({ time: clampTime(hourStart), ballotCount: total });
    total += ballotCount;
    points.push({ time: clampTime(hourStart + HOUR_MS), ballotCount: total });
  }
  return [...points, { time: endTime, ballotCount: total }];
}

/** Returns the earliest of the hours with the most ballots, or null when nobody has voted. */
export function findBusiestHour(
  byHour: readonly Schemas["HourTurnout"][],
): Schemas["HourTurnout"] | null {
  const maxCount = Math.max(1, ...byHour.map(({ ballotCount }) => ballotCount));
  return byHour.find(({ ballotCount }) => ballotCount === maxCount) ?? null;
}
