import { moveItem } from "@/lib/array";
import { buildCandidate, buildElection, buildQuestion } from "@/test/election-builders";

import {
  createCandidateValues,
  createElectionValues,
  getInsertionIndex,
  toElectionInput,
  toElectionValues,
} from "./election-form";

const PASS_RULES = { passThreshold: { numerator: 2, denominator: 3 }, minimumTurnoutPercent: 15 };

it("starts a new election at 09:00 on the campus's next day", () => {
  const lateEveningOnCampus = Date.parse("2027-01-12T03:00:00Z");

  const { startsAt } = createElectionValues(lateEveningOnCampus, "America/Chicago");

  expect(startsAt).toBe("2027-01-12T15:00:00.000Z");
});

it("ends a new election at 17:00 campus time after a daylight-saving change", () => {
  const { endsAt } = createElectionValues(Date.parse("2027-03-12T18:00:00Z"), "America/Chicago");

  expect(endsAt).toBe("2027-03-15T22:00:00.000Z");
});

it("sends back the filters and pass rules that it loaded", () => {
  const filters = { classYears: [2028], departments: ["Biology"], halls: ["Alder Hall"] };
  const election = buildElection({
    type: "initiative",
    eligibility: { ...filters, hasMemberList: true },
    ...PASS_RULES,
  });

  const input = toElectionInput(toElectionValues(election, ["ada@example.edu"]));

  expect(input).toMatchObject({
    eligibility: { ...filters, memberEmails: ["ada@example.edu"] },
    ...PASS_RULES,
  });
});

it("sends no pass rules once the type is not initiative", () => {
  const values = toElectionValues(buildElection({ type: "initiative", ...PASS_RULES }), []);

  const input = toElectionInput({ ...values, type: "department" });

  expect(input).toMatchObject({ passThreshold: null, minimumTurnoutPercent: null });
});

it("loads candidates in the officer's order", () => {
  const candidates = [buildCandidate("B", { order: 1 }), buildCandidate("A", { order: 0 })];
  const election = buildElection({ questions: [buildQuestion("single", [], { candidates })] });

  const [question] = toElectionValues(election, []).questions;

  expect(question.candidates.map(({ name }) => name)).toEqual(["A", "B"]);
});

it("inserts a candidate before Re-open nominations", () => {
  const candidates = [createCandidateValues("person"), createCandidateValues("reopenNominations")];

  expect(getInsertionIndex(candidates)).toBe(1);
});

it.each([
  [0, 1, ["b", "a", "c"]],
  [2, 1, ["a", "c", "b"]],
])("moves an item from index %i to index %i", (fromIndex, toIndex, expected) => {
  expect(moveItem(["a", "b", "c"], fromIndex, toIndex)).toEqual(expected);
});
