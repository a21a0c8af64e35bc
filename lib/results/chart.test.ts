import { formatVotes } from "@/lib/format";
import { buildCount } from "@/test/results-builders";

import { buildChart } from "./chart";

const runoff = buildCount({
  rounds: [
    { votes: { D: 2, B: 4, A: 3, C: 1 }, eliminated: ["C"] },
    { votes: { D: 2, B: 4, A: 4 }, eliminated: ["D"] },
    { votes: { B: 4, A: 5 }, exhausted: 1, elected: ["A"] },
  ],
});

it("orders every round's rows by how the count ended", () => {
  const names = buildChart(runoff, 0).rows.map(({ candidate }) => candidate.name);

  expect(names).toEqual(["A", "B", "D", "C"]);
});

it("marks the winner only from the round that elected them", () => {
  const standings = [0, 1, 2].map((index) => buildChart(runoff, index).rows[0].standing);

  expect(standings).toEqual([null, null, "winner"]);
});

it("draws the majority line at half of the ballots that are not exhausted", () => {
  expect(buildChart(runoff, 2)).toMatchObject({ scaleVotes: 9, targetVotes: 4.5 });
});

it("gives the round that eliminated a candidate", () => {
  const numbers = buildChart(runoff, 2).rows.map(({ outRoundNumber }) => outRoundNumber);

  expect(numbers).toEqual([null, null, 2, 1]);
});

it("gives 0% for a question that nobody answered", () => {
  const count = buildCount({ method: "single", rounds: [{ votes: { A: 0, B: 0 } }] });

  expect(buildChart(count, 0).rows.map(({ percent }) => percent)).toEqual([0, 0]);
});

it("never rounds a total up to the quota", () => {
  expect(formatVotes(99.99999)).toBe("99.99");
});
