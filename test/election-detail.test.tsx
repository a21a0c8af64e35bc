import { act, fireEvent, screen } from "@testing-library/react-native";
import { Share } from "react-native";

import { queryClient } from "@/api/query-client";
import { mockApi, renderApp, respondWithError } from "@/test";
import { buildElection } from "@/test/election-builders";

async function openElection(overrides = {}) {
  mockApi({ "GET /elections/{id}": buildElection(overrides) });
  renderApp("/elections/election-1");
  await screen.findByRole("heading", { name: "Student Government 2027" });
}

it.each([
  ["Already voted", { votingState: "alreadyVoted", hasVoted: true }],
  ["Not eligible", { votingState: "notEligible" }],
  [/^Opens /, { votingState: "notOpenYet", status: "scheduled" }],
])("disables Vote with the reason %s", async (reason, overrides) => {
  await openElection(overrides);

  expect(screen.getByRole("button", { name: "Vote" })).toBeDisabled();
  expect(screen.getByText(reason)).toBeOnTheScreen();
});

it("offers the results of a closed election", async () => {
  await openElection({ status: "closed", votingState: "closed" });

  expect(screen.getByRole("button", { name: "See results" })).toBeEnabled();
});

it.each([
  ["Passes with more Yes than No votes", { passThreshold: { numerator: 1, denominator: 2 } }],
  [
    "Passes if at least 2/3 of the votes are Yes",
    { passThreshold: { numerator: 2, denominator: 3 } },
  ],
  ["Counts only if turnout reaches 20%", { minimumTurnoutPercent: 20 }],
])("states before voting: %s", async (expected, overrides) => {
  await openElection(overrides);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it("stops showing a cached election that has gone back to draft", async () => {
  await openElection();
  mockApi({ "GET /elections/{id}": respondWithError(404, { code: "not_found", message: "No." }) });

  await act(() => queryClient.invalidateQueries());

  expect(await screen.findByText("We couldn't find that")).toBeOnTheScreen();
});

it("shares the election's public link", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await openElection();

  fireEvent.press(await screen.findByRole("button", { name: "Share this election" }));

  expect(share).toHaveBeenCalledWith({
    message: "Student Government 2027\nhttps://vote.example.edu/elections/election-1",
  });
});
