import { act, renderHook, waitFor } from "@testing-library/react-native";

import { restoreState } from "@/api/restore-state";
import { saveDraft, useBallotDraftStore } from "@/store/ballot-drafts";
import { endSession } from "@/store/session";
import { buildUser, mockApi, services, signInUser, TestProviders } from "@/test";
import { buildDraft, buildElection } from "@/test/election-builders";

import { useBallotDraft, useDraftCleanup } from "./use-ballot-draft";

const election = buildElection();
const draft = buildDraft(election);

function getDrafts() {
  return useBallotDraftStore.getState().drafts;
}

beforeEach(() => {
  signInUser();
  saveDraft(draft);
});

it("writes choices to the encrypted storage only", () => {
  const plainValues = services.storage.getAllKeys().map(services.storage.getItem);

  expect(services.encryptedStorage.getItem("ballot-drafts")).toContain("id-Amara");
  expect(plainValues.join()).not.toContain("id-Amara");
});

it("hides a draft from another account on the same phone", () => {
  const { result } = renderHook(() => useBallotDraft(election));

  act(() => signInUser(buildUser({ id: "another-user" })));

  expect(result.current.answers).toEqual({});
});

it.each(["expired", "locked"])("keeps the draft when the session ends as %s", (reason) => {
  endSession(reason);

  expect(getDrafts()).toEqual([draft]);
});

it("erases the draft on sign-out", () => {
  endSession("signedOut");

  expect(services.encryptedStorage.getItem("ballot-drafts")).not.toContain("id-Amara");
});

it("erases a draft at launch once its election has ended", async () => {
  saveDraft({ ...draft, endsAt: "2020-01-01T00:00:00Z" });

  await restoreState();

  expect(getDrafts()).toEqual([]);
});

it("erases every account's draft when the election closes early", async () => {
  saveDraft({ ...draft, userId: "another-user" });
  mockApi({ "GET /elections/{id}": { ...election, status: "closed" } });

  renderHook(useDraftCleanup, { wrapper: TestProviders });

  await waitFor(() => expect(getDrafts()).toEqual([]));
});

it("erases the draft when the user has voted on another phone", async () => {
  mockApi({ "GET /elections/{id}": { ...election, hasVoted: true } });

  renderHook(useDraftCleanup, { wrapper: TestProviders });

  await waitFor(() => expect(getDrafts()).toEqual([]));
});
