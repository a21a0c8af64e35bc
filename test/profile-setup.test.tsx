import { fireEvent, screen } from "@testing-library/react-native";

import { buildUser, getRequests, mockApi, renderApp, respondWithError } from "@/test";

async function openSetup(overrides = {}) {
  const user = buildUser({
    isProfileComplete: false,
    classYear: null,
    department: null,
    residenceHall: null,
    ...overrides,
  });
  renderApp("/", { user });
  await screen.findByRole("button", { name: /^Class year/ });
}

function pressSave() {
  fireEvent.press(screen.getByRole("button", { name: "Save and continue" }));
}

beforeEach(() => {
  const items = [
    { id: "1", kind: "classYear", value: "2028", isArchived: false },
    { id: "2", kind: "classYear", value: "2020", isArchived: true },
  ];
  mockApi({ "GET /profile-options": { items }, "PUT /me": buildUser() });
});

it("saves the chosen class year as a number and the unset lists as null", async () => {
  await openSetup();
  fireEvent.press(screen.getByRole("button", { name: /^Class year/ }));
  fireEvent.press(await screen.findByRole("radio", { name: "2028" }));

  pressSave();

  await screen.findByRole("heading", { name: "Elections" });
  expect(getRequests("PUT /me")[0].body).toEqual({
    displayName: "Jordan Lee",
    studentId: "S100001",
    classYear: 2028,
    department: null,
    residenceHall: null,
  });
});

it("offers no archived option", async () => {
  await openSetup();

  fireEvent.press(screen.getByRole("button", { name: /^Class year/ }));

  await screen.findByRole("radio", { name: "2028" });
  expect(screen.queryByText("2020")).toBeNull();
});

it.each(["S123", "S1234567890123", "S-12345"])("refuses the student ID %s", async (studentId) => {
  await openSetup({ studentId });

  pressSave();

  expect(await screen.findByText("Use 5 to 12 letters or digits.")).toBeOnTheScreen();
});

it("shows the server's error beside its field", async () => {
  const fields = { studentId: "That ID is taken." };
  mockApi({
    "PUT /me": respondWithError(409, { code: "student_id_taken", message: "No.", fields }),
  });
  await openSetup();

  pressSave();

  expect(await screen.findByText("That ID is taken.")).toBeOnTheScreen();
});

it("locks the fields that the roster supplies", async () => {
  await openSetup({ rosterFields: ["studentId", "classYear"], classYear: 2028 });

  expect(screen.getByLabelText("Student ID")).toHaveProp("readOnly", true);
  expect(screen.getByRole("button", { name: "Class year, 2028" })).toBeDisabled();
});
