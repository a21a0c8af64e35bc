import { HOUR_MS } from "@/lib/time";
import { endSession } from "@/store/session";
import { updateSettings } from "@/store/settings";
import { services, signInUser } from "@/test";
import {
  buildNotification,
  buildPlannedAlert,
  getDisplayedIds,
  trackTriggers,
} from "@/test/alert-builders";

import { displayAlertOnce, reconcileTriggers } from "./alert-delivery";

const { alertKey } = buildNotification();
let triggers: ReturnType<typeof trackTriggers>;

beforeEach(() => {
  jest.useFakeTimers();
  signInUser();
  triggers = trackTriggers();
});

describe("displayAlertOnce", () => {
  it("displays an alert once when two paths bring it at the same time", async () => {
    const notification = buildNotification();

    await Promise.all([displayAlertOnce(notification), displayAlertOnce(notification)]);

    expect(getDisplayedIds()).toEqual([alertKey]);
  });

  it("skips an alert whose trigger has fired", async () => {
    await reconcileTriggers([buildPlannedAlert()]);
    jest.advanceTimersByTime(HOUR_MS);
    triggers.clear();

    await displayAlertOnce(buildNotification());

    expect(getDisplayedIds()).toEqual([]);
  });

  it("replaces a trigger that is due but has not fired", async () => {
    await reconcileTriggers([buildPlannedAlert()]);
    jest.advanceTimersByTime(HOUR_MS);

    await displayAlertOnce(buildNotification());

    expect([getDisplayedIds(), triggers.size]).toEqual([[alertKey], 0]);
  });

  it("displays an alert whose trigger was cancelled before its time", async () => {
    await reconcileTriggers([buildPlannedAlert()]);
    await reconcileTriggers([]);
    jest.advanceTimersByTime(HOUR_MS);

    await displayAlertOnce(buildNotification());

    expect(getDisplayedIds()).toEqual([alertKey]);
  });

  it("skips a muted kind", async () => {
    updateSettings({ mutedKinds: ["deadline"] });

    await displayAlertOnce(buildNotification());

    expect(getDisplayedIds()).toEqual([]);
  });

  it("reports a failure and displays the alert on the next attempt", async () => {
    const error = new Error("Channel creation failed");
    services.notifications.display.mockRejectedValueOnce(error);

    await displayAlertOnce(buildNotification());
    await displayAlertOnce(buildNotification());

    expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);
    expect(services.notifications.display).toHaveBeenCalledTimes(2);
  });
});

describe("reconcileTriggers", () => {
  it("schedules a planned alert at its fireAt", async () => {
    const alert = buildPlannedAlert();

    await reconcileTriggers([alert]);

    expect(triggers.get(alertKey)).toMatchObject({
      electionId: alert.electionId,
      timestamp: Date.parse(alert.fireAt),
    });
  });

  it("cancels a trigger that has left the schedule", async () => {
    const otherAlert = buildPlannedAlert({ alertKey: "election-2:open" });
    await reconcileTriggers([buildPlannedAlert(), otherAlert]);

    await reconcileTriggers([otherAlert]);

    expect([...triggers.keys()]).toEqual(["election-2:open"]);
  });

  it("leaves an unchanged trigger alone", async () => {
    await reconcileTriggers([buildPlannedAlert()]);

    await reconcileTriggers([buildPlannedAlert()]);

    expect(services.notifications.schedule).toHaveBeenCalledTimes(1);
  });

  it("moves a trigger whose fireAt changed", async () => {
    const timestamp = Date.now() + 5 * HOUR_MS;
    await reconcileTriggers([buildPlannedAlert()]);

    await reconcileTriggers([buildPlannedAlert({ fireAt: new Date(timestamp).toISOString() })]);

    expect(triggers.get(alertKey)?.timestamp).toBe(timestamp);
  });

  it("schedules again a trigger that the system dropped", async () => {
    await reconcileTriggers([buildPlannedAlert()]);
    triggers.clear();

    await reconcileTriggers([buildPlannedAlert()]);

    expect(triggers.has(alertKey)).toBe(true);
  });

  it.each([
    ["the alert was already displayed", () => displayAlertOnce(buildNotification())],
    ["fireAt has passed", () => jest.advanceTimersByTime(HOUR_MS)],
    ["the kind is muted", () => updateSettings({ mutedKinds: ["deadline"] })],
    ["the session has ended", () => endSession("signedOut")],
    [
      "permission is denied",
      () => services.notifications.getPermission.mockResolvedValueOnce("denied"),
    ],
  ])("schedules nothing when %s", async (_condition, arrange) => {
    const alert = buildPlannedAlert();
    await arrange();

    await reconcileTriggers([alert]);

    expect(services.notifications.schedule).not.toHaveBeenCalled();
  });
});
