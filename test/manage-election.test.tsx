import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { getRequests, mockApi, renderApp, respondWithError } from "@/test";

import { enterText, mockManagedElection, OFFICER, pressButton } from "./manage";

function openElection(...args: Parameters<typeof mockManagedElection>) {
  const election = mockManagedElection(...args);
  return renderApp(`/manage/elections/${election.id}`, { user: OFFICER });
}

it("lists elections by status, each with its next step", async () => {
  mockManagedElection({ status: "closed" });

  renderApp("/manage", { user: OFFICER });

  await screen.findByRole("heading", { name: "Ready to certify" });
  expect(screen.getByText("Certify results")).toBeOnTheScreen();
});

it("sends a student who opens an officer's page to Elections", async () => {
  const app = renderApp("/manage/lists");

  await screen.findByRole("heading", { name: "Elections" });

  expect(app.getPathname()).toBe("/");
});

it("tells an officer that they do not manage another officer's election", async () => {
  openElection({ status: "open", canManage: false });

  expect(await screen.findByText("You don't manage this election")).toBeOnTheScreen();
});

it("offers only the actions that the server lists", async () => {
  openElection({ status: "open" }, { actions: ["close"] });

  await screen.findByRole("button", { name: "Close early" });

  for (const name of ["Publish", "Edit draft", "Delete draft", "Post update", "Certify results"]) {
    expect(screen.queryByRole("button", { name })).toBeNull();
  }
});

it.each([
  ["publish", "Publish", "Publish election"],
  ["unpublish", "Return to draft", "Unpublish election"],
  ["open", "Open now", "Open voting"],
  ["close", "Close early", "Close voting"],
  ["certify", "Certify results", "Recount and certify"],
] as const)("sends %s only after it is confirmed", async (action, label, confirmLabel) => {
  const route = `POST /elections/{id}/${action}`;
  openElection({}, { actions: [action] });
  await pressButton(label);
  expect(getRequests(route)).toHaveLength(0);

  await pressButton(confirmLabel);

  await waitFor(() => expect(getRequests(route)).toHaveLength(1));
});

it("warns that publishing opens an election whose start has passed", async () => {
  openElection({ startsAt: "2020-01-01T00:00:00Z" });

  await pressButton("Publish");

  expect(screen.getByText(/voting opens right away/)).toBeOnTheScreen();
});

it("lists the problems of a refusal that the page did not foresee", async () => {
  const problems = [{ message: "The end time has already passed.", field: "endsAt" }];
  const body = { code: "not_publishable", message: "Not ready.", problems };
  mockApi({ "POST /elections/{id}/publish": respondWithError(422, body) });
  openElection();
  await pressButton("Publish");

  await pressButton("Publish election");

  expect(await screen.findByText("The end time has already passed.")).toBeOnTheScreen();
});

it("shows a failed certification inside its sheet", async () => {
  const body = { code: "reconciliation_failed", message: "The recount differs." };
  mockApi({ "POST /elections/{id}/certify": respondWithError(409, body) });
  openElection({ status: "closed" }, { actions: ["certify"] });
  await pressButton("Certify results");

  await pressButton("Recount and certify");

  expect(await screen.findByText("The recount differs.")).toBeOnTheScreen();
});

it("keeps an unsent update after leaving its page", async () => {
  openElection({ status: "open" }, { actions: ["postUpdate"] });
  await pressButton("Post update");
  await enterText("Update", "The debate moves.");

  act(() => router.back());
  await pressButton("Post update");

  expect(await screen.findByLabelText("Update")).toHaveDisplayValue("The debate moves.");
});

it("keeps a refused co-officer's address in the field, with the reason", async () => {
  const body = { code: "invalid_input", message: "No officer has that address." };
  mockApi({ "POST /elections/{id}/officers": respondWithError(422, body) });
  openElection({}, { actions: ["manageOfficers"] });
  await pressButton("Co-officers");
  await enterText("Officer's e-mail", "leo@example.edu");

  await pressButton("Add");

  await screen.findByText("No officer has that address.");
  expect(screen.getByLabelText("Officer's e-mail")).toHaveDisplayValue("leo@example.edu");
});
