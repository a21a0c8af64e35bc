import path from "node:path";

import { REPOSITORY_ROOT } from "@/dev/support/settings";

import { buildElection, buildQuestion, createIdParams, expect, getData, test } from "./support";
import {
  addQuestion,
  confirmAction,
  getTextbox,
  openEditor,
  openManageTab,
  pickFile,
  pressManageTab,
  pressRow,
  saveDraft,
} from "./support/manage-steps";
import { getButton, getVisibleText, signInByCode } from "./support/steps";

test.describe("on a phone in another time zone", () => {
  test.use({ timezoneId: "Asia/Tokyo" });

  test("an officer who enters 09:00 gets 09:00 campus time", async ({ campus, phone, page }) => {
    const { fetchElection } = await openEditor(campus, phone);

    await getTextbox(page, "Voting opens").fill("2099-01-12T09:00");
    await saveDraft(page);

    await expect(page.getByText("Opens Mon, Jan 12, 2099, 9:00 AM CST")).toBeVisible();
    expect(new Date((await fetchElection()).startsAt)).toEqual(new Date("2099-01-12T09:00-06:00"));
  });
});

test("a window across a daylight-saving change closes at the time shown", async ({
  campus,
  phone,
  page,
}) => {
  const { fetchElection } = await openEditor(campus, phone);

  // Chicago's clocks go forward on March 8, 2099.
  await getTextbox(page, "Voting opens").fill("2099-03-07T09:00");
  await getTextbox(page, "Voting closes").fill("2099-03-09T17:00");
  await saveDraft(page);

  await expect(page.getByText("Closes Mon, Mar 9, 2099, 5:00 PM")).toBeVisible();
  const { startsAt, endsAt } = await fetchElection();
  expect(new Date(startsAt)).toEqual(new Date("2099-03-07T09:00-06:00"));
  expect(new Date(endsAt)).toEqual(new Date("2099-03-09T17:00-05:00"));
});

test("edits survive going back", async ({ campus, phone, page }) => {
  const { fetchElection } = await openEditor(campus, phone);
  await pressRow(page, "President");
  await getTextbox(page, "Prompt").fill("Chair");

  await getButton(page, "Back").click();
  await expect(getTextbox(page, "Title")).toBeVisible();
  await getButton(page, "Back").click();
  await getButton(page, "Keep editing").click();
  await saveDraft(page);

  expect((await fetchElection()).questions[0].prompt).toBe("Chair");
});

test("edits survive a failed save", async ({ campus, phone, page }) => {
  const { fetchElection } = await openEditor(campus, phone);
  await getTextbox(page, "Title").fill("Spring Election");
  await campus.stopServers();

  await getButton(page, "Save draft").click();
  await expect(page.getByText("We couldn't reach the server.")).toBeVisible();
  await campus.startServer();
  await saveDraft(page);

  expect((await fetchElection()).title).toBe("Spring Election");
});

test("edits survive an expired session", async ({ campus, phone, page }) => {
  const { officer } = await openEditor(campus, phone);
  await getTextbox(page, "Title").fill("Spring Election");
  await campus.runSql("DELETE FROM sessions");

  await getButton(page, "Save draft").click();
  await signInByCode(page, campus, officer.user.email);
  await pressManageTab(page);
  await pressRow(page, "Continue editing");
  await saveDraft(page);

  await expect(page.getByRole("heading", { name: "Spring Election" })).toBeVisible();
});

test("a new election survives a restart", async ({ campus, phone, page }) => {
  await openManageTab(phone, await campus.createOfficer());
  await getButton(page, "New election").click();
  await getTextbox(page, "Title").fill("Spring Election");
  await addQuestion(page, "President", ["Amara Okafor"]);

  await page.goto("/");
  await pressManageTab(page);
  await pressRow(page, "Continue editing");

  await expect(getTextbox(page, "Title")).toHaveValue("Spring Election");
  await expect(page.getByRole("button", { name: /President.*1 candidate/ })).toBeVisible();
});

test("a save over a newer one is refused, and can become a new draft", async ({
  campus,
  phone,
  page,
}) => {
  const { election, fetchElection } = await openEditor(campus, phone);
  await getTextbox(page, "Title").fill("My title");
  const body = buildElection({ title: "Their title" });
  await getData(campus.admin.api.PUT("/elections/{id}", { ...createIdParams(election.id), body }));

  await getButton(page, "Save draft").click();
  await expect(page.getByRole("heading", { name: "Someone saved a newer version" })).toBeVisible();
  await getButton(page, "Save mine as a new draft").click();

  await expect(page.getByRole("heading", { name: "My title" })).toBeVisible();
  expect((await fetchElection()).title).toBe("Their title");
});

test("an uploaded photo is saved with its candidate", async ({ campus, phone, page }) => {
  const { officer, fetchElection } = await openEditor(campus, phone);
  await pressRow(page, "President");
  await pressRow(page, "Amara Okafor");

  await pickFile(page, "Add photo", path.join(REPOSITORY_ROOT, "assets/icon.png"));
  await expect(getButton(page, "Change photo")).toBeVisible();
  await getButton(page, "Done").click();
  await expect(getTextbox(page, "Prompt")).toBeVisible();
  await getButton(page, "Done").click();
  await saveDraft(page);

  const { photoUrl } = (await fetchElection()).questions[0].candidates[0];
  const response = await fetch(`${campus.apiUrl}${photoUrl}`, {
    headers: { Authorization: `Bearer ${officer.token}` },
  });
  expect(response.headers.get("Content-Type")).toBe("image/jpeg");
});

test("a file that is not an image is refused with the reason", async ({ campus, phone, page }) => {
  await openEditor(campus, phone);
  await pressRow(page, "President");
  await pressRow(page, "Amara Okafor");

  await pickFile(page, "Add photo", { name: "a.jpg", mimeType: "image/jpeg", text: "plain text" });

  await expect(page.getByRole("alert").filter({ hasText: /JPEG/ })).toBeVisible();
  await expect(getButton(page, "Add photo")).toBeVisible();
});

test("markup, quotes, an equals sign and emoji stay text", async ({ campus, phone, page }) => {
  const title = `<b>Bold</b> "Vote" 'now' 🗳️`;
  const names = ["=SUM(A1:A9) 李明 🎓", `<img src=x> O'Brien "Bob"`];
  const student = await campus.createStudent();
  const { election } = await openEditor(campus, phone, { questions: [] });
  await getTextbox(page, "Title").fill(title);
  await addQuestion(page, "=1+1 <i>?</i>", names);
  await saveDraft(page);
  await confirmAction(page, "Publish", "Publish election");

  await phone.open({ account: student, path: `/elections/${election.id}` });

  for (const text of [title, "=1+1 <i>?</i>", ...names]) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }
});

test("reordering and removing candidates is saved", async ({ campus, phone, page }) => {
  const { fetchElection } = await openEditor(campus, phone, {
    questions: [buildQuestion("ranked", ["Amara", "Daniel", "Mei"])],
  });
  await pressRow(page, "President");

  await getButton(page, "Edit candidates").click();
  await getButton(page, "Move Mei up").click();
  await confirmAction(page, "Remove Amara", "Remove");
  await getButton(page, "Done").click();
  await saveDraft(page);

  expect((await fetchElection()).questions[0].candidates).toMatchObject([
    { name: "Mei", statement: "Statement by Mei." },
    { name: "Daniel", statement: "Statement by Daniel." },
  ]);
});

test("an initiative is saved with Yes, No and its pass rules", async ({ campus, phone, page }) => {
  const { fetchElection } = await openEditor(campus, phone, { type: "initiative", questions: [] });

  await pressRow(page, "Add question");
  await getTextbox(page, "Prompt").fill("Raise the activity fee?");
  await getButton(page, "Done").click();
  await pressRow(page, "Pass threshold");
  await page.getByRole("radio", { name: "Two thirds" }).click();
  await getTextbox(page, "Minimum turnout (%)").fill("15");
  await saveDraft(page);

  expect(await fetchElection()).toMatchObject({
    passThreshold: { numerator: 2, denominator: 3 },
    minimumTurnoutPercent: 15,
    questions: [{ candidates: [{ kind: "yes" }, { kind: "no" }] }],
  });
});

test("the count of matching students follows the filters", async ({ campus, phone, page }) => {
  await campus.createStudents(2, { classYear: 2029 });
  await openEditor(campus, phone);
  await pressRow(page, "Who can vote");
  await expect(page.getByText("3 students match")).toBeVisible();

  await page.getByRole("checkbox", { name: "2029" }).click();

  await expect(page.getByText("2 students match")).toBeVisible();
});

test("only the pasted members can vote in a club election", async ({ campus, phone, page }) => {
  const [member, outsider] = await campus.createStudents(2);
  const { election } = await openEditor(campus, phone, { type: "clubLeadership" });
  await pressRow(page, "Who can vote");

  await getTextbox(page, "Club members").fill(`Email\nJo <${member.user.email.toUpperCase()}>;`);
  await expect(page.getByText("1 student matches")).toBeVisible();
  await getButton(page, "Done").click();
  await saveDraft(page);
  await confirmAction(page, "Publish", "Publish election");
  await confirmAction(page, "Open now", "Open voting");

  await phone.open({ account: member, path: `/elections/${election.id}` });
  await expect(getButton(page, "Vote")).toBeEnabled();
  await phone.open({ account: outsider, path: `/elections/${election.id}` });
  await expect(getVisibleText(page, "Not eligible")).toBeVisible();
});
