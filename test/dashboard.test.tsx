import { fireEvent, screen } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";

import { mockApi, renderApp } from "@/test";

import { buildHistory } from "./results-builders";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const ITEM = {
  electionId: "election-1",
  title: "Green Fund",
  type: "initiative",
  // April 12 in the campus time zone.
  votedAt: "2025-04-13T02:00:00Z",
  receiptCode: "3HTW8RBN",
} as const;

function renderDashboard(overrides: Parameters<typeof buildHistory>[0]) {
  mockApi({ "GET /me/history": buildHistory(overrides) });
  return renderApp("/dashboard");
}

it("shows the empty state without a participation rate to a new student", async () => {
  renderDashboard({});

  expect(await screen.findByText("Your voting history will appear here.")).toBeOnTheScreen();
  expect(screen.queryByText("Participation rate")).toBeNull();
});

it("shows missed elections to a student who has never voted", async () => {
  renderDashboard({ missedCount: 2 });

  expect(
    await screen.findByLabelText("Participation rate 0%: 0 voted, 2 missed"),
  ).toBeOnTheScreen();
});

it("dates a history entry in campus time", async () => {
  renderDashboard({ votedCount: 1, items: [ITEM] });

  const name = "Green Fund, voted Apr 12, 2025, receipt code 3HTW 8RBN";
  expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
});

it("copies a receipt code without its space", async () => {
  renderDashboard({ votedCount: 1, items: [ITEM] });

  fireEvent.press(await screen.findByRole("button", { name: "Copy receipt code for Green Fund" }));

  await screen.findByText("Receipt code copied");
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith("3HTW8RBN");
});
