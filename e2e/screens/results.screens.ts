import {
  buildQuestion,
  buildYesNoQuestion,
  defineScreen,
  getTimeFromNow,
  HOUR_MS,
  LONG_NAME,
  type Campus,
} from "../support";
import { createCountedElection, repeatBallot } from "../support/counted-election";

const [MEI, AMARA, DANIEL, JONAS] = ["Mei Tanaka", "Amara Okafor", "Daniel Reyes", "Jonas Weber"];
const PRESIDENT = buildQuestion("ranked", [AMARA, DANIEL, JONAS, MEI]);
const RUNOFF_BALLOTS = [
  ...repeatBallot(13, MEI),
  ...repeatBallot(14, AMARA),
  ...repeatBallot(5, DANIEL, MEI),
  ...repeatBallot(2, DANIEL, AMARA),
  ...repeatBallot(2, DANIEL),
  ...repeatBallot(3, JONAS, MEI),
  ...repeatBallot(2),
];

const FIRST_NAMES = ["Amara", "Daniel", "Mei", "Jonas", "Priya", "Leo", "Sofia", "Omar", "Hana"];
const LAST_NAMES = [
  "Okafor",
  "Reyes",
  "Tanaka",
  "Weber",
  "Nair",
  "Martin",
  "Rossi",
  "Haddad",
  "Kim",
];
const SENATE_NAMES = LAST_NAMES.flatMap((_, offset) =>
  FIRST_NAMES.map((first, index) => `${first} ${LAST_NAMES[(index + offset) % 9]}`),
);

/** Returns `count` ballots whose choices depend on the voter's index. */
function generateBallots(count: number, getChoices: (index: number) => string[][]) {
  return Array.from({ length: count }, (_, index) => getChoices(index));
}

async function createCertifiedElection(campus: Campus) {
  return createCountedElection(campus, {
    officer: await campus.createOfficer(),
    status: "certified",
    questions: [PRESIDENT],
    ballots: RUNOFF_BALLOTS,
    nonVoterCount: 20,
  });
}

function createSenateElection(campus: Campus) {
  return createCountedElection(campus, {
    title: "Student Senate 2027",
    questions: [buildQuestion("ranked", SENATE_NAMES, { prompt: "Senators", seats: 20 })],
    ballots: generateBallots(110, (index) => {
      const first = Math.floor(81 * (index / 110) ** 2.2);
      const step = 1 + (index % 8);
      return [Array.from({ length: 8 }, (_, rank) => SENATE_NAMES[(first + rank * step) % 81])];
    }),
  });
}

defineScreen({
  name: "results-certified",
  arrange: createCertifiedElection,
  readyText: "Winner",
  dataRoute: "/elections/{id}/results",
});

defineScreen({
  name: "results-live",
  arrange: (campus) =>
    createCountedElection(campus, {
      status: "open",
      resultsVisibility: "live",
      questions: [PRESIDENT, { ...PRESIDENT, prompt: "Senators", seats: 2 }],
      ballots: RUNOFF_BALLOTS.map(([choices]) => [choices, choices.toReversed()]),
      nonVoterCount: 10,
    }),
  readyText: "counted so far",
});

defineScreen({
  name: "results-until-close",
  arrange: async (campus) => {
    const arranged = await createCountedElection(campus, {
      status: "open",
      ballots: repeatBallot(3, AMARA),
      nonVoterCount: 3,
    });
    await campus.createStudents(2);
    return arranged;
  },
  readyText: "Results appear when voting closes",
});

defineScreen({
  name: "results-first-batch",
  arrange: (campus) =>
    createCountedElection(campus, { status: "open", resultsVisibility: "live", ballots: [] }),
  readyText: "No ballots counted yet",
});

defineScreen({
  name: "results-long-text",
  arrange: (campus) =>
    createCountedElection(campus, {
      title: "Graduate and Professional Student Association Executive Committee Special Election",
      questions: [
        buildQuestion("multiple", [AMARA, LONG_NAME, "李明 <b>'=🎓"], {
          prompt: "Representatives to the Committee on Interdisciplinary Undergraduate Research",
          seats: 2,
        }),
        buildQuestion("single", [], {
          prompt: "Treasurer",
          candidates: [{ name: JONAS }, { name: "Re-open nominations", kind: "reopenNominations" }],
        }),
        buildQuestion("ranked", [MEI, DANIEL], { prompt: "Secretary" }),
      ],
      ballots: generateBallots(6, (index) => [
        [LONG_NAME, index % 2 ? AMARA : "李明 <b>'=🎓"],
        [index < 2 ? JONAS : "Re-open nominations"],
        [],
      ]),
    }),
  readyText: "tied for the last seat",
});

defineScreen({
  name: "results-initiative",
  arrange: (campus) =>
    createCountedElection(campus, {
      title: "Green Fund Referendum",
      type: "initiative",
      passThreshold: { numerator: 2, denominator: 3 },
      questions: ["Create a Green Fund?", "Raise the activity fee by $5?"].map(buildYesNoQuestion),
      ballots: generateBallots(9, (index) => [
        [index < 7 ? "Yes" : "No"],
        [index < 5 ? "Yes" : "No"],
      ]),
    }),
  readyText: "Passed",
});

defineScreen({
  name: "results-81-candidates",
  arrange: createSenateElection,
  readyText: "win a seat",
});

defineScreen({
  name: "results-81-candidates-round-2",
  arrange: createSenateElection,
  navigate: async (page) => {
    await page.getByRole("button", { name: "First round" }).click();
    await page.getByRole("button", { name: "Next round" }).click();
  },
  readyText: "was passed on",
});

defineScreen({
  name: "results-100-questions",
  arrange: (campus) =>
    createCountedElection(campus, {
      title: "Constitutional Amendments",
      type: "initiative",
      questions: Array.from({ length: 100 }, (_, index) =>
        buildYesNoQuestion(`Adopt amendment ${index + 1}?`),
      ),
      ballots: generateBallots(5, (voterIndex) =>
        Array.from({ length: 100 }, (_, index) => [voterIndex <= index % 5 ? "No" : "Yes"]),
      ),
    }),
  readyText: "Adopt amendment 1?",
});

defineScreen({
  name: "recount",
  arrange: async (campus) => {
    const { election, account } = await createCertifiedElection(campus);
    return { account, path: `/elections/${election.id}/recount` };
  },
  readyText: "Recount command",
  dataRoute: "/elections/{id}/results",
});

defineScreen({
  name: "turnout",
  arrange: async (campus) => {
    const groups = await Promise.all([
      campus.createStudents(14, { classYear: 2027, department: "History" }),
      campus.createStudents(12, { classYear: 2028, residenceHall: "Birch Hall" }),
      campus.createStudents(11, { classYear: 2029, residenceHall: null }),
    ]);
    const election = await campus.createElection();
    const voters = groups.flatMap((students, index) => students.slice(0, 10 - 3 * index));
    await Promise.all(voters.map((voter) => campus.castBallot(voter, election, [[AMARA]])));
    await campus.setElectionTimes(election, { startsAt: getTimeFromNow(-56 * HOUR_MS) });
    await campus.runSql(
      "UPDATE participations SET voted_at = now() - interval '55 hours' * sqrt(random())",
    );
    await campus.runElectionAction(election, "close");
    return { account: voters[0], path: `/elections/${election.id}/turnout` };
  },
  readyText: "Busiest hour",
  dataRoute: "/elections/{id}/turnout",
});
