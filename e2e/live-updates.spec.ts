import type { Page } from "@playwright/test";

import { expect, test, type Phone } from "./support";
import { createCountedElection, repeatBallot } from "./support/counted-election";
import { fillSingleChoiceBallot } from "./support/steps";

/** The server answers a join with the room's turnout. */
async function waitForRoom(page: Page) {
  const socket = await page.waitForEvent("websocket", (entry) => entry.url().endsWith("/live"));
  await socket.waitForEvent("framereceived", ({ payload }) => payload.includes('"turnout"'));
}

async function openInRoom(phone: Phone, options: Parameters<Phone["open"]>[0]) {
  await Promise.all([waitForRoom(phone.page), phone.open(options)]);
}

test("a vote in one browser moves turnout in another, through two server instances", async ({
  campus,
  phone,
  page,
  createPhone,
}) => {
  const [voter, observer] = await campus.createStudents(2);
  const election = await campus.createElection();
  const observerPhone = await createPhone({ hasOwnServer: true });
  await openInRoom(observerPhone, { account: observer, path: `/elections/${election.id}/results` });
  await expect(observerPhone.page.getByText("0 of 2 eligible students")).toBeVisible();

  await phone.open({ account: voter, path: `/elections/${election.id}` });
  await fillSingleChoiceBallot(page);
  await page.getByRole("button", { name: "Submit ballot" }).click();

  await expect(observerPhone.page.getByText("1 of 2 eligible students")).toBeVisible();
});

test("opening an election enables Vote on a screen that is already open", async ({
  campus,
  phone,
  page,
}) => {
  const account = await campus.createStudent();
  const election = await campus.createElection({ status: "scheduled" });
  await phone.open({ account, path: `/elections/${election.id}` });
  const voteButton = page.getByRole("button", { name: "Vote", exact: true });
  await expect(voteButton).toBeDisabled();

  await campus.runElectionAction(election, "open");

  await expect(voteButton).toBeEnabled();
});

test("a posted update reaches the election's open screen", async ({ campus, phone, page }) => {
  const account = await campus.createStudent();
  const { id } = await campus.createElection();
  await openInRoom(phone, { account, path: `/elections/${id}` });
  const body = "The debate moves to the Main Hall.";

  await campus.postUpdate({ id }, body);

  await expect(page.getByText(body).filter({ visible: true })).toBeVisible();
});

test("a live tally appears with the first batch and names a leader", async ({
  campus,
  phone,
  page,
}) => {
  const arranged = await createCountedElection(campus, {
    status: "open",
    resultsVisibility: "live",
    ballots: repeatBallot(29, "Amara Okafor"),
  });
  await openInRoom(phone, arranged);
  await expect(page.getByText("No ballots counted yet")).toBeVisible();

  await campus.castBallot(arranged.account, arranged.election, [["Amara Okafor"]]);

  await expect(page.getByText("20 of 30 ballots counted so far")).toBeVisible();
  await expect(page.getByRole("listitem", { name: "Amara Okafor, Leading" })).toBeVisible();
});

test("turnout moves again after the server restarts", async ({ campus, phone, page }) => {
  const arranged = await createCountedElection(campus, { status: "open", ballots: [] });
  await openInRoom(phone, arranged);
  await expect(page.getByText("0 of 1 eligible student")).toBeVisible();

  await campus.stopServers();
  await campus.startServer();
  await campus.castBallot(arranged.account, arranged.election, [["Amara Okafor"]]);

  await expect(page.getByText("1 of 1 eligible student")).toBeVisible();
});
