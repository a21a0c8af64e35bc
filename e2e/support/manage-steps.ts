import { expect, type Page } from "@playwright/test";

import { type Account, createIdParams, getData } from "@/dev/support/api";

import type { Campus, ElectionOptions } from "./campus";
import type { Phone } from "./phone";
import { getButton } from "./steps";

export function getTextbox(page: Page, name: string) {
  return page.getByRole("textbox", { name, exact: true });
}

export function pressRow(page: Page, label: string) {
  return page.getByRole("button", { name: label }).first().click();
}

export function pressManageTab(page: Page) {
  return page.getByRole("tab", { name: "Manage" }).click();
}

/** The tab exists only once the user's role has loaded, so the app cannot start at its path. */
export async function openManageTab(phone: Phone, account: Account) {
  await phone.open({ account });
  await pressManageTab(phone.page);
}

/** Creates an officer and their election, and opens its page in Manage. The default is a draft. */
export async function openManagedElection(
  campus: Campus,
  phone: Phone,
  options: ElectionOptions = {},
) {
  const officer = await campus.createOfficer();
  const election = await campus.createElection({ status: "draft", officer, ...options });
  await phone.open({ account: officer, path: `/manage/elections/${election.id}` });
  const fetchElection = () =>
    getData(officer.api.GET("/elections/{id}", createIdParams(election.id)));
  return { officer, election, fetchElection };
}

export async function openEditor(campus: Campus, phone: Phone, options: ElectionOptions = {}) {
  const arranged = await openManagedElection(campus, phone, options);
  await pressRow(phone.page, "Edit draft");
  return arranged;
}

/** From the editor's first page and back to it. */
export async function addQuestion(page: Page, prompt: string, candidateNames: string[]) {
  await pressRow(page, "Add question");
  await getTextbox(page, "Prompt").fill(prompt);
  for (const [index, name] of candidateNames.entries()) {
    await pressRow(page, index === 0 ? "Add candidate" : "Add another");
    await expect(getTextbox(page, "Name")).toHaveValue("");
    await getTextbox(page, "Name").fill(name);
  }
  await getButton(page, "Done").click();
  await expect(getTextbox(page, "Prompt")).toBeVisible();
  await getButton(page, "Done").click();
}

export async function saveDraft(page: Page) {
  await getButton(page, "Save draft").click();
  await expect(page.getByRole("heading", { name: "Manage election" })).toBeVisible();
}

export async function confirmAction(page: Page, label: string, confirmLabel: string) {
  await getButton(page, label).click();
  await getButton(page, confirmLabel).click();
  await expect(getButton(page, confirmLabel)).toBeHidden();
}

export function expectStatus(page: Page, status: string) {
  return expect(page.getByRole("img", { name: new RegExp(`^${status}, step`) })).toBeVisible();
}

/** Presses the button that opens the picker, and picks `file`: a path, or a name with its text. */
export async function pickFile(
  page: Page,
  buttonLabel: string,
  file: string | { name: string; text: string; mimeType?: string },
) {
  const chooser = page.waitForEvent("filechooser");
  await getButton(page, buttonLabel).click();
  await (
    await chooser
  ).setFiles(
    typeof file === "string"
      ? file
      : { name: file.name, mimeType: file.mimeType ?? "text/csv", buffer: Buffer.from(file.text) },
  );
}
