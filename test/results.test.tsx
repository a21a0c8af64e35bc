import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { Election, Results } from "@/api/types";
import { failWithNetworkError, getRequests, mockApi, renderApp, services } from "@/test";

import { buildElection } from "./election-builders";
import { buildCount, buildResults } from "./results-builders";

const { question, result } = buildCount({ rounds: [{ votes: { A: 2, B: 0 }, elected: ["A"] }] });
const FINAL_RESULTS = { isFinal: true, questions: [result] };

function renderScreen(name: string, election: Partial<Election>, results: Partial<Results> = {}) {
  const body = buildElection({ questions: [question], ...election });
  mockApi({
    "GET /elections/{id}": body,
    "GET /elections/{id}/results": buildResults(body, results),
  });
  renderApp(`/elections/${body.id}/${name}`);
}

it("names late registrations and adds them to the eligible students", async () => {
  const turnout = { ballotCount: 5, eligibleCount: 8, lateRegistrationCount: 2, percent: 50 };

  renderScreen("results", { turnout });

  expect(await screen.findByText("5 of 10 eligible students")).toBeOnTheScreen();
  expect(screen.getByText("Includes 2 who registered after voting opened")).toBeOnTheScreen();
});

it.each([
  ["notOpenYet", "Voting hasn't opened"],
  ["untilClose", "Results appear when voting closes"],
  ["awaitingFirstBatch", "No ballots counted yet"],
] as const)("says why there is no chart when hiddenReason is %s", async (hiddenReason, title) => {
  renderScreen("results", {}, { hiddenReason });

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

it("says how many ballots a live tally holds", async () => {
  const turnout = { ballotCount: 34, eligibleCount: 68, lateRegistrationCount: 0, percent: 50 };

  renderScreen("results", { turnout }, { questions: [result], countedBallotCount: 20 });

  expect(await screen.findByText("20 of 34 ballots counted so far")).toBeOnTheScreen();
});

it("loads the results on retry after a network error", async () => {
  renderScreen("results", {});
  mockApi({ "GET /elections/{id}/results": failWithNetworkError });
  const retryButton = await screen.findByRole("button", { name: "Try again" });
  mockApi({ "GET /elections/{id}/results": buildResults(buildElection()) });

  fireEvent.press(retryButton);

  expect(await screen.findByText("2 of 8 eligible students")).toBeOnTheScreen();
});

it("shows the lot seed with a final result", async () => {
  renderScreen("results", { status: "closed" }, { ...FINAL_RESULTS, lotSeed: "5eed" });

  expect(await screen.findByText("5eed")).toBeOnTheScreen();
});

it("shares the CSV with its byte order mark", async () => {
  const content = new Uint8Array([0xef, 0xbb, 0xbf, 0x41]);
  mockApi({ "GET /elections/{id}/results.csv": () => new Response(content) });
  renderScreen("recount", { status: "closed" }, FINAL_RESULTS);

  fireEvent.press(await screen.findByRole("button", { name: "Export results.csv" }));

  await waitFor(() =>
    expect(services.fileSharing.shareFile).toHaveBeenCalledWith({
      name: "results.csv",
      mimeType: "text/csv",
      content,
    }),
  );
});

it("shows the error of a failed export", async () => {
  mockApi({ "GET /elections/{id}/questions/{questionId}/ballots.blt": failWithNetworkError });
  renderScreen("recount", { status: "closed" }, FINAL_RESULTS);

  fireEvent.press(await screen.findByRole("button", { name: "Export question-1.blt" }));

  expect(await screen.findByText(/^We couldn't reach the server/)).toBeOnTheScreen();
});

it("requests no turnout breakdown for a student while the election is open", async () => {
  renderScreen("turnout", { canManage: false });

  await screen.findByText("Available when voting closes");

  expect(getRequests("GET /elections/{id}/turnout")).toEqual([]);
});
