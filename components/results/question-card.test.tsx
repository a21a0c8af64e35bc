import { fireEvent, screen } from "@testing-library/react-native";

import type { Count } from "@/lib/results/count";
import type { PassRules } from "@/lib/results/notices";
import { renderWithProviders } from "@/test";
import { buildCount } from "@/test/results-builders";

import { QuestionCard } from "./question-card";

const TURNOUT = { ballotCount: 5, eligibleCount: 18, lateRegistrationCount: 2, percent: 25 };

function renderCard(count: Count, rules: Partial<PassRules> = {}) {
  renderWithProviders(
    <QuestionCard
      count={count}
      rules={{ passThreshold: null, minimumTurnoutPercent: null, ...rules }}
      turnout={TURNOUT}
    />,
  );
}

function getRowLabels() {
  return screen.getAllByRole("listitem").map((row) => row.props["aria-label"]);
}

const RUNOFF_ROUNDS = [
  { votes: { A: 2, B: 1, C: 2 }, eliminated: ["B"] },
  { votes: { A: 3, C: 2 }, elected: ["A"] },
];

it("opens on the final round, with a text equivalent of each bar", () => {
  renderCard(buildCount({ rounds: RUNOFF_ROUNDS }));

  expect(getRowLabels()).toEqual([
    "A, Winner, 3 votes, 60.0%",
    "C, 2 votes, 40.0%",
    "B, Out in round 1",
  ]);
});

it("shows the totals of the selected round", () => {
  renderCard(buildCount({ rounds: RUNOFF_ROUNDS }));

  fireEvent.press(screen.getByText("Round 1"));

  expect(getRowLabels()).toContain("B, Eliminated, 1 vote, 20.0%");
});

it("calls nobody a winner while results are live", () => {
  renderCard(buildCount({ rounds: RUNOFF_ROUNDS, isFinal: false }));

  expect(getRowLabels()[0]).toBe("A, Leading, 3 votes, 60.0%");
  expect(screen.getByText("From the ballots counted so far")).toBeOnTheScreen();
});

it("says that a live STV tally holds first choices only", () => {
  const rounds = [{ votes: { A: 2, B: 1, C: 1 } }];

  renderCard(buildCount({ seats: 2, isFinal: false, isFirstPreferencesOnly: true, rounds }));

  expect(screen.getByText(/^First choices only/)).toBeOnTheScreen();
});

it("reports a tie across the last seat", () => {
  const rounds = [{ votes: { A: 7, B: 4, C: 4 }, elected: ["A"] }];

  renderCard(buildCount({ method: "multiple", seats: 2, tied: ["B", "C"], rounds }));

  expect(screen.getByText("B and C are tied for the last seat.")).toBeOnTheScreen();
});

it("reports no winner when everyone abstained", () => {
  renderCard(buildCount({ abstainCount: 5, rounds: [{ votes: { A: 0, B: 0 } }] }));

  expect(screen.getByText("No winner")).toBeOnTheScreen();
  expect(screen.getByText("0 answered · 5 abstained")).toBeOnTheScreen();
});

it("reports a seat for which nobody received a vote", () => {
  const rounds = [{ votes: { A: 5, B: 0, C: 0 }, elected: ["A"] }];

  renderCard(buildCount({ method: "multiple", seats: 2, rounds }));

  expect(screen.getByText("1 seat unfilled")).toBeOnTheScreen();
});

it("shows a win of Re-open nominations as a vacant seat", () => {
  const rounds = [{ votes: { A: 1, "Re-open nominations": 3 }, elected: ["Re-open nominations"] }];

  renderCard(buildCount({ method: "single", vacantSeatCount: 1, rounds }));

  expect(getRowLabels()[0]).toBe("Re-open nominations, Seat vacant, 3 votes, 75.0%");
});

it("does not call Yes a winner when it misses the threshold", () => {
  const rounds = [{ votes: { Yes: 3, No: 2 }, elected: ["Yes"] }];
  const passThreshold = { numerator: 2, denominator: 3 };

  renderCard(buildCount({ method: "single", outcome: "failed", rounds }), { passThreshold });

  expect(screen.getByText("Failed")).toBeOnTheScreen();
  expect(getRowLabels()[0]).toBe("Yes, 3 votes, 60.0%");
});

it("counts late registrations in a quorum that was not met", () => {
  const rounds = [{ votes: { Yes: 3, No: 2 }, elected: ["Yes"] }];
  const count = buildCount({ method: "single", outcome: "quorumNotMet", rounds });

  renderCard(count, { minimumTurnoutPercent: 30 });

  expect(screen.getByText("It needed 30% turnout to count, and 5 of 20 voted.")).toBeOnTheScreen();
});

it("shows the 20 seats and two runners-up of 81 candidates until asked for all", () => {
  const votes = Object.fromEntries(Array.from({ length: 81 }, (_, index) => [`C${index}`, index]));
  renderCard(buildCount({ method: "multiple", seats: 20, rounds: [{ votes }] }));
  expect(getRowLabels()).toHaveLength(22);

  fireEvent.press(screen.getByRole("button", { name: "Show all 81" }));

  expect(getRowLabels()).toHaveLength(81);
});

it("steps through a count of more than three rounds", () => {
  const rounds = [
    { votes: { A: 5, B: 4, C: 3, D: 2, E: 1 }, eliminated: ["E"] },
    { votes: { A: 6, B: 4, C: 3, D: 2 }, eliminated: ["D"] },
    { votes: { A: 6, B: 6, C: 3 }, eliminated: ["C"] },
    { votes: { A: 9, B: 6 }, elected: ["A"] },
  ];
  renderCard(buildCount({ rounds }));

  fireEvent.press(screen.getByRole("button", { name: "Previous round" }));

  expect(screen.getByText("Round 3")).toBeOnTheScreen();
  expect(screen.getByText(/^D was eliminated: 2 votes moved to B\./)).toBeOnTheScreen();
});
