import type { Page } from "@playwright/test";

import {
  buildAnswers,
  buildQuestion,
  createIdParams,
  expect,
  getData,
  test,
  type Campus,
  type ElectionOptions,
  type Phone,
} from "./support";
import { fillSingleChoiceBallot, getButton, signInByCode } from "./support/steps";

const NAMES = ["Amara Okafor", "Daniel Reyes", "Mei Tanaka"];

async function openElection(campus: Campus, phone: Phone, options: ElectionOptions = {}) {
  const account = await campus.createStudent();
  const election = await campus.createElection(options);
  await phone.open({ account, path: `/elections/${election.id}` });
  return { account, election };
}

async function submitBallot(page: Page) {
  await getButton(page, "Submit ballot").click();
  await expect(page.getByRole("heading", { name: "You voted" })).toBeVisible();
}

async function countParticipations(campus: Campus) {
  return (await campus.runSql("SELECT 1 FROM participations")).length;
}

async function getCandidateOrder(page: Page) {
  await getButton(page, "Vote").or(getButton(page, "Continue your ballot")).click();
  const options = page.getByRole("radiogroup").getByRole("radio");
  await options.first().waitFor();
  return options.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
}

test("acceptance check 4: a vote shows a receipt, a Voted badge and a history entry", async ({
  campus,
  phone,
  page,
}) => {
  const account = await campus.createStudent();
  const election = await campus.createElection();
  await phone.open({ account });

  await page.getByRole("button", { name: election.title }).click();
  await fillSingleChoiceBallot(page);
  await submitBallot(page);

  const [{ receiptCode }] = (await getData(account.api.GET("/me/history"))).items;
  const receipt = page
    .getByText(`${receiptCode.slice(0, 4)} ${receiptCode.slice(4)}`)
    .filter({ visible: true });
  await expect(receipt).toBeVisible();
  await getButton(page, "Back to Elections").click();
  await expect(page.getByRole("button", { name: election.title })).toContainText("Voted");
  await page.getByRole("tab", { name: "Dashboard" }).click();
  await expect(receipt).toBeVisible();
});

test("acceptance check 5: a second vote is disabled, and a replayed request conflicts", async ({
  campus,
  phone,
  page,
}) => {
  const { account, election } = await openElection(campus, phone);
  await fillSingleChoiceBallot(page);
  await submitBallot(page);

  await page.goto(`/elections/${election.id}`);
  const { response } = await account.api.POST("/elections/{id}/ballot", {
    ...createIdParams(election.id),
    body: { answers: buildAnswers(election, [["Amara Okafor"]]) },
  });

  await expect(page.getByText("Already voted")).toBeVisible();
  await expect(getButton(page, "Vote")).toBeDisabled();
  expect(response.status).toBe(409);
});

test("acceptance check 6: a third checkbox cannot be ticked when the maximum is 2", async ({
  campus,
  phone,
  page,
}) => {
  await openElection(campus, phone, {
    questions: [buildQuestion("multiple", NAMES, { maxSelections: 2 })],
  });
  await getButton(page, "Vote").click();

  await page.getByRole("checkbox", { name: "Amara Okafor" }).click();
  await page.getByRole("checkbox", { name: "Daniel Reyes" }).click();
  await page.getByRole("checkbox", { name: "Mei Tanaka" }).click({ force: true });

  await expect(page.getByRole("checkbox", { name: "Mei Tanaka" })).not.toBeChecked();
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(2);
});

test("acceptance check 8: a student of another class year is not eligible", async ({
  campus,
  phone,
  page,
}) => {
  await openElection(campus, phone, { eligibility: { classYears: [2027] } });

  await expect(getButton(page, "Vote")).toBeDisabled();
  await expect(page.getByText("Not eligible").last()).toBeVisible();
});

test("acceptance check 10: offline, the cached list shows and submitting is blocked", async ({
  campus,
  phone,
  page,
}) => {
  const { election } = await openElection(campus, phone);
  await getButton(page, "Vote").waitFor();
  await getButton(page, "Back").click();
  const card = page.getByRole("button", { name: election.title });
  await card.waitFor();

  await phone.setOffline(true);

  await expect(page.getByText("Offline", { exact: true })).toBeVisible();
  await card.click();
  await fillSingleChoiceBallot(page);
  await expect(page.getByText("You need a connection to vote.")).toBeVisible();
  await expect(getButton(page, "Submit ballot")).toBeDisabled();
});

test("a cold start with an unreachable server shows the cached list", async ({
  campus,
  phone,
  page,
}) => {
  const account = await campus.createStudent();
  const { title } = await campus.createElection();
  await phone.open({ account });
  await page.waitForFunction((text) => localStorage["storage:query-cache"]?.includes(text), title);
  await campus.stopServers();

  await page.reload();

  await expect(page.getByText("Offline", { exact: true })).toBeVisible();
  await expect(page.getByRole("button", { name: title })).toBeVisible();
});

test("one ballot with all three methods is counted as filled in", async ({
  campus,
  phone,
  page,
}) => {
  const { account, election } = await openElection(campus, phone, {
    questions: [
      buildQuestion("ranked", NAMES),
      buildQuestion("multiple", NAMES, { prompt: "Senators", seats: 2 }),
      buildQuestion("single", NAMES, { prompt: "Treasurer" }),
    ],
  });

  await getButton(page, "Vote").click();
  await getButton(page, "Rank Mei Tanaka").click();
  await getButton(page, "Rank Amara Okafor").click();
  await getButton(page, "Next").click();
  await page.getByRole("checkbox", { name: "Amara Okafor" }).click();
  await page.getByRole("checkbox", { name: "Daniel Reyes" }).click();
  await getButton(page, "Next").click();
  await page.getByRole("radio", { name: "Daniel Reyes" }).click();
  await getButton(page, "Review").click();
  await submitBallot(page);

  await campus.runElectionAction(election, "close");
  const results = await getData(
    account.api.GET("/elections/{id}/results", createIdParams(election.id)),
  );
  const expectedWinners = buildAnswers(election, [
    ["Mei Tanaka"],
    ["Amara Okafor", "Daniel Reyes"],
    ["Daniel Reyes"],
  ]);
  expect(results.questions!.map(({ winners }) => winners.toSorted())).toEqual(
    expectedWinners.map(({ choices }) => choices.toSorted()),
  );
});

test("dragging a ranked candidate changes the ranking", async ({ campus, phone, page }) => {
  await openElection(campus, phone, { questions: [buildQuestion("ranked", NAMES)] });
  await getButton(page, "Vote").click();
  await getButton(page, "Rank Mei Tanaka").click();
  await getButton(page, "Rank Amara Okafor").click();
  const handles = page.getByTestId("drag-handle");
  await expect(handles).toHaveCount(2);

  await handles.last().hover();
  const target = (await handles.first().boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y, { steps: 60 });
  await page.mouse.up();

  await expect(getButton(page, "Amara Okafor, first choice")).toBeVisible();
});

test("a phone without biometrics confirms by an e-mailed code", async ({ campus, phone, page }) => {
  const { account } = await openElection(campus, phone);
  await getButton(page, "Vote").waitFor();
  await phone.updateState({ biometricKind: null });
  await fillSingleChoiceBallot(page);

  await getButton(page, "Submit ballot").click();
  await page.getByLabel("6-digit code").fill(await campus.inbox.takeCode(account.user.email));
  await getButton(page, "Confirm and submit").click();

  await expect(page.getByRole("heading", { name: "You voted" })).toBeVisible();
});

test("the draft survives a restart", async ({ campus, phone, page }) => {
  await openElection(campus, phone);
  await fillSingleChoiceBallot(page, "Daniel Reyes");

  await page.reload();

  await expect(page.getByText("Check your ballot")).toBeVisible();
  await expect(page.getByText("Daniel Reyes").filter({ visible: true })).toBeVisible();
});

test("the draft survives a 401 and signing in again", async ({ campus, phone, page }) => {
  const { account } = await openElection(campus, phone);
  await fillSingleChoiceBallot(page, "Daniel Reyes");
  await campus.runSql("DELETE FROM sessions WHERE user_id = $1", [account.user.id]);

  await getButton(page, "Submit ballot").click();
  await signInByCode(page, campus, account.user.email);
  await getButton(page, "Continue your ballot").click();

  await expect(page.getByText("Check your ballot")).toBeVisible();
  await expect(page.getByText("Daniel Reyes").filter({ visible: true })).toBeVisible();
});

test("a retry after a lost response shows the receipt", async ({ campus, phone, page }) => {
  const { account, election } = await openElection(campus, phone);
  await fillSingleChoiceBallot(page);
  // The ballot commits, and neither its response nor a refetch of the election arrives.
  await page.route(
    (url) => url.pathname === `/elections/${election.id}`,
    (route) => route.abort(),
  );
  await page.route(
    "**/ballot",
    async (route) => {
      await account.api.POST("/elections/{id}/ballot", {
        ...createIdParams(election.id),
        body: route.request().postDataJSON(),
      });
      await route.abort();
    },
    { times: 1 },
  );
  await getButton(page, "Submit ballot").click();
  await expect(page.getByText("We couldn't confirm your ballot.")).toBeVisible();

  await submitBallot(page);

  expect(await countParticipations(campus)).toBe(1);
});

test("from an alert, the confirmation prompt takes five taps", async ({ campus, phone, page }) => {
  const account = await campus.createStudent();
  const election = await campus.createElection();
  await phone.open({ account });
  await page.getByRole("button", { name: election.title }).waitFor();

  await phone.tapNotification({ notificationId: "alert", electionId: election.id });
  await getButton(page, "Vote").click();
  await page.getByRole("radio", { name: "Amara Okafor" }).click();
  await getButton(page, "Review").click();
  await getButton(page, "Submit ballot").click();

  await expect
    .poll(async () => (await phone.getState()).biometricPrompts)
    .toEqual(["Confirm your ballot"]);
});

test.describe("candidate order", () => {
  // Two voters get the same order of 12 candidates once in 479 million runs.
  const question = buildQuestion(
    "single",
    Array.from({ length: 12 }, (_, index) => `Candidate ${index + 1}`),
  );

  test("is the same for one voter on every launch", async ({ campus, phone, page }) => {
    const { account, election } = await openElection(campus, phone, { questions: [question] });
    const firstOrder = await getCandidateOrder(page);

    await phone.open({ account, path: `/elections/${election.id}` });

    expect(await getCandidateOrder(page)).toEqual(firstOrder);
  });

  test("differs between voters", async ({ campus, phone, page }) => {
    const { election } = await openElection(campus, phone, { questions: [question] });
    const firstOrder = await getCandidateOrder(page);

    await phone.open({ account: await campus.createStudent(), path: `/elections/${election.id}` });

    expect(await getCandidateOrder(page)).not.toEqual(firstOrder);
  });

  test("has Re-open nominations last", async ({ campus, phone, page }) => {
    const reopen = { name: "Re-open nominations", kind: "reopenNominations" } as const;
    await openElection(campus, phone, {
      questions: [{ ...question, candidates: [reopen, ...question.candidates] }],
    });

    await getButton(page, "Vote").click();

    const options = page.getByRole("radiogroup").getByRole("radio");
    await expect(options.nth(question.candidates.length)).toHaveAccessibleName(reopen.name);
  });
});
