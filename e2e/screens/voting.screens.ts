import path from "node:path";

import type { Page } from "@playwright/test";

import { REPOSITORY_ROOT } from "@/dev/support/settings";

import {
  buildQuestion,
  buildYesNoQuestion,
  defineScreen,
  expect,
  getTimeFromNow,
  HOUR_MS,
  LONG_NAME,
  type Campus,
  type ElectionOptions,
  type Schemas,
} from "../support";
import { getButton } from "../support/steps";

const LONG_TEXT =
  "Every student deserves a campus that listens, and I will publish each vote I cast. ".repeat(6);

function buildCandidates(statementsByName: Record<string, string>) {
  return Object.entries(statementsByName).map(([name, statement]) => ({ name, statement }));
}

const PRESIDENT = buildQuestion("ranked", [], {
  candidates: buildCandidates({
    "Amara Okafor": `Late buses and a 24-hour library\n\n${LONG_TEXT}`,
    "Daniel Reyes": "Fair funding for every club",
    "Mei Tanaka": "Counseling without the wait",
    "Jonas Weber": "Cheaper meal plans",
  }),
});

const SENATORS = buildQuestion("multiple", [], {
  prompt: "Senators at large",
  seats: 2,
  candidates: buildCandidates({
    "Priya Nair": "Junior, Economics",
    "Leo Martin": "Sophomore, History",
    "Sofia Rossi": "Senior, Biology",
    "Omar Haddad": "Junior, Engineering",
  }),
});

const FEE = buildYesNoQuestion();

const RULES = `## Who can vote
Every enrolled student has **one** ballot.

## Campaigning
- No campaigning within 50 feet of a library.
- Spending is capped at $200.

Read the [full bylaws](https://example.edu/bylaws).`;

const STUDENT_GOVERNMENT = { questions: [PRESIDENT, SENATORS, FEE], rules: RULES };

const GREEN_FUND = {
  title: "Green Fund Referendum",
  type: "initiative",
  description: "Fund solar panels and bike repair stations from the activity fee.",
  passThreshold: { numerator: 2, denominator: 3 },
  minimumTurnoutPercent: 20,
  questions: [FEE],
} satisfies Partial<Schemas["ElectionInput"]>;

const LONG_ELECTION = {
  title: "Graduate and Professional Students' Representative Assembly Special Election",
  description: LONG_TEXT,
  eligibility: { classYears: [2027, 2028, 2029], departments: ["Biology", "History"] },
  questions: [
    buildQuestion("ranked", [], {
      prompt: "Representatives to the Assembly for the coming two academic years",
      seats: 20,
      candidates: [
        { name: LONG_NAME, statement: LONG_TEXT },
        ...Array.from({ length: 79 }, (_, index) => ({ name: `Candidate ${index + 1}` })),
        { name: "Re-open nominations", kind: "reopenNominations" as const },
      ],
    }),
  ],
};

function arrangeElection(options: ElectionOptions, subpath = "") {
  return async (campus: Campus) => {
    const account = await campus.createStudent();
    const election = await campus.createElection(options);
    return { account, election, path: `/elections/${election.id}${subpath}` };
  };
}

function arrangeVotedElection(subpath: string) {
  return async (campus: Campus) => {
    const arranged = await arrangeElection(GREEN_FUND, subpath)(campus);
    await campus.castBallot(arranged.account, arranged.election, [["Yes"]]);
    return arranged;
  };
}

const arrangeBallot = arrangeElection(STUDENT_GOVERNMENT, "/ballot");

/** Gives the first candidate for President a photo. */
function arrangeElectionWithPhoto(subpath = "") {
  return async (campus: Campus) => {
    const photoId = await campus.uploadPhoto(path.join(REPOSITORY_ROOT, "assets/icon.png"));
    const [first, ...others] = PRESIDENT.candidates!;
    const questions = [{ ...PRESIDENT, candidates: [{ ...first, photoId }, ...others] }];
    return arrangeElection({ questions }, subpath)(campus);
  };
}

function waitForPhoto(page: Page) {
  return expect(page.locator("img[alt='Amara Okafor']").last()).not.toHaveJSProperty(
    "naturalWidth",
    0,
  );
}

async function answerRankedQuestion(page: Page) {
  await getButton(page, "Rank Mei Tanaka").click();
  await getButton(page, "Rank Amara Okafor").click();
}

async function answerMultipleQuestion(page: Page) {
  await answerRankedQuestion(page);
  await getButton(page, "Next").click();
  await page.getByRole("checkbox", { name: "Priya Nair" }).click();
  await page.getByRole("checkbox", { name: "Sofia Rossi" }).click();
}

async function answerSingleQuestion(page: Page) {
  await answerMultipleQuestion(page);
  await getButton(page, "Next").click();
  await page.getByRole("radio", { name: "Abstain" }).click();
}

async function openReview(page: Page) {
  await answerSingleQuestion(page);
  await getButton(page, "Review").click();
}

defineScreen({
  name: "elections",
  async arrange(campus) {
    const [account, ...others] = await campus.createStudents(7);
    const government = await campus.createElection(STUDENT_GOVERNMENT);
    await campus.setElectionTimes(government, { endsAt: getTimeFromNow(5.5 * HOUR_MS) });
    for (const voter of others.slice(0, 3))
      await campus.castBallot(voter, government, [[], [], []]);
    await campus.castBallot(account, await campus.createElection(GREEN_FUND), [["Yes"]]);
    await campus.createElection({
      title: "Birch Hall Council",
      type: "residenceHall",
      eligibility: { halls: ["Birch Hall"] },
    });
    await campus.createElection({ ...LONG_ELECTION, type: "department" });
    await campus.createElection({ title: "Debate Society", status: "scheduled" });
    return { account };
  },
  readyText: "Green Fund Referendum",
  dataRoute: "/elections",
});

defineScreen({
  name: "elections-empty",
  arrange: async (campus) => ({ account: await campus.createOfficer() }),
  readyText: "No elections yet.",
});

defineScreen({
  name: "election-detail",
  async arrange(campus) {
    const arranged = await arrangeElection(STUDENT_GOVERNMENT)(campus);
    await campus.postUpdate(arranged.election);
    return arranged;
  },
  readyText: "All students can vote",
  dataRoute: "/elections/{id}",
});

defineScreen({
  name: "election-detail-voted",
  arrange: arrangeVotedElection(""),
  readyText: "Already voted",
});

defineScreen({
  name: "election-detail-long",
  arrange: arrangeElection({ ...LONG_ELECTION, status: "scheduled" }),
  readyText: "Show all 81",
});

defineScreen({
  name: "election-rules",
  arrange: arrangeElection(STUDENT_GOVERNMENT, "/rules"),
  readyText: "Campaigning",
});

defineScreen({
  name: "candidate-detail",
  arrange: arrangeElection(STUDENT_GOVERNMENT),
  navigate: (page) => page.getByRole("button", { name: "Amara Okafor" }).click(),
  readyText: "Running for",
});

defineScreen({
  name: "candidate-detail-photo",
  arrange: arrangeElectionWithPhoto(),
  async navigate(page) {
    await page.getByRole("button", { name: "Amara Okafor" }).click();
    await waitForPhoto(page);
  },
  readyText: "Running for",
});

defineScreen({
  name: "ballot-photo",
  arrange: arrangeElectionWithPhoto("/ballot"),
  navigate: waitForPhoto,
  readyText: "Not ranked",
});

defineScreen({
  name: "ballot-ranked",
  arrange: arrangeBallot,
  navigate: answerRankedQuestion,
  readyText: "Second choice",
});

defineScreen({
  name: "ballot-multiple",
  arrange: arrangeBallot,
  navigate: answerMultipleQuestion,
  readyText: "2 of 2",
});

defineScreen({
  name: "ballot-single",
  arrange: arrangeBallot,
  navigate: answerSingleQuestion,
  readyText: "Question 3 of 3",
});

defineScreen({
  name: "ballot-long",
  arrange: arrangeElection(LONG_ELECTION, "/ballot"),
  async navigate(page) {
    await getButton(page, `Rank ${LONG_NAME}`).click();
    await page.getByText("20 seats to fill.").scrollIntoViewIfNeeded();
  },
  readyText: "First choice",
});

defineScreen({
  name: "ballot-statement",
  arrange: arrangeBallot,
  async navigate(page) {
    await answerRankedQuestion(page);
    await getButton(page, "Amara Okafor, second choice").click();
    await getButton(page, "Move up").hover();
  },
  readyText: "Move up",
});

defineScreen({
  name: "ballot-review",
  arrange: arrangeBallot,
  navigate: openReview,
  readyText: "Check your ballot",
});

defineScreen({
  name: "ballot-review-offline",
  arrange: arrangeBallot,
  async navigate(page, { phone }) {
    await openReview(page);
    await phone.setOffline(true);
  },
  readyText: "You need a connection to vote.",
});

defineScreen({
  name: "ballot-code",
  arrange: arrangeBallot,
  async navigate(page) {
    await openReview(page);
    await getButton(page, "Confirm with an e-mailed code instead").click();
    await page.getByLabel("6-digit code").hover();
  },
  readyText: "Confirm and submit",
});

defineScreen({
  name: "ballot-unavailable",
  arrange: arrangeVotedElection("/ballot"),
  readyText: "This ballot can't be submitted.",
});

defineScreen({
  name: "receipt",
  arrange: arrangeVotedElection("/receipt?outcome=cast"),
  readyText: "You voted",
});
