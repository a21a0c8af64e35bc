import { act, screen, waitFor } from "@testing-library/react-native";

import { queryClient } from "@/api/query-client";
import { endSession } from "@/store/session";
import { FakeWebSocket, getRequests, mockApi, renderApp, respondWithError } from "@/test";

import { setAppState } from "./app-state";
import { buildElection } from "./election-builders";
import { buildCount, buildResults } from "./results-builders";

const { question, result } = buildCount({ rounds: [{ votes: { A: 2, B: 0 }, elected: ["A"] }] });
const election = buildElection({ questions: [question] });
const room = `election:${election.id}`;
const NEXT_TURNOUT = { ballotCount: 4, eligibleCount: 8, lateRegistrationCount: 0, percent: 50 };

async function openScreen(path = "/results") {
  mockApi({
    "GET /elections/{id}": election,
    "GET /elections/{id}/results": buildResults(election),
  });
  renderApp(`/elections/${election.id}${path}`);
  await screen.findByText(/^25\.0%/);
  const socket = FakeWebSocket.getLatest();
  act(() => socket.accept());
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return socket;
}

it("moves the turnout on Results", async () => {
  const socket = await openScreen();

  act(() => socket.receive({ type: "turnout", room, turnout: NEXT_TURNOUT }));

  expect(await screen.findByText("4 of 8 eligible students")).toBeOnTheScreen();
});

it("draws the first live tally", async () => {
  const socket = await openScreen();
  const results = buildResults(election, { questions: [result] });

  act(() => socket.receive({ type: "results", room, results }));

  expect(await screen.findByText("Leading")).toBeOnTheScreen();
});

it("keeps a final result when a live tally arrives after it", async () => {
  const socket = await openScreen();
  const results = buildResults(election, { questions: [result] });

  act(() => {
    socket.receive({ type: "results", room, results: { ...results, isFinal: true } });
    socket.receive({ type: "results", room, results });
  });

  expect(await screen.findByText("Winner")).toBeOnTheScreen();
});

it("shows an update once when it arrives twice", async () => {
  const socket = await openScreen("");
  const postedAt = new Date().toISOString();
  const update = { id: "update-1", electionId: election.id, body: "Debate tonight", postedAt };

  act(() => {
    socket.receive({ type: "update", room, update });
    socket.receive({ type: "update", room, update });
  });

  expect(await screen.findAllByText("Debate tonight")).toHaveLength(1);
});

it("refetches the election after a status event", async () => {
  const socket = await openScreen("");
  mockApi({ "GET /elections/{id}": { ...election, status: "closed", votingState: "closed" } });

  act(() => socket.receive({ type: "status", room, status: "closed" }));

  expect(await screen.findByText("Closed")).toBeOnTheScreen();
});

it("refetches the election list after electionsChanged", async () => {
  renderApp("/");
  await screen.findByText("No elections yet.");

  act(() => FakeWebSocket.getLatest().receive({ type: "electionsChanged" }));

  await waitFor(() => expect(getRequests("GET /elections")).toHaveLength(2));
});

it("refetches after a reconnection", async () => {
  const socket = await openScreen();
  mockApi({ "GET /elections/{id}/results": buildResults(election, { turnout: NEXT_TURNOUT }) });

  act(() => socket.closeFromServer());
  await waitFor(() => expect(FakeWebSocket.instances).toHaveLength(2));
  act(() => FakeWebSocket.getLatest().accept());

  expect(await screen.findByText("4 of 8 eligible students")).toBeOnTheScreen();
});

it("is disconnected while the app is in the background", async () => {
  const socket = await openScreen();

  await setAppState("background");
  expect(socket.isClosed).toBe(true);
  await setAppState("active");

  expect(FakeWebSocket.getLatest().isClosed).toBe(false);
});

it("closes the socket on sign-out", async () => {
  const socket = await openScreen();

  act(() => endSession("signedOut"));

  expect(socket.isClosed).toBe(true);
});

it("returns to Sign in after close code 4401 for a revoked session", async () => {
  const socket = await openScreen();
  mockApi({ "GET /me": respondWithError(401, { code: "unauthorized", message: "Sign in." }) });

  act(() => socket.closeFromServer(4401));

  expect(await screen.findByRole("button", { name: "Send code" })).toBeOnTheScreen();
});
