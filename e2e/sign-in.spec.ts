import { expect, test } from "./support";
import { getButton, requestSignInCode, signInByCode } from "./support/steps";

test("acceptance check 1: an address outside the allowed domains is rejected inline and gets no code", async ({
  campus,
  phone,
  page,
}) => {
  const recipients: string[] = [];
  campus.inbox.setListener(({ recipient }) => recipients.push(recipient));
  await phone.open();

  await requestSignInCode(page, "jlee@example.com");

  await expect(page.getByRole("alert")).toContainText("Use your university e-mail address.");
  expect(recipients).toEqual([]);
});

test("acceptance check 2: the first sign-in leads through Profile setup to an empty Elections list", async ({
  campus,
  phone,
  page,
}) => {
  await phone.open();

  await signInByCode(page, campus, "jlee@example.edu");
  await page.getByLabel("Display name").fill("Jordan Lee");
  await page.getByLabel("Student ID").fill("S204817");
  await page.getByRole("button", { name: "Class year" }).click();
  await page.getByRole("radio", { name: "2028" }).click();
  await getButton(page, "Save and continue").click();

  await expect(page.getByText("No elections yet.")).toBeVisible();
});

test("a later sign-in leads straight to Elections", async ({ campus, phone, page }) => {
  const { user } = await campus.createStudent();
  await phone.open();

  await signInByCode(page, campus, user.email);

  await expect(page.getByRole("heading", { name: "Elections", exact: true })).toBeVisible();
});

test("a link to an election survives sign-in and Profile setup", async ({
  campus,
  phone,
  page,
}) => {
  const election = await campus.createElection();
  await phone.open({ path: `/elections/${election.id}` });

  await signInByCode(page, campus, "jlee@example.edu");
  await page.getByLabel("Display name").fill("Jordan Lee");
  await page.getByLabel("Student ID").fill("S204817");
  await getButton(page, "Save and continue").click();

  await expect(getButton(page, "Vote")).toBeEnabled();
});
