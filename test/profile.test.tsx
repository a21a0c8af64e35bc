import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Switch } from "react-native";

import { saveDraft } from "@/store/ballot-drafts";
import { getSessionToken } from "@/store/session";
import { updateSettings, useSettingsStore } from "@/store/settings";
import { buildUser, getRequests, mockApi, renderApp, respondWithError, services } from "@/test";
import { buildDraft, buildElection } from "@/test/election-builders";

async function pressButton(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole("button", { name })).at(-1));
}

// The host views of iOS and Android name their props differently, so this finds the component.
function getLockSwitch() {
  return screen.UNSAFE_getByType(Switch);
}

async function toggleLock(value: boolean) {
  await waitFor(() => expect(getLockSwitch().props.disabled).toBe(false));
  await act(async () => fireEvent(getLockSwitch(), "valueChange", value));
}

it("passes the chosen theme to the system at once", async () => {
  renderApp("/profile");
  await pressButton(/Dark mode/);

  fireEvent.press(screen.getByRole("radio", { name: "Dark" }));

  expect(services.setColorScheme).toHaveBeenLastCalledWith("dark");
});

describe("the biometric lock switch", () => {
  it("turns the lock on after one successful prompt", async () => {
    renderApp("/profile");

    await toggleLock(true);

    await waitFor(() => expect(useSettingsStore.getState().biometricLock).toBe(true));
    expect(services.biometrics.authenticate).toHaveBeenCalledTimes(1);
  });

  it("leaves the lock off when the prompt fails", async () => {
    services.biometrics.authenticate.mockResolvedValue("failed");
    renderApp("/profile");

    await toggleLock(true);

    await screen.findByText(/the lock is still off/);
    expect(useSettingsStore.getState().biometricLock).toBe(false);
  });

  it("is disabled, with the reason, on a phone without biometrics", async () => {
    services.biometrics.getEnrolledKind.mockResolvedValue(null);

    renderApp("/profile");

    await screen.findByText(/Set up face or fingerprint unlock/);
    expect(getLockSwitch().props.disabled).toBe(true);
  });

  it("can be turned off after the enrollment was removed", async () => {
    services.biometrics.getEnrolledKind.mockResolvedValue(null);
    updateSettings({ biometricLock: true });
    renderApp("/profile");

    await toggleLock(false);

    expect(useSettingsStore.getState().biometricLock).toBe(false);
  });
});

describe("Edit profile", () => {
  it("shows the saved name on Profile", async () => {
    mockApi({ "PUT /me": buildUser({ displayName: "Jo Lee" }) });
    renderApp("/profile");
    await pressButton(/Edit profile/);
    fireEvent.changeText(await screen.findByLabelText("Display name"), "Jo Lee");

    await pressButton("Save");

    await screen.findByRole("heading", { name: "Jo Lee" });
  });

  it("says that an edit changes no eligibility in an open election", async () => {
    renderApp("/account/edit");

    expect(await screen.findByText(/doesn't change your eligibility/)).toBeOnTheScreen();
  });

  it("asks before discarding an edit", async () => {
    renderApp("/profile");
    await pressButton(/Edit profile/);
    fireEvent.changeText(await screen.findByLabelText("Display name"), "Jo Lee");

    await pressButton("Back");

    await screen.findByText("Discard your changes?");
  });
});

describe("passkeys", () => {
  const challenge = { challengeId: "challenge-1", options: { challenge: "abc" } };

  beforeEach(() =>
    mockApi({
      "GET /me/passkeys": { items: [] },
      "POST /me/passkeys/challenge": challenge,
      "POST /auth/passkey/challenge": challenge,
    }),
  );

  it("registers nothing when the prompt is cancelled", async () => {
    services.passkeys.createCredential.mockResolvedValue(null);
    renderApp("/account/passkeys");

    await pressButton("Add a passkey");

    await waitFor(() => expect(getRequests("GET /me/passkeys")).toHaveLength(2));
    expect(getRequests("POST /me/passkeys")).toEqual([]);
  });

  it("points to the e-mailed code when the phone has no usable passkey", async () => {
    services.passkeys.getCredential.mockRejectedValue(new Error("NoCredentials"));
    renderApp("/", { user: null });

    await pressButton("Sign in with a passkey");

    await screen.findByText(/Sign in with an e-mailed code/);
  });

  it("offers no passkey sign-in on a phone without support", async () => {
    services.passkeys.isSupported.mockReturnValue(false);

    renderApp("/", { user: null });

    await screen.findByRole("button", { name: "Send code" });
    expect(screen.queryByRole("button", { name: "Sign in with a passkey" })).toBeNull();
  });
});

it("keeps the session and shows the reason when deleting the account is refused", async () => {
  const message = "Make someone else an administrator first.";
  mockApi({ "DELETE /me": respondWithError(409, { code: "last_admin", message }) });
  renderApp("/profile");
  await pressButton(/Delete account/);

  await pressButton("Delete my account");

  await screen.findByText(message);
  expect(getSessionToken()).toBeDefined();
});

it("erases the ballot draft when the account is deleted", async () => {
  const election = buildElection();
  mockApi({ "DELETE /me": null, "GET /elections/{id}": election });
  renderApp("/profile");
  await pressButton(/Delete account/);
  act(() => saveDraft(buildDraft(election)));

  await pressButton("Delete my account");

  await screen.findByRole("button", { name: "Send code" });
  expect(services.encryptedStorage.getItem("ballot-drafts")).not.toContain("id-Amara");
});
