import { execFileSync } from "node:child_process";
import { mkdir } from "node:fs/promises";
import path from "node:path";

import type { Page, TestInfo } from "@playwright/test";

import { SERVER_BINARY } from "@/dev/support/server";

import { buildQuestion, expect, test } from "./support";
import { createCountedElection, repeatBallot } from "./support/counted-election";

const QUESTIONS = [buildQuestion("ranked", ["Amara", "Daniel", "Mei"], { seats: 2 })];
/** Daniel and Mei tie for the second seat, so the result depends on the seed. */
const BALLOTS = [
  ...repeatBallot(3, "Amara"),
  ...repeatBallot(2, "Daniel"),
  ...repeatBallot(2, "Mei"),
];

/** The stand-in for the share sheet downloads the file. */
async function exportFile(page: Page, fileName: string, testInfo: TestInfo) {
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: `Export ${fileName}` }).click();
  await mkdir(testInfo.outputDir, { recursive: true });
  await (await download).saveAs(testInfo.outputPath(fileName));
}

async function runCopiedCommand(page: Page, label: string, testInfo: TestInfo) {
  await page.getByRole("button", { name: `Copy: ${label}` }).click();
  const command = await page.evaluate(() => navigator.clipboard.readText());
  const PATH = [path.dirname(SERVER_BINARY), process.env.PATH].join(path.delimiter);
  return execFileSync("bash", ["-c", command], {
    cwd: testInfo.outputDir,
    env: { ...process.env, PATH },
    encoding: "utf8",
  });
}

test("an officer sees turnout by group while voting is open, with small groups combined", async ({
  campus,
  phone,
  page,
}) => {
  const officer = await campus.createOfficer({ classYear: 2027 });
  await campus.createStudents(4, { classYear: 2027 });
  await campus.createStudents(5, { classYear: 2029 });
  const { path } = await createCountedElection(campus, {
    officer,
    status: "open",
    ballots: repeatBallot(4, "Amara Okafor"),
    nonVoterCount: 6,
  });
  await phone.open({ account: officer, path });

  await page.getByRole("button", { name: "By hour and group" }).click();

  await expect(page.getByRole("img", { name: "4 ballots over time" })).toBeVisible();
  await expect(page.getByText("Class of 2028").locator("..")).toContainText("4 of 10");
  await expect(page.getByText("Smaller groups, combined").locator("..")).toContainText("0 of 10");
  await expect(page.getByText("Class of 2029")).toHaveCount(0);
});

test("a student sees turnout by group once voting closes", async ({ campus, phone, page }) => {
  const { election, account } = await createCountedElection(campus, {
    status: "open",
    ballots: repeatBallot(4, "Amara Okafor"),
    nonVoterCount: 6,
  });
  await phone.open({ account, path: `/elections/${election.id}/turnout` });
  await expect(page.getByText("Available when voting closes")).toBeVisible();

  await campus.runElectionAction(election, "close");

  await expect(page.getByText("Alder Hall").locator("..")).toContainText("40.0%");
});

test("a student shares the results as CSV in which a formula stays text", async ({
  campus,
  phone,
  page,
}) => {
  const questions = [buildQuestion("single", ["=1+1", "Daniel"])];
  await phone.open(
    await createCountedElection(campus, { questions, ballots: repeatBallot(2, "=1+1") }),
  );

  await page.getByRole("button", { name: "Export results" }).click();
  await page.getByRole("button", { name: "Export results.csv" }).click();

  await expect
    .poll(async () => (await phone.getState()).sharedFiles)
    .toEqual([
      { name: "results.csv", mimeType: "text/csv", text: expect.stringContaining("'=1+1") },
    ]);
});

test("the recount command repeats a count that drew a lot", async ({
  campus,
  phone,
  page,
}, testInfo) => {
  await phone.open(await createCountedElection(campus, { questions: QUESTIONS, ballots: BALLOTS }));
  const secondWinner = page.getByRole("listitem", { name: /^(Daniel|Mei), Elected/ });
  const [winnerName] = (await secondWinner.getAttribute("aria-label"))!.split(",");
  await page.getByRole("button", { name: "Export results" }).click();
  await exportFile(page, "question-1.blt", testInfo);

  const output = await runCopiedCommand(page, "Recount command", testInfo);

  expect(output).toContain(`Winners: Amara; ${winnerName}`);
});

test("Results shows who certified, and the reconciliation", async ({ campus, phone, page }) => {
  const officer = await campus.createOfficer();

  await phone.open(
    await createCountedElection(campus, { officer, status: "certified", ballots: repeatBallot(3) }),
  );

  await expect(page.getByText("Certified", { exact: true })).toBeVisible();
  await expect(page.getByText("Certified by Priya Nair")).toBeVisible();
  await expect(page.getByText("3 ballots for 3 students who voted.")).toBeVisible();
});

test("the certified digest is the SHA-256 of the exported files", async ({
  campus,
  phone,
  page,
}, testInfo) => {
  const { election, account } = await createCountedElection(campus, {
    status: "certified",
    questions: [...QUESTIONS, buildQuestion("single", ["Zoë", "李明"], { prompt: "Treasurer" })],
    ballots: BALLOTS.map((ballot) => [...ballot, ["李明"]]),
  });
  await phone.open({ account, path: `/elections/${election.id}/recount` });
  for (const fileName of ["question-1.blt", "question-2.blt", "results.csv"]) {
    await exportFile(page, fileName, testInfo);
  }

  const output = await runCopiedCommand(page, "Command that gives the digest", testInfo);

  await expect(page.getByText(output.slice(0, 64), { exact: true })).toBeVisible();
});
