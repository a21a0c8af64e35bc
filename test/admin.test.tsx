import { fireEvent, screen } from "@testing-library/react-native";

import { mockApi, renderApp, respondWithError, services } from "@/test";

import { ADMIN, buildPickedFile, OFFICER, pressButton } from "./manage";

const PREVIEW = {
  studentCount: 150,
  additionCount: 150,
  changeCount: 0,
  removalCount: 0,
  additions: [{ email: "ada@example.edu", studentId: "A10001" }],
  changes: [],
  removals: [],
  fields: ["studentId"],
  isSaved: false,
};

async function pickRoster(status: number, body: object) {
  const file = buildPickedFile(status, body);
  services.filePicker.pickDocument.mockResolvedValue(file);
  mockApi({ "GET /admin/roster": { studentCount: 0, importedAt: null, fields: [] } });
  renderApp("/admin/roster", { user: ADMIN });
  await pressButton("Choose a file");
  return file;
}

it("sends an officer who opens Admin to Elections", async () => {
  const app = renderApp("/admin", { user: OFFICER });

  await screen.findByRole("heading", { name: "Elections" });

  expect(app.getPathname()).toBe("/");
});

it("shows why the last administrator cannot be demoted", async () => {
  const body = { code: "last_admin", message: "Make someone else an administrator first." };
  mockApi({
    "GET /admin/users": { items: [ADMIN] },
    "PUT /admin/users/{id}/role": respondWithError(409, body),
  });
  renderApp("/admin/roles", { user: ADMIN });
  await pressButton(/Jordan Lee/);
  fireEvent.press(screen.getByRole("radio", { name: "Student" }));

  await pressButton("Change role");

  expect(await screen.findByText(body.message)).toBeOnTheScreen();
});

it("sends a roster as a dry run first, and saves it only once confirmed", async () => {
  const file = await pickRoster(200, PREVIEW);

  await pressButton("Import roster");
  await pressButton("Import now");

  await screen.findByText("Roster imported");
  const searches = file.upload.mock.calls.map(([{ url }]) => new URL(url).search);
  expect(searches).toEqual(["?dryRun=true", "?dryRun=false"]);
});

it("says when a preview lists only the first rows", async () => {
  await pickRoster(200, PREVIEW);

  expect(await screen.findByText("The first 1 of 150 are listed.")).toBeOnTheScreen();
});

it("lists a refused roster's faults by row number", async () => {
  const problems = [{ message: "The same student ID.", rowNumbers: [2, 1204] }];

  await pickRoster(422, { code: "invalid_roster", message: "Fix the file.", problems });

  expect(await screen.findByText("Rows 2 and 1204")).toBeOnTheScreen();
});

it("returns to Sign in when an upload finds the session expired", async () => {
  await pickRoster(401, { code: "unauthorized", message: "Sign in again." });

  expect(await screen.findByRole("button", { name: "Send code" })).toBeOnTheScreen();
});
