import { buildQuestion, expect, getData, test } from "./support";
import {
  addQuestion,
  confirmAction,
  expectStatus,
  getTextbox,
  openManagedElection,
  openManageTab,
  pressManageTab,
  pressRow,
  saveDraft,
} from "./support/manage-steps";
import { fillSingleChoiceBallot, getButton, getVisibleText } from "./support/steps";

test("acceptance check 3: publishing a question with one candidate is refused", async ({
  campus,
  phone,
  page,
}) => {
  const account = await campus.createOfficer();
  await openManageTab(phone, account);
  await getButton(page, "New election").click();
  await getTextbox(page, "Title").fill("Chess Club Officers");
  await addQuestion(page, "President", ["Amara Okafor"]);
  await saveDraft(page);

  await getButton(page, "Publish").click();

  await expect(page.getByText("Each question needs 2 candidates.", { exact: true })).toBeVisible();
  const { items } = await getData(account.api.GET("/manage/elections"));
  expect(items).toMatchObject([{ status: "draft" }]);
});

test("a publish problem leads to the question where it is fixed", async ({
  campus,
  phone,
  page,
}) => {
  await openManagedElection(campus, phone, {
    questions: [
      buildQuestion("single", ["Amara Okafor", "Daniel Reyes"]),
      buildQuestion("single", ["Mei Tanaka"], { prompt: "Treasurer" }),
    ],
  });
  await getButton(page, "Publish").click();

  await pressRow(page, "Each question needs 2 candidates.");

  await expect(getTextbox(page, "Prompt")).toHaveValue("Treasurer");
  await page.getByRole("switch", { name: "Re-open nominations" }).click();
  await getButton(page, "Done").click();
  await saveDraft(page);
  await confirmAction(page, "Publish", "Publish election");
  await expectStatus(page, "Scheduled");
});

test("a problem with the end time leads to the schedule", async ({ campus, phone, page }) => {
  await openManagedElection(campus, phone, { endsAt: "2020-01-01T00:00:00Z" });
  await getButton(page, "Publish").click();

  await pressRow(page, "The end time has already passed.");

  await expect(getTextbox(page, "Voting closes")).toBeInViewport();
});

test("an officer runs a whole election through the screens", async ({
  campus,
  phone,
  page,
  createPhone,
}) => {
  test.slow();
  const students = await campus.createStudents(3);
  await phone.open({ account: await campus.createOfficer() });

  await test.step("create, publish and open", async () => {
    await pressManageTab(page);
    await getButton(page, "Create an election").click();
    await getTextbox(page, "Title").fill("Spring Election");
    await addQuestion(page, "President", ["Amara Okafor", "Daniel Reyes"]);
    await saveDraft(page);
    await confirmAction(page, "Publish", "Publish election");
    await expectStatus(page, "Scheduled");
    await confirmAction(page, "Open now", "Open voting");
    await expectStatus(page, "Open");
  });

  const studentPhone = await createPhone();
  const studentPage = studentPhone.page;

  await test.step("students vote", async () => {
    for (const [index, name] of ["Daniel Reyes", "Amara Okafor", "Daniel Reyes"].entries()) {
      await studentPhone.open({ account: students[index] });
      await pressRow(studentPage, "Spring Election");
      await fillSingleChoiceBallot(studentPage, name);
      await getButton(studentPage, "Submit ballot").click();
      await expect(studentPage.getByRole("heading", { name: "You voted" })).toBeVisible();
    }
    await expect(page.getByText("3 of 4 have voted")).toBeVisible();
  });

  await test.step("post an update", async () => {
    await pressRow(page, "Post update");
    await getTextbox(page, "Update").fill("Voting ends at noon.");
    await confirmAction(page, "Post", "Post and alert students");
    await studentPhone.open({ account: students[0] });
    await pressRow(studentPage, "Spring Election");
    await expect(getVisibleText(studentPage, "Voting ends at noon.")).toBeVisible();
  });

  await test.step("close early and certify", async () => {
    await confirmAction(page, "Close early", "Close voting");
    await expectStatus(page, "Closed");
    await confirmAction(page, "Certify results", "Recount and certify");
    await expectStatus(page, "Certified");
  });

  await test.step("a student sees the certified result", async () => {
    await getButton(studentPage, "See results").click();
    await expect(getVisibleText(studentPage, /^Certified$/)).toBeVisible();
    await expect(studentPage.getByLabel(/Daniel Reyes.*Winner/i)).toBeVisible();
  });

  await test.step("the activity log has every step", async () => {
    await pressRow(page, "Activity log");
    for (const label of ["Draft created", "Published", "Voting opened", "Update posted"]) {
      await expect(page.getByText(label, { exact: true })).toBeVisible();
    }
  });
});

test("previewing the ballot casts nothing", async ({ campus, phone, page }) => {
  await openManagedElection(campus, phone, { status: "open" });

  await pressRow(page, "Preview ballot");
  await page.getByRole("radio", { name: "Amara Okafor" }).click();
  await getButton(page, "Review").click();
  await getButton(page, "Finish preview").click();

  await expectStatus(page, "Open");
  expect(await campus.runSql("SELECT 1 FROM participations")).toEqual([]);
});

test("duplicating an election opens a new draft with its questions", async ({
  campus,
  phone,
  page,
}) => {
  const { election } = await openManagedElection(campus, phone, { status: "certified" });

  await getButton(page, "More actions").click();
  await getButton(page, "Duplicate as a new draft").click();

  await expectStatus(page, "Draft");
  expect(page.url()).not.toContain(election.id);
  await pressRow(page, "Edit draft");
  await expect(page.getByRole("button", { name: /President.*2 candidates/ })).toBeVisible();
});

test("a scheduled election returns to draft and can be edited", async ({ campus, phone, page }) => {
  const { fetchElection } = await openManagedElection(campus, phone, { status: "scheduled" });

  await confirmAction(page, "Return to draft", "Unpublish election");
  await pressRow(page, "Edit draft");
  await getTextbox(page, "Title").fill("Student Government 2028");
  await saveDraft(page);

  expect(await fetchElection()).toMatchObject({
    status: "draft",
    title: "Student Government 2028",
  });
});

test("a deleted draft leaves the Manage tab", async ({ campus, phone, page }) => {
  await openManagedElection(campus, phone);

  await confirmAction(page, "Delete draft", "Delete for good");

  await expect(page.getByText("Run your first election")).toBeVisible();
});

test("a co-officer finds the election in their own Manage tab", async ({ campus, phone, page }) => {
  const coOfficer = await campus.createOfficer({ displayName: "Leo Martin" });
  const { election } = await openManagedElection(campus, phone);

  await pressRow(page, "Co-officers");
  await getTextbox(page, "Officer's e-mail").fill(coOfficer.user.email);
  await getButton(page, "Add").click();

  await expect(page.getByText("Leo Martin")).toBeVisible();
  await openManageTab(phone, coOfficer);
  await pressRow(page, election.title);
  await expect(getButton(page, "Publish")).toBeVisible();
});

test("an officer adds, renames and removes a list entry", async ({ campus, phone, page }) => {
  await openManageTab(phone, await campus.createOfficer());
  await pressRow(page, "Campus lists");
  await page.getByRole("tab", { name: "Halls" }).click();

  await getTextbox(page, "New residence hall").fill("Ceder Hall");
  await getButton(page, "Add").click();
  await pressRow(page, "Ceder Hall");
  await getTextbox(page, "Name").fill("Cedar Hall");
  await getButton(page, "Save").click();
  await pressRow(page, "Cedar Hall");
  await getButton(page, "Remove from the list").click();

  await expect(page.getByText("Removed Cedar Hall")).toBeVisible();
  await expect(getButton(page, "Cedar Hall")).toBeHidden();
});

test("removing a list entry that a profile uses archives it", async ({ campus, phone, page }) => {
  const account = await campus.createOfficer({ classYear: 2028 });
  await phone.open({ account, path: "/manage/lists" });

  await pressRow(page, "2028");
  await getButton(page, "Remove from the list").click();

  await expect(page.getByText("2028 is in use, so it was archived")).toBeVisible();
  await expect(page.getByRole("heading", { name: "Archived" })).toBeVisible();
});
