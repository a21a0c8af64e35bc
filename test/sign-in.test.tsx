import { act, fireEventAsync, screen } from "@testing-library/react-native";

import { buildUser, CODE_SENT, getRequests, mockApi, renderApp, respondWithError } from "@/test";
import { buildElection } from "@/test/election-builders";

function mockAccount(user = buildUser()) {
  mockApi({ "POST /auth/verify": { token: "token", user }, "GET /me": user });
}

async function requestCode(path = "/") {
  renderApp(path, { user: null });
  await fireEventAsync.changeText(
    await screen.findByLabelText("University e-mail"),
    " jlee@example.edu ",
  );
  await fireEventAsync.press(screen.getByRole("button", { name: "Send code" }));
}

async function enterCode(text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText("6-digit code"), text);
}

beforeEach(() => {
  mockApi({ "POST /auth/code": CODE_SENT });
  mockAccount();
});

it("signs in with a pasted code that holds spaces", async () => {
  await requestCode();

  await enterCode(" 123 456 ");

  await screen.findByRole("heading", { name: "Elections" });
  expect(getRequests("POST /auth/verify").map(({ body }) => body)).toEqual([
    { email: "jlee@example.edu", code: "123456" },
  ]);
});

it.each(["wrong_code", "code_expired"])("shows the error %s and clears the field", async (code) => {
  mockApi({ "POST /auth/verify": respondWithError(422, { code, message: "That code won't do." }) });
  await requestCode();

  await enterCode("000000");

  expect(await screen.findByText("That code won't do.")).toBeOnTheScreen();
  expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("");
});

it("names the other address when the student already has an account on another domain", async () => {
  const message = "There's already an account for jlee@student.example.edu.";
  mockApi({
    "POST /auth/verify": respondWithError(409, { code: "other_address_registered", message }),
  });
  await requestCode();

  await enterCode("123456");

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it("disables resending during the cooldown", async () => {
  await requestCode();

  expect(await screen.findByRole("button", { name: /^Send a new code in/ })).toBeDisabled();
});

it("resends a code after the cooldown", async () => {
  await requestCode();
  await screen.findByLabelText("6-digit code");
  await act(() => jest.advanceTimersByTimeAsync(31_000));

  await fireEventAsync.press(screen.getByRole("button", { name: "Send a new code" }));

  await screen.findByText(/^We sent a new code/);
  expect(getRequests("POST /auth/code")).toHaveLength(2);
});

it("returns to the code already sent when the same address is submitted during the cooldown", async () => {
  await requestCode();
  await fireEventAsync.press(await screen.findByRole("button", { name: "Back" }));
  mockApi({ "POST /auth/code": respondWithError(429, { code: "rate_limited", message: "Wait." }) });

  await fireEventAsync.press(screen.getByRole("button", { name: "Send code" }));

  expect(await screen.findByLabelText("6-digit code")).toBeOnTheScreen();
});

it("opens the linked election after signing in", async () => {
  mockApi({ "GET /elections/{id}": buildElection() });
  await requestCode("/elections/election-1");

  await enterCode("123456");

  expect(await screen.findByRole("button", { name: "Vote" })).toBeOnTheScreen();
});

it("leads to Profile setup on the first sign-in", async () => {
  mockAccount(buildUser({ isProfileComplete: false }));
  await requestCode();

  await enterCode("123456");

  expect(await screen.findByText("Set up your profile")).toBeOnTheScreen();
});
