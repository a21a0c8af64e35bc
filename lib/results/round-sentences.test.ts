import { buildCount } from "@/test/results-builders";

import type { Count } from "./count";
import { describeRound } from "./round-sentences";

function getExplanation(count: Count, roundIndex: number) {
  return describeRound(count, roundIndex).join(" ");
}

describe("instant runoff", () => {
  const runoff = buildCount({
    rounds: [
      { votes: { A: 2, B: 1, C: 2 }, eliminated: ["B"] },
      { votes: { A: 3, C: 2 }, elected: ["A"] },
    ],
  });

  it("names the candidate with the fewest votes", () => {
    expect(getExplanation(runoff, 0)).toBe(
      "Nobody has more than half. B has the fewest votes and is eliminated.",
    );
  });

  it("explains the transfer that produced a majority", () => {
    expect(getExplanation(runoff, 1)).toBe(
      "B was eliminated: 1 vote moved to A. A has more than half of the 5 ballots still in play.",
    );
  });

  it("reports a majority of first choices", () => {
    const count = buildCount({ rounds: [{ votes: { A: 3, B: 1 }, elected: ["A"] }] });

    expect(getExplanation(count, 0)).toBe("A has more than half of the first choices.");
  });

  it("says that candidates tied for lowest are eliminated together", () => {
    const count = buildCount({ rounds: [{ votes: { A: 3, B: 2, C: 2 }, eliminated: ["B", "C"] }] });

    expect(getExplanation(count, 0)).toContain(
      "B and C are tied for the fewest votes, so they are eliminated together.",
    );
  });

  it("leaves exhausted ballots out of the majority", () => {
    const count = buildCount({
      rounds: [
        { votes: { A: 4, B: 3, C: 2 }, eliminated: ["C"] },
        { votes: { A: 4, B: 3 }, exhausted: 2, elected: ["A"] },
      ],
    });

    expect(getExplanation(count, 1)).toBe(
      "C was eliminated, and no votes moved. 2 votes had no further choice. A has more than half of the 7 ballots still in play.",
    );
  });

  it("explains a final tie", () => {
    const count = buildCount({ rounds: [{ votes: { A: 3, B: 3 } }], tied: ["A", "B"] });

    expect(getExplanation(count, 0)).toBe(
      "A and B have 3 votes each, so nobody else can be eliminated.",
    );
  });

  it("names the three largest gains and sums the rest", () => {
    const count = buildCount({
      rounds: [
        { votes: { A: 20, B: 20, C: 20, D: 20, E: 21, F: 15 }, eliminated: ["F"] },
        { votes: { A: 21, B: 22, C: 23, D: 24, E: 26 }, eliminated: ["A"] },
      ],
    });

    expect(getExplanation(count, 1)).toContain(
      "5 votes moved to E, 4 to D, 3 to C and 3 to 2 others.",
    );
  });
});

describe("STV", () => {
  const stv = buildCount({
    seats: 2,
    quota: 5,
    rounds: [
      { votes: { A: 7, B: 2, C: 3 }, elected: ["A"], surplusFrom: "A" },
      { votes: { A: 5, B: 3.14284, C: 3.57142 }, exhausted: 0.28574, eliminated: ["B"] },
      { votes: { A: 5, C: 3.57142 }, exhausted: 3.42858, elected: ["C"] },
    ],
  });

  it("explains an election by quota and its surplus", () => {
    expect(getExplanation(stv, 0)).toBe(
      "A reaches the quota of 5 and is elected. A has 2 votes more than needed, which move next.",
    );
  });

  it("explains a surplus transfer", () => {
    expect(getExplanation(stv, 1)).toContain(
      "A's surplus of 2 votes was passed on: 1.14 votes moved to B and 0.57 to C. 0.28 votes had no further choice or fell to rounding.",
    );
  });

  it("explains an election without the quota", () => {
    expect(getExplanation(stv, 2)).toContain(
      "C is elected without the quota, as nobody else is left for the remaining seat.",
    );
  });

  it.each([
    ["earlierRound", "C had fewer in an earlier round and is eliminated."],
    ["lot", "No earlier round settles it, so C is eliminated by lot."],
  ] as const)("explains a tie for lowest that is broken by %s", (tieBreak, expected) => {
    const rounds = [{ votes: { A: 2.5, B: 2, C: 2 }, eliminated: ["C"], tieBreak }];

    expect(getExplanation(buildCount({ seats: 2, quota: 3, rounds }), 0)).toBe(
      `B and C are tied for the fewest votes. ${expected}`,
    );
  });

  it("explains a lot between equal surpluses", () => {
    const votes = { A: 5, B: 5, C: 1, D: 1 };
    const rounds = [{ votes, elected: ["A", "B"], surplusFrom: "B", tieBreak: "lot" as const }];

    expect(getExplanation(buildCount({ seats: 3, quota: 4, rounds }), 0)).toContain(
      "A and B have equal surpluses. No earlier round settles it, so B's moves first by lot.",
    );
  });

  it("has no sentence for live first preferences", () => {
    const rounds = [{ votes: { A: 2, B: 1, C: 1 } }];
    const count = buildCount({ seats: 2, isFirstPreferencesOnly: true, rounds });

    expect(getExplanation(count, 0)).toBe("");
  });
});
