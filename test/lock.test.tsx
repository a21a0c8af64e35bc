import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { BiometricResult } from "@/services";
import { saveDraft, useBallotDraftStore } from "@/store/ballot-drafts";
import { RELOCK_DELAY_MS, useLockStore } from "@/store/lock";
import { getSessionToken } from "@/store/session";
import { updateSettings } from "@/store/settings";
import { buildUser, getRequests, renderApp, services, signInUser } from "@/test";
import { setAppState } from "@/test/app-state";

function launchLockedApp(url = "/") {
  signInUser();
  updateSettings({ biometricLock: true });
  useLockStore.setState({ isVerified: false });
  return renderApp(url, { user: null });
}

async function launchUnlockedApp(url = "/") {
  const app = launchLockedApp(url);
  await screen.findByLabelText("Dashboard");
  services.biometrics.authenticate.mockClear();
  return app;
}

/** Keeps the next prompt open. Returns the function that answers it. */
function deferPrompt() {
  let resolvePrompt: (result: BiometricResult) => void;
  services.biometrics.authenticate.mockReturnValueOnce(
    new Promise((resolve) => (resolvePrompt = resolve)),
  );
  return (result: BiometricResult) => act(async () => resolvePrompt(result));
}

async function returnFromBackground(durationMs: number) {
  await setAppState("background");
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState("active");
}

function queryElectionsHeading() {
  return screen.queryByRole("heading", { name: "Elections" });
}

describe("at launch", () => {
  it("mounts no screen until the prompt succeeds", async () => {
    const answerPrompt = deferPrompt();
    launchLockedApp();
    await screen.findByText("Hustings is locked");
    expect(screen.queryByText("Elections", { includeHiddenElements: true })).toBeNull();

    await answerPrompt("success");

    await screen.findByRole("heading", { name: "Elections" });
  });

  it.each(["cancelled", "failed", "unavailable"])(
    "revokes the session and opens Sign in when the result is %s",
    async (result) => {
      services.biometrics.authenticate.mockResolvedValue(result);

      launchLockedApp();

      await screen.findByRole("button", { name: "Send code" });
      expect(getSessionToken()).toBeUndefined();
      expect(getRequests("POST /auth/sign-out")).toHaveLength(1);
    },
  );

  it("keeps the ballot draft when the prompt is cancelled", async () => {
    const draft = { userId: buildUser().id, electionId: "election-1", answers: {} };
    saveDraft({ ...draft, endsAt: "2099-01-01T00:00:00Z", hasUnansweredSubmission: false });
    services.biometrics.authenticate.mockResolvedValue("cancelled");

    launchLockedApp();

    await screen.findByRole("button", { name: "Send code" });
    expect(useBallotDraftStore.getState().drafts).toMatchObject([draft]);
  });

  it("reads no session while the system runs the app in the background", async () => {
    const getItem = jest.spyOn(services.secureStorage, "getItem");
    await setAppState("background");
    launchLockedApp();
    await act(() => jest.runOnlyPendingTimersAsync());
    expect(getItem).not.toHaveBeenCalled();

    await setAppState("active");

    await screen.findByRole("heading", { name: "Elections" });
  });

  it("prompts again when leaving the app interrupted the prompt", async () => {
    const answerPrompt = deferPrompt();
    launchLockedApp();
    await screen.findByText("Hustings is locked");
    await setAppState("background");
    await answerPrompt("cancelled");

    await setAppState("active");

    await screen.findByRole("heading", { name: "Elections" });
  });
});

describe("after the launch", () => {
  it("does not prompt after a brief absence", async () => {
    await launchUnlockedApp();

    await returnFromBackground(RELOCK_DELAY_MS - 1000);

    expect(services.biometrics.authenticate).not.toHaveBeenCalled();
    expect(queryElectionsHeading()).not.toBeNull();
  });

  it.each([
    ["RELOCK_DELAY_MS has passed", RELOCK_DELAY_MS],
    ["the clock was set back", -1000],
  ])("locks when %s", async (_condition, durationMs) => {
    await launchUnlockedApp();
    deferPrompt();

    await returnFromBackground(durationMs);

    expect(screen.getByText("Hustings is locked")).toBeOnTheScreen();
    expect(queryElectionsHeading()).toBeNull();
  });

  it("hides the content in the app switcher", async () => {
    await launchUnlockedApp();

    await setAppState("inactive");

    expect(queryElectionsHeading()).toBeNull();
  });

  it("blocks screen capture until the lock is turned off", async () => {
    await launchUnlockedApp();

    act(() => updateSettings({ biometricLock: false }));

    expect(services.setScreenCaptureBlocked.mock.calls).toEqual([[true], [false]]);
  });

  it("dismisses an open sheet while locked and presents it again afterwards", async () => {
    await launchUnlockedApp("/profile");
    fireEvent.press(await screen.findByRole("button", { name: /Dark mode/ }));
    const answerPrompt = deferPrompt();
    await returnFromBackground(RELOCK_DELAY_MS);
    expect(screen.queryByLabelText("Dark", { includeHiddenElements: true })).toBeNull();

    await answerPrompt("success");

    expect(screen.getByRole("radio", { name: "Dark" })).toBeOnTheScreen();
  });

  it("opens the election of an alert tapped while locked only after unlocking", async () => {
    const app = await launchUnlockedApp();
    const answerPrompt = deferPrompt();
    await returnFromBackground(RELOCK_DELAY_MS);
    act(() => services.tapNotification({ notificationId: "key", electionId: "election-1" }));
    expect(app.getPathname()).toBe("/");

    await answerPrompt("success");

    await waitFor(() => expect(app.getPathname()).toBe("/elections/election-1"));
  });
});

it("never prompts while the lock is off", async () => {
  renderApp("/");
  await screen.findByRole("heading", { name: "Elections" });

  await returnFromBackground(RELOCK_DELAY_MS);

  expect(services.biometrics.authenticate).not.toHaveBeenCalled();
});
