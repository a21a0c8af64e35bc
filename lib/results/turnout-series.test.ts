import { HOUR_MS } from "@/lib/time";

import { buildTurnoutSeries, findBusiestHour } from "./turnout-series";

function buildHour(index: number, ballotCount: number) {
  return { hour: new Date(index * HOUR_MS).toISOString(), ballotCount };
}

function getPoints(series: ReturnType<typeof buildTurnoutSeries>) {
  return series.map(({ time, ballotCount }) => `${time / HOUR_MS}h ${ballotCount}`);
}

it("keeps the total flat across hours without ballots", () => {
  const series = buildTurnoutSeries([buildHour(0, 2), buildHour(3, 5)], 0, 6 * HOUR_MS);

  expect(getPoints(series)).toEqual(["0h 0", "0h 0", "1h 2", "3h 2", "4h 7", "6h 7"]);
});

it("clamps a partial hour to the election's window", () => {
  const series = buildTurnoutSeries([buildHour(0, 2)], 0.25 * HOUR_MS, 0.5 * HOUR_MS);

  expect(getPoints(series)).toEqual(["0.25h 0", "0.25h 0", "0.5h 2", "0.5h 2"]);
});

it("finds no busiest hour before the first ballot", () => {
  expect(findBusiestHour([])).toBeNull();
});
