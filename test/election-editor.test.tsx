import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { endSession } from "@/store/session";
import {
  CONFIG,
  failWithNetworkError,
  getRequests,
  mockApi,
  renderApp,
  respondWithError,
  services,
} from "@/test";

import { buildQuestion } from "./election-builders";
import { buildPickedFile, enterText, mockManagedElection, OFFICER, pressButton } from "./manage";

const PHOTO = { id: "photo-1", url: "/photos/photo-1" };
const STALE_VERSION = respondWithError(409, { code: "stale_version", message: "Stale." });

async function openEditor(overrides = {}) {
  const election = mockManagedElection(overrides);
  const app = renderApp(`/manage/elections/${election.id}`, { user: OFFICER });
  await pressButton("Edit draft");
  await screen.findByLabelText("Title");
  return { app, election };
}

async function openCandidate(name: string) {
  await pressButton(/President/);
  await pressButton(new RegExp(name));
}

function goBack() {
  act(() => router.back());
}

async function saveDraft() {
  await pressButton("Save draft");
  await screen.findByRole("heading", { name: "Manage election" });
  return getRequests("PUT /elections/{id}").at(-1)?.body;
}

function getStoredEdits() {
  return services.encryptedStorage.getItem("officer-edits") ?? "";
}

describe("saving", () => {
  it("sends the version that the edits started from", async () => {
    await openEditor({ version: 7 });
    await enterText("Title", " Spring ");

    expect(await saveDraft()).toMatchObject({ title: "Spring", version: 7 });
  });

  it("sends nothing without a title", async () => {
    await openEditor();
    await enterText("Title", "");

    await pressButton("Save draft");

    await screen.findAllByText("Give the election a title.");
    expect(getRequests("PUT /elections/{id}")).toEqual([]);
  });

  it("shows a candidate's field error on the row of its question", async () => {
    await openEditor();
    const fields = { "questions.0.candidates.1.name": "Remove the control characters." };
    mockApi({
      "PUT /elections/{id}": respondWithError(422, { code: "invalid_input", message: "x", fields }),
    });

    await pressButton("Save draft");

    expect(await screen.findByText("Remove the control characters.")).toBeOnTheScreen();
  });

  it("drops the seconds of a picked time", async () => {
    await openEditor();

    fireEvent(screen.getByLabelText("Voting opens"), "change", new Date("2027-02-01T15:00:42Z"));

    expect(await saveDraft()).toMatchObject({ startsAt: "2027-02-01T15:00:00.000Z" });
  });

  it("replaces a newer version only on request", async () => {
    const { election } = await openEditor({ version: 1 });
    mockApi({ "PUT /elections/{id}": STALE_VERSION });
    await pressButton("Save draft");
    await screen.findByText("Someone saved a newer version");
    mockManagedElection({ ...election, version: 2 });

    await pressButton("Replace their version");

    await screen.findByRole("heading", { name: "Manage election" });
    const bodies = getRequests("PUT /elections/{id}").map(({ body }) => body);
    expect(bodies).toMatchObject([{ version: 1 }, { version: 2 }]);
  });

  it("offers a new draft, and no replacement, once the election is published", async () => {
    await openEditor();
    mockApi({
      "PUT /elections/{id}": respondWithError(409, { code: "wrong_status", message: "x" }),
    });

    await pressButton("Save draft");

    await screen.findByRole("button", { name: "Save mine as a new draft" });
    expect(screen.queryByRole("button", { name: "Replace their version" })).toBeNull();
  });
});

describe("unsaved edits", () => {
  it("leaves without a question when nothing changed", async () => {
    const { app, election } = await openEditor();
    await pressButton(/President/);
    goBack();

    goBack();

    expect(app.getPathname()).toBe(`/manage/elections/${election.id}`);
  });

  it("asks before the back key discards them", async () => {
    await openEditor();
    await enterText("Title", "Spring");

    goBack();

    expect(await screen.findByText("Leave without saving?")).toBeOnTheScreen();
  });

  it("erases them on Discard", async () => {
    await openEditor();
    await enterText("Title", "Spring");
    goBack();

    await pressButton("Discard");

    await screen.findByRole("heading", { name: "Manage election" });
    expect(getStoredEdits()).not.toContain("Spring");
  });

  it("restores them after Finish later", async () => {
    await openEditor();
    await enterText("Title", "Spring");
    goBack();

    await pressButton("Finish later");
    await pressButton("Continue editing");

    expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Spring");
  });

  it("erases them after a save", async () => {
    await openEditor();
    await enterText("Title", "Spring");

    await saveDraft();

    expect(getStoredEdits()).not.toContain("Spring");
  });

  it("keeps them after a failed save", async () => {
    await openEditor();
    await enterText("Title", "Spring");
    mockApi({ "PUT /elections/{id}": failWithNetworkError });

    await pressButton("Save draft");

    await screen.findByText(/couldn't reach the server/);
    expect(getStoredEdits()).toContain("Spring");
  });

  it.each([
    ["expired", true],
    ["locked", true],
    ["signedOut", false],
  ] as const)("when the session ends as %s, keeps them: %s", async (reason, isKept) => {
    await openEditor();
    await enterText("Title", "Spring");

    act(() => endSession(reason));

    await screen.findByRole("button", { name: "Send code" });
    expect(getStoredEdits().includes("Spring")).toBe(isKept);
  });
});

describe("questions and candidates", () => {
  it("starts an initiative's question with Yes and No", async () => {
    await openEditor({ type: "initiative", questions: [] });

    await pressButton("Add question");
    goBack();

    expect(await saveDraft()).toMatchObject({
      questions: [{ candidates: [{ name: "Yes" }, { name: "No" }] }],
    });
  });

  it("turns an empty question into a Yes or No question", async () => {
    await openEditor({ questions: [buildQuestion("ranked", [], { seats: 2 })] });
    await pressButton(/President/);

    fireEvent(screen.getByLabelText("Yes or No"), "valueChange", true);
    goBack();

    expect(await saveDraft()).toMatchObject({
      questions: [{ method: "single", seats: 1, candidates: [{ kind: "yes" }, { kind: "no" }] }],
    });
  });

  it("drops a question that was left blank", async () => {
    await openEditor({ questions: [] });

    await pressButton("Add question");
    goBack();

    expect(await saveDraft()).toMatchObject({ questions: [] });
  });

  it("drops a candidate that was left blank", async () => {
    await openEditor();
    await pressButton(/President/);

    await pressButton("Add candidate");
    goBack();
    goBack();

    expect(await saveDraft()).toMatchObject({
      questions: [{ candidates: [{ name: "Amara" }, { name: "Daniel" }] }],
    });
  });

  it("moves an edited question with its candidates", async () => {
    const treasurer = buildQuestion("ranked", ["Mei"], { prompt: "Treasurer" });
    await openEditor({ questions: [buildQuestion("single", ["Amara", "Daniel"]), treasurer] });
    await openCandidate("Daniel");
    await enterText("Name", "Danielle");
    goBack();
    goBack();

    await pressButton("Edit questions");
    await pressButton("Move Treasurer up");

    expect(await saveDraft()).toMatchObject({
      questions: [
        { prompt: "Treasurer", method: "ranked", candidates: [{ name: "Mei" }] },
        { prompt: "President", candidates: [{ name: "Amara" }, { name: "Danielle" }] },
      ],
    });
  });

  it("keeps an edited question removed", async () => {
    await openEditor();
    await openCandidate("Daniel");
    await enterText("Name", "Danielle");
    goBack();
    goBack();

    await pressButton("Edit questions");
    await pressButton("Remove President");
    await pressButton("Remove");

    expect(await saveDraft()).toMatchObject({ questions: [] });
  });

  it("offers no new question at the configured limit", async () => {
    mockApi({ "GET /config": { ...CONFIG, limits: { ...CONFIG.limits, questionCount: 1 } } });

    await openEditor();

    expect(screen.queryByRole("button", { name: "Add question" })).toBeNull();
  });
});

describe("photos", () => {
  function pickPendingPhoto() {
    const file = buildPickedFile(201, PHOTO);
    let respond = () => {};
    file.upload.mockReturnValue(
      new Promise((resolve) => {
        respond = () => resolve({ status: 201, body: JSON.stringify(PHOTO) });
      }),
    );
    services.filePicker.pickPhoto.mockResolvedValue(file);
    return { file, respond };
  }

  it("shows the progress of an upload", async () => {
    const { file } = pickPendingPhoto();
    await openEditor();
    await openCandidate("Amara");
    await pressButton("Add photo");
    await waitFor(() => expect(file.upload).toHaveBeenCalled());

    act(() => file.upload.mock.calls[0][0].onProgress(40));

    expect(await screen.findByText("Uploading… 40%")).toBeOnTheScreen();
  });

  it("gives the photo to a candidate who was moved during the upload", async () => {
    const { respond } = pickPendingPhoto();
    await openEditor();
    await openCandidate("Amara");
    await pressButton("Add photo");
    await screen.findByText("Uploading… 0%");
    goBack();
    await pressButton("Edit candidates");
    await pressButton("Move Amara down");
    goBack();

    respond();

    expect(await saveDraft()).toMatchObject({
      questions: [{ candidates: [{ photoId: null }, { name: "Amara", photoId: PHOTO.id }] }],
    });
  });

  it("refuses a photo over the limit without sending it", async () => {
    const file = buildPickedFile(201, PHOTO, CONFIG.limits.photoBytes + 1);
    services.filePicker.pickPhoto.mockResolvedValue(file);
    await openEditor();
    await openCandidate("Amara");

    await pressButton("Add photo");

    await screen.findAllByText("Choose a file of 5 MB or less.");
    expect(file.upload).not.toHaveBeenCalled();
  });

  it("sends the same photo again after a lost connection", async () => {
    const file = buildPickedFile(201, PHOTO);
    file.upload.mockRejectedValueOnce(new Error("Connection lost"));
    services.filePicker.pickPhoto.mockResolvedValue(file);
    await openEditor();
    await openCandidate("Amara");
    await pressButton("Add photo");

    await pressButton("Try again");

    expect(await screen.findByRole("button", { name: "Change photo" })).toBeOnTheScreen();
  });
});

describe("eligibility", () => {
  async function openEligibility(rosterFields: string[]) {
    const count = { studentCount: 12, hasRoster: rosterFields.length > 0, unknownMemberCount: 0 };
    mockApi({ "POST /manage/eligibility-count": { ...count, rosterFields } });
    await openEditor();
    await pressButton(/Who can vote/);
    await screen.findByText("12 students match");
  }

  it("says that values are as students entered them without a roster", async () => {
    await openEligibility([]);

    expect(screen.getByText(/entered their own year, department and hall/)).toBeOnTheScreen();
  });

  it("names only the fields that the roster does not supply", async () => {
    await openEligibility(["studentId", "classYear", "department"]);

    expect(screen.getByText(/entered their own hall\./)).toBeOnTheScreen();
  });
});
