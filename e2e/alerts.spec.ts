import type { Page } from "@playwright/test";

import { type Campus, expect, getData, type Phone, test } from "./support";
import {
  getDisplayedTitles,
  getScheduledTitles,
  moveToLastHour,
  openWithAlerts,
} from "./support/alerts";
import { fillSingleChoiceBallot, getButton, signInByCode, turnOnLock } from "./support/steps";

const REMINDER_TITLES = ["24 hours left to vote", "1 hour left to vote"];

async function createVoterAndElection(campus: Campus) {
  const account = await campus.createStudent();
  const election = await campus.createElection();
  const tap = { notificationId: `${election.id}:open`, electionId: election.id };
  return { account, election, tap };
}

async function expectElectionDetail(page: Page, election: { id: string }) {
  await expect(getButton(page, "Vote")).toBeEnabled();
  await expect(page).toHaveURL(`/elections/${election.id}`);
}

async function openWithReminders(campus: Campus, phone: Phone) {
  const arranged = await createVoterAndElection(campus);
  const path = `/elections/${arranged.election.id}`;
  await openWithAlerts(phone, { account: arranged.account, path });
  await expect.poll(() => getScheduledTitles(phone)).toEqual(REMINDER_TITLES);
  return arranged;
}

test("acceptance check 12: a non-voter is alerted 1 hour before the close, and a tap opens the election", async ({
  campus,
  phone,
  page,
}) => {
  const { account, election } = await createVoterAndElection(campus);
  await openWithAlerts(phone, { account });

  await moveToLastHour(campus, election);
  await expect.poll(() => getDisplayedTitles(phone)).toContain("1 hour left to vote");
  const { id, electionId } = (await phone.getState()).displayedNotifications.at(-1)!;
  await phone.tapNotification({ notificationId: id, electionId });

  await expectElectionDetail(page, election);
});

test.describe("a tapped alert opens its election", () => {
  test("on a cold start, above Elections", async ({ campus, phone, page }) => {
    const { account, election, tap } = await createVoterAndElection(campus);

    await phone.open({ account, standIns: { launchTap: tap } });

    await expectElectionDetail(page, election);
    await getButton(page, "Back").click();
    await expect(page.getByRole("heading", { name: "Elections" })).toBeVisible();
  });

  test("from the background, and marks it as read", async ({ campus, phone, page }) => {
    const { account, election, tap } = await createVoterAndElection(campus);
    await openWithAlerts(phone, { account, path: "/profile" });
    await phone.setAppState("background");

    await phone.tapNotification(tap);
    await phone.setAppState("active");

    await expectElectionDetail(page, election);
    await expect
      .poll(async () => (await getData(account.api.GET("/notifications"))).unreadCount)
      .toBe(0);
  });

  test("after the lock opens", async ({ campus, phone, page }) => {
    const { account, election, tap } = await createVoterAndElection(campus);
    await phone.open({ account, path: "/profile" });
    await turnOnLock(page);
    await phone.updateState({ launchTap: tap });

    await page.goto("/");

    await expectElectionDetail(page, election);
    expect((await phone.getState()).biometricPrompts).toContain("Unlock Hustings");
  });

  test("after a cancelled lock and signing in again", async ({ campus, phone, page }) => {
    const { account, election, tap } = await createVoterAndElection(campus);
    await phone.open({ account, path: "/profile" });
    await turnOnLock(page);
    await phone.updateState({ launchTap: tap, biometricResult: "cancelled" });
    await page.goto("/");

    await signInByCode(page, campus, account.user.email);

    await expectElectionDetail(page, election);
  });

  test("after signing in", async ({ campus, phone, page }) => {
    const { account, election, tap } = await createVoterAndElection(campus);
    await phone.open({ standIns: { launchTap: tap } });

    await signInByCode(page, campus, account.user.email);

    await expectElectionDetail(page, election);
  });
});

test.describe("scheduled reminders are cancelled", () => {
  test("by voting", async ({ campus, phone, page }) => {
    await openWithReminders(campus, phone);

    await fillSingleChoiceBallot(page);
    await getButton(page, "Submit ballot").click();

    await expect.poll(() => getScheduledTitles(phone)).toEqual([]);
  });

  test("by an early close", async ({ campus, phone }) => {
    const { election } = await openWithReminders(campus, phone);

    await campus.runElectionAction(election, "close");

    await expect.poll(() => getScheduledTitles(phone)).toEqual([]);
  });

  test("by muting deadlines", async ({ campus, phone, page }) => {
    await openWithReminders(campus, phone);
    await page.goto("/account/notifications");

    await page.getByRole("switch", { name: "Voting deadlines" }).click();

    await expect.poll(() => getScheduledTitles(phone)).toEqual([]);
  });
});

test("a muted kind is not sent", async ({ campus, phone, page }) => {
  const { account, election } = await createVoterAndElection(campus);
  await openWithAlerts(phone, { account, path: "/account/notifications" });
  await page.getByRole("switch", { name: "Election updates" }).click();
  await expect
    .poll(async () => (await getData(account.api.GET("/me"))).mutedKinds)
    .toEqual(["update"]);

  await campus.postUpdate(election);
  await campus.runElectionAction(election, "close");

  await expect.poll(() => getDisplayedTitles(phone)).toContain("Results are in");
  expect(await getDisplayedTitles(phone)).not.toContain("Election update");
});

test("the background task shows an update once", async ({ campus, phone, page }) => {
  const { account, election } = await createVoterAndElection(campus);
  await openWithAlerts(phone, { account, path: "/notifications" });
  await expect(page.getByText("Voting is open")).toBeVisible();
  await phone.setAppState("background");
  await campus.postUpdate(election);

  await phone.runBackgroundTask();
  await phone.runBackgroundTask();

  expect(await getDisplayedTitles(phone)).toEqual(["Election update"]);
});

test("with permission refused, an alert still reaches the Notifications tab", async ({
  campus,
  phone,
  page,
}) => {
  const account = await campus.createStudent();
  const standIns = { notificationPermission: "denied" } as const;
  await openWithAlerts(phone, { account, path: "/notifications", standIns });

  await campus.createElection();

  await expect(page.getByText("Voting is open")).toBeVisible();
  await expect(page.getByText("Alerts are off on this phone")).toBeVisible();
});

test("Mark all as read clears the tab badge", async ({ campus, phone, page }) => {
  const { account, election } = await createVoterAndElection(campus);
  await campus.postUpdate(election);
  await phone.open({ account, path: "/notifications" });
  await expect(page.getByRole("tab", { name: "Notifications, 2 unread" })).toBeVisible();

  await getButton(page, "Mark all as read").click();

  await expect(page.getByRole("tab", { name: "Notifications", exact: true })).toBeVisible();
});
