import type { Page } from "@playwright/test";

import { expect, test } from "./support";
import { getButton, signInByCode, turnOnLock } from "./support/steps";

function getElectionsHeading(page: Page) {
  return page.getByRole("heading", { name: "Elections", exact: true });
}

async function signOut(page: Page) {
  await page.getByRole("tab", { name: "Profile" }).click();
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(getButton(page, "Send code")).toBeVisible();
}

async function addPasskey(page: Page) {
  await page.getByRole("button", { name: "Passkeys" }).click();
  await getButton(page, "Add a passkey").click();
  await expect(page.getByText("Not used yet")).toBeVisible();
}

function readStoredValues(page: Page) {
  return page.evaluate(() => Object.values(localStorage).join());
}

test("acceptance check 11: cancelling the biometric lock leads to Sign in", async ({
  campus,
  phone,
  page,
}) => {
  const account = await campus.createStudent();
  await phone.open({ account, path: "/profile" });
  await turnOnLock(page);
  await phone.updateState({ biometricResult: "cancelled" });

  await page.reload();

  await expect(getButton(page, "Send code")).toBeVisible();
  await expect.poll(async () => (await account.api.GET("/me")).response.status).toBe(401);
});

test("the lock opens while the server is unreachable", async ({ campus, phone, page }) => {
  await phone.open({ account: await campus.createStudent(), path: "/profile" });
  await turnOnLock(page);
  await expect.poll(() => readStoredValues(page)).toContain("Jordan Lee");
  await campus.stopServers();

  await page.reload();

  await expect(page.getByRole("heading", { name: "Jordan Lee" })).toBeVisible();
  await expect(page.getByText("Offline", { exact: true })).toBeVisible();
});

test("a cold start with a slow server shows the cached list, then the Offline banner", async ({
  campus,
  phone,
  page,
  run,
}) => {
  const account = await campus.createStudent();
  const { title } = await campus.createElection();
  await phone.open({ account });
  await expect.poll(() => readStoredValues(page)).toContain("awaitingVote");
  // A request that is never answered stays pending.
  await page.route(`http://localhost:${run.bundledApiPort}/**`, () => {});

  await page.reload();

  await expect(page.getByText(title)).toBeVisible();
  await expect(page.getByText("Offline", { exact: true })).toBeVisible();
});

test("a passkey that was added signs in without typing", async ({ campus, phone, page }) => {
  await phone.addAuthenticator();
  await phone.open({ account: await campus.createStudent(), path: "/profile" });
  await addPasskey(page);
  await getButton(page, "Back").click();
  await signOut(page);

  await getButton(page, "Sign in with a passkey").click();

  await expect(getElectionsHeading(page)).toBeVisible();
});

test("a removed passkey no longer signs in", async ({ campus, phone, page }) => {
  await phone.addAuthenticator();
  await phone.open({ account: await campus.createStudent(), path: "/profile" });
  await addPasskey(page);
  await page.getByRole("button", { name: /^Remove / }).click();
  await getButton(page, "Remove passkey").click();
  await expect(page.getByText("No passkeys yet")).toBeVisible();
  await getButton(page, "Back").click();
  await signOut(page);

  await getButton(page, "Sign in with a passkey").click();

  await expect(page.getByRole("alert").filter({ hasText: /passkey/ })).toBeVisible();
});

test("the Dark theme applies at once and survives a restart", async ({ campus, phone, page }) => {
  const rowLabel = page.getByText("Edit profile");
  await phone.open({ account: await campus.createStudent(), path: "/profile" });
  await page.getByRole("button", { name: "Dark mode" }).click();

  await page.getByRole("radio", { name: "Dark" }).click();

  await expect(rowLabel).toHaveCSS("color", "rgb(250, 250, 250)");
  await page.reload();
  await expect(rowLabel).toHaveCSS("color", "rgb(250, 250, 250)");
});

test("signing out leaves none of the account's data on the phone", async ({
  campus,
  phone,
  page,
}) => {
  const account = await campus.createStudent();
  const { title } = await campus.createElection();
  await phone.open({ account, standIns: { notificationPermission: "granted" } });
  await expect.poll(() => readStoredValues(page)).toContain("awaitingVote");

  await signOut(page);

  for (const value of [title, account.user.email, account.token]) {
    await expect.poll(() => readStoredValues(page)).not.toContain(value);
  }
});

test("a voter who deletes their account and registers again has already voted", async ({
  campus,
  phone,
  page,
}) => {
  const account = await campus.createStudent();
  const election = await campus.createElection();
  await campus.castBallot(account, election, [["Amara Okafor"]]);
  await phone.open({ account, path: "/profile" });
  await page.getByRole("button", { name: "Delete account" }).click();
  await getButton(page, "Delete my account").click();

  await signInByCode(page, campus, account.user.email);
  await page.getByLabel("Display name").fill("Someone New");
  await page.getByLabel("Student ID").fill("S999999");
  await getButton(page, "Save and continue").click();
  await page.getByText(election.title).click();

  await expect(page.getByText("Already voted").first()).toBeVisible();
  await expect(getButton(page, "Vote")).toBeDisabled();
});
