import { buildHistory } from "@/test/results-builders";

import { listInsights } from "./insights";

it.each([
  [4, 4, "4 in a row", "Your longest run yet"],
  [2, 5, "2 in a row", "Your longest run is 5"],
  [1, 1, "Run started", "Vote next time to make it 2"],
  [0, 3, "Start a new run", "Your longest run is 3"],
])(
  "describes a streak of %i with a record of %i",
  (currentStreak, longestStreak, title, detail) => {
    const insights = listInsights(buildHistory({ currentStreak, longestStreak }));

    expect(insights).toEqual([{ kind: "streak", title, detail }]);
  },
);

it.each([
  [80, "Above average"],
  [44.4, "On average"],
  [20, "Below average"],
])("compares a rate of %d with a campus turnout of 44", (participationRate, title) => {
  const history = buildHistory({ participationRate, averageTurnoutPercent: 44 });

  expect(listInsights(history)[1]).toMatchObject({ title, detail: "Campus turnout is 44%" });
});
