import type { Page } from "@playwright/test";

import { buildQuestion, buildYesNoQuestion, expect, test, type Schemas } from "./support";
import { createCountedElection, repeatBallot } from "./support/counted-election";

function getBar(page: Page, name: string) {
  return page.getByRole("listitem", { name, exact: true });
}

test("acceptance check 7: B is eliminated in round 1 and A wins 3–2", async ({
  campus,
  phone,
  page,
}) => {
  await phone.open(
    await createCountedElection(campus, {
      questions: [buildQuestion("ranked", ["A", "B", "C"])],
      ballots: [
        ...repeatBallot(2, "A", "B"),
        ...repeatBallot(1, "B", "A"),
        ...repeatBallot(2, "C", "B"),
      ],
    }),
  );

  await expect(getBar(page, "A, Winner, 3 votes, 60.0%")).toBeVisible();
  await expect(getBar(page, "C, 2 votes, 40.0%")).toBeVisible();
  await expect(page.getByText("B was eliminated: 1 vote moved to A.")).toBeVisible();
  await page.getByRole("tab", { name: "Round 1" }).click();
  await expect(getBar(page, "B, Eliminated, 1 vote, 20.0%")).toBeVisible();
});

test("acceptance check 7: a tie shows its rounds and no winner", async ({
  campus,
  phone,
  page,
}) => {
  await phone.open(
    await createCountedElection(campus, {
      questions: [buildQuestion("ranked", ["A", "B", "C"])],
      ballots: [...repeatBallot(3, "A"), ...repeatBallot(2, "B"), ...repeatBallot(1, "C", "B")],
    }),
  );

  await expect(page.getByText("A and B are tied.")).toBeVisible();
  await expect(getBar(page, "B, Tied, 3 votes, 50.0%")).toBeVisible();
  await expect(page.getByText("Winner")).toHaveCount(0);
  await page.getByRole("tab", { name: "Round 1" }).click();
  await expect(getBar(page, "C, Eliminated, 1 vote, 16.7%")).toBeVisible();
});

test("acceptance check 9: afterClose shows turnout while open and tallies after close", async ({
  campus,
  phone,
  page,
}) => {
  const arranged = await createCountedElection(campus, {
    status: "open",
    resultsVisibility: "afterClose",
    ballots: [...repeatBallot(2, "Amara Okafor"), ...repeatBallot(1, "Daniel Reyes")],
  });
  await phone.open(arranged);
  await expect(page.getByText("3 of 4 eligible students")).toBeVisible();
  await expect(page.getByText("Results appear when voting closes")).toBeVisible();
  await expect(page.getByRole("listitem")).toHaveCount(0);

  await campus.runElectionAction(arranged.election, "close");

  await expect(getBar(page, "Amara Okafor, Winner, 2 votes, 66.7%")).toBeVisible();
});

test("an STV count shows its quota and explains the surplus", async ({ campus, phone, page }) => {
  await phone.open(
    await createCountedElection(campus, {
      questions: [buildQuestion("ranked", ["A", "B", "C"], { seats: 2 })],
      ballots: [...repeatBallot(8, "A", "B"), ...repeatBallot(1, "B"), ...repeatBallot(2, "C")],
    }),
  );

  await expect(page.getByText("4 votes win a seat")).toBeVisible();
  await expect(
    page.getByText("A's surplus of 4 votes was passed on: 4 votes moved to B."),
  ).toBeVisible();
  await expect(getBar(page, "B, Elected, 5 votes")).toBeVisible();
});

test("Re-open nominations leaves the seat vacant when it wins", async ({ campus, phone, page }) => {
  const candidates: Schemas["CandidateInput"][] = [
    { name: "Amara Okafor" },
    { name: "Re-open nominations", kind: "reopenNominations" },
  ];
  await phone.open(
    await createCountedElection(campus, {
      questions: [buildQuestion("single", [], { candidates })],
      ballots: [...repeatBallot(1, "Amara Okafor"), ...repeatBallot(2, "Re-open nominations")],
    }),
  );

  await expect(
    page.getByText("Voters chose to re-open nominations, so the seat stays vacant."),
  ).toBeVisible();
  await expect(page.getByText("Winner")).toHaveCount(0);
});

for (const { outcome, yesCount, nonVoterCount } of [
  { outcome: "Passed", yesCount: 4, nonVoterCount: 6 },
  { outcome: "Failed", yesCount: 3, nonVoterCount: 5 },
  { outcome: "Quorum not met", yesCount: 4, nonVoterCount: 7 },
]) {
  test(`an initiative that needs two thirds and 50% turnout shows ${outcome}`, async ({
    campus,
    phone,
    page,
  }) => {
    await phone.open(
      await createCountedElection(campus, {
        type: "initiative",
        passThreshold: { numerator: 2, denominator: 3 },
        minimumTurnoutPercent: 50,
        questions: [buildYesNoQuestion()],
        ballots: [...repeatBallot(yesCount, "Yes"), ...repeatBallot(2, "No")],
        nonVoterCount,
      }),
    );

    await expect(page.getByText(outcome, { exact: true })).toBeVisible();
  });
}

test("a student scrolls to the result of the 100th question", async ({ campus, phone, page }) => {
  const questions = Array.from({ length: 100 }, (_, index) => ({
    ...buildYesNoQuestion(),
    prompt: `Adopt amendment ${index + 1}?`,
  }));
  const ballots = [questions.map((_, index) => [index < 99 ? "Yes" : "No"])];
  await phone.open(await createCountedElection(campus, { type: "initiative", questions, ballots }));
  await page.getByText("Adopt amendment 1?").hover();
  const lastChart = page.getByRole("list", { name: "Adopt amendment 100?" });

  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    await expect(lastChart).toBeVisible({ timeout: 1_000 });
  }).toPass();

  await expect(lastChart.getByRole("listitem").first()).toHaveAccessibleName(/^No, Most votes/);
});
