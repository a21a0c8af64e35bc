import type { Page } from "@playwright/test";

import { expect, getData, test } from "./support";
import {
  confirmAction,
  getTextbox,
  openManageTab,
  pickFile,
  pressRow,
} from "./support/manage-steps";
import { getButton, requestSignInCode, signInByCode } from "./support/steps";

const ROSTER = `Email,Student ID,Name,Class year
ada@example.edu,A10001,Ada Obi,2028
ben@example.edu,A10002,Ben Cho,2029
`;

async function changeRole(page: Page, displayName: string, role: string) {
  await pressRow(page, displayName);
  await page.getByRole("radio", { name: role }).click();
  await getButton(page, "Change role").click();
  await expect(getButton(page, "Change role")).toBeHidden();
}

async function importRoster(page: Page, text: string) {
  await pickFile(page, "Choose a file", { name: "roster.csv", text });
  await confirmAction(page, "Import roster", "Import now");
}

test("the Manage tab appears and disappears without signing in again", async ({
  campus,
  phone,
  page,
  createPhone,
}) => {
  const student = await campus.createStudent({ email: "leo@example.edu", displayName: "Leo Mar" });
  const studentPhone = await createPhone();
  await studentPhone.page.clock.install();
  await studentPhone.open({ account: student });
  const manageTab = studentPhone.page.getByRole("tab", { name: "Manage" });
  await expect(studentPhone.page.getByText("No elections yet.")).toBeVisible();
  await expect(manageTab).toBeHidden();
  await openManageTab(phone, await campus.createAdmin());
  await pressRow(page, "Admin");
  await pressRow(page, "Roles");
  await getTextbox(page, "Search by e-mail").fill("leo@");

  // The app asks for its user once a minute.
  await changeRole(page, "Leo Mar", "Officer");
  await studentPhone.page.clock.fastForward("01:01");
  await manageTab.click();
  await pressRow(studentPhone.page, "Campus lists");

  await changeRole(page, "Leo Mar", "Student");
  await studentPhone.page.clock.fastForward("01:01");
  await expect(studentPhone.page.getByRole("heading", { name: "Elections" }).first()).toBeVisible();
  await expect(manageTab).toBeHidden();
});

test("an address on an added domain can sign in", async ({ campus, phone, page }) => {
  await phone.open({ account: await campus.createAdmin(), path: "/admin/domains" });

  await getTextbox(page, "New domain").fill("Law.Example.edu");
  await getButton(page, "Add").click();
  await expect(page.getByText("law.example.edu", { exact: true })).toBeVisible();

  await phone.open();
  await signInByCode(page, campus, "ada@law.example.edu");
  await expect(page.getByRole("heading", { name: "Set up your profile" })).toBeVisible();
});

test("going back asks before it discards a typed domain", async ({ campus, phone, page }) => {
  await phone.open({ account: await campus.createAdmin(), path: "/admin" });
  await pressRow(page, "E-mail domains");
  await getTextbox(page, "New domain").fill("law.example.edu");

  await getButton(page, "Back").click();
  await getButton(page, "Keep editing").click();

  await expect(getTextbox(page, "New domain")).toHaveValue("law.example.edu");
});

test("a removed domain shows in the activity log, and the last one stays", async ({
  campus,
  phone,
  page,
}) => {
  await phone.open({ account: await campus.createAdmin(), path: "/admin" });
  await pressRow(page, "E-mail domains");

  await confirmAction(page, "Remove student.example.edu", "Remove");

  await expect(page.getByText("The last domain can't be removed.")).toBeVisible();
  await getButton(page, "Back").click();
  await pressRow(page, "Activity log");
  await expect(page.getByText("Domain removed")).toBeVisible();
});

test("a roster is previewed, then imported, and decides who can sign in", async ({
  campus,
  phone,
  page,
}) => {
  const account = await campus.createAdmin();
  await phone.open({ account, path: "/admin/roster" });

  await pickFile(page, "Choose a file", { name: "roster.csv", text: ROSTER });
  await expect(page.getByText("Ada Obi · A10001 · 2028")).toBeVisible();
  expect((await getData(account.api.GET("/admin/roster"))).importedAt).toBeNull();
  await confirmAction(page, "Import roster", "Import now");
  await expect(page.getByText("2 students", { exact: true })).toBeVisible();

  await phone.open();
  await requestSignInCode(page, "stranger@example.edu");
  await expect(page.getByRole("alert")).toContainText(/roster|registrar/);
});

test("a roster preview lists changes and removals", async ({ campus, phone, page }) => {
  await phone.open({ account: await campus.createAdmin(), path: "/admin/roster" });
  await importRoster(page, ROSTER);

  const text = "Email,Student ID,Name,Class year\nada@example.edu,A10001,Ada Obi,2029\n";
  await pickFile(page, "Choose a file", { name: "roster.csv", text });

  await expect(page.getByText("Class year: 2028 → 2029")).toBeVisible();
  await expect(page.getByRole("heading", { name: "Removed" })).toBeVisible();
  await expect(page.getByText("ben@example.edu")).toBeVisible();
});

test("a roster with a repeated student ID is refused with both row numbers", async ({
  campus,
  phone,
  page,
}) => {
  await phone.open({ account: await campus.createAdmin(), path: "/admin/roster" });

  const text = `${ROSTER}cy@example.edu,A10001,Cy Day,2028\n`;
  await pickFile(page, "Choose a file", { name: "roster.csv", text });

  await expect(page.getByText("Rows 2 and 4", { exact: true })).toBeVisible();
});

test("one missing student is added to the roster by hand", async ({ campus, phone, page }) => {
  await phone.open({ account: await campus.createAdmin(), path: "/admin/roster" });
  await importRoster(page, ROSTER);

  await pressRow(page, "Add one student");
  await getTextbox(page, "University e-mail").fill("cy@example.edu");
  await getTextbox(page, "Student ID").fill("A10003");
  await getTextbox(page, "Name").fill("Cy Day");
  await getButton(page, "Add to roster").click();

  await expect(page.getByText("3 students", { exact: true })).toBeVisible();
});
