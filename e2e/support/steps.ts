import { expect, type Page } from "@playwright/test";

import type { Campus } from "./campus";

export function getButton(page: Page, name: string) {
  return page.getByRole("button", { name, exact: true });
}

export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

export async function requestSignInCode(page: Page, email: string) {
  await page.getByLabel("University e-mail").fill(email);
  await getButton(page, "Send code").click();
}

export async function signInByCode(page: Page, campus: Campus, email: string) {
  await requestSignInCode(page, email);
  await page.getByLabel("6-digit code").fill(await campus.inbox.takeCode(email));
}

/** From Election detail to Review, on a ballot with one single-choice question. */
export async function fillSingleChoiceBallot(page: Page, candidateName = "Amara Okafor") {
  await getButton(page, "Vote").click();
  await page.getByRole("radio", { name: candidateName }).click();
  await getButton(page, "Review").click();
}

/** Starts on Profile. */
export async function turnOnLock(page: Page) {
  const lockSwitch = page.getByRole("switch", { name: "Biometric lock" });
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();
}
