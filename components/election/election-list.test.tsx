import { act, fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import {
  failWithNetworkError,
  getRequests,
  mockApi,
  renderWithProviders,
  respondWithError,
} from "@/test";
import { buildElection, buildElectionPage } from "@/test/election-builders";

import { ElectionList } from "./election-list";

async function renderLoadedList() {
  mockApi({ "GET /elections": buildElectionPage([buildElection()]) });
  renderWithProviders(<ElectionList />);
  await screen.findByText("Student Government 2027");
}

function pullToRefresh() {
  return act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}

it.each([
  ["Eligible", { isEligible: true }],
  ["Not eligible", { isEligible: false }],
  ["Voted", { hasVoted: true }],
])("shows the badge %s on a card", async (label, overrides) => {
  mockApi({ "GET /elections": buildElectionPage([buildElection(overrides)]) });

  renderWithProviders(<ElectionList />);

  expect(await screen.findByText(label)).toBeOnTheScreen();
});

it("says how many elections await the user's vote", async () => {
  await renderLoadedList();

  expect(screen.getByText("1 is waiting for your vote")).toBeOnTheScreen();
});

it("shows new elections after a pull to refresh", async () => {
  await renderLoadedList();
  mockApi({ "GET /elections": buildElectionPage([buildElection({ title: "Green Fund" })]) });

  await pullToRefresh();

  expect(await screen.findByText("Green Fund")).toBeOnTheScreen();
});

it("keeps the list under an Offline banner when the server is unreachable", async () => {
  await renderLoadedList();
  mockApi({ "GET /elections": failWithNetworkError });

  await pullToRefresh();

  expect(await screen.findByText("Offline")).toBeOnTheScreen();
  expect(screen.getByText("Student Government 2027")).toBeOnTheScreen();
});

it("requests the selected segment", async () => {
  await renderLoadedList();
  mockApi({ "GET /elections": buildElectionPage([]) });

  fireEvent.press(screen.getByText("Closed"));

  await screen.findByText("No elections yet.");
  expect(getRequests("GET /elections").at(-1).url.search).toBe("?segment=closed");
});

it("loads the list on Try again after an error", async () => {
  mockApi({ "GET /elections": respondWithError(429, { code: "rate_limited", message: "Wait." }) });
  renderWithProviders(<ElectionList />);
  const retryButton = await screen.findByRole("button", { name: "Try again" });
  mockApi({ "GET /elections": buildElectionPage([buildElection()]) });

  fireEvent.press(retryButton);

  expect(await screen.findByText("Student Government 2027")).toBeOnTheScreen();
});
