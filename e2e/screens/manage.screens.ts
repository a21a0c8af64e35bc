import path from "node:path";

import { REPOSITORY_ROOT } from "@/dev/support/settings";

import {
  buildElection,
  buildQuestion,
  buildYesNoQuestion,
  createIdParams,
  defineScreen,
  getData,
  getTimeFromNow,
  HOUR_MS,
  LONG_NAME,
  type Campus,
  type ElectionOptions,
  type Schemas,
} from "../support";
import { getTextbox, pickFile, pressManageTab, pressRow } from "../support/manage-steps";
import { getButton } from "../support/steps";

const LONG_TITLE =
  "Special Election for the Interdisciplinary Graduate and Professional Students' Council 2027";

const QUESTIONS = [
  buildQuestion("ranked", ["Amara Okafor", "Daniel Reyes", "Mei Tanaka"]),
  buildQuestion("multiple", ["Priya Nair", "Leo Martin", "Sofia Rossi"], {
    prompt: "Senators at large",
    seats: 2,
  }),
];

const INITIATIVE: ElectionOptions = {
  title: "Green Fund Referendum",
  type: "initiative",
  passThreshold: { numerator: 2, denominator: 3 },
  minimumTurnoutPercent: 15,
  questions: [buildYesNoQuestion()],
};

const BROKEN_DRAFT: ElectionOptions = {
  title: LONG_TITLE,
  endsAt: getTimeFromNow(-HOUR_MS).toISOString(),
  questions: [
    buildQuestion("single", ["Amara Okafor"]),
    buildQuestion("multiple", ["Leo Martin", "Sofia Rossi"], { prompt: LONG_TITLE, seats: 3 }),
  ],
};

function arrangeElection(suffix = "", options: ElectionOptions = {}) {
  return async (campus: Campus) => {
    const account = await campus.createOfficer();
    const election = await campus.createElection({
      status: "draft",
      officer: account,
      questions: QUESTIONS,
      ...options,
    });
    return { account, election, path: `/manage/elections/${election.id}${suffix}` };
  };
}

/** Five of twelve students have voted, over the past two days. */
function arrangeVotedElection(actions: ("close" | "certify")[] = [], suffix = "") {
  return async (campus: Campus) => {
    const students = await campus.createStudents(11);
    const arranged = await arrangeElection(suffix, { status: "open" })(campus);
    const { account, election } = arranged;
    await campus.setElectionTimes(election, { startsAt: getTimeFromNow(-50 * HOUR_MS) });
    for (const student of students.slice(0, 5)) {
      await campus.castBallot(student, election, [["Mei Tanaka"], []]);
    }
    await campus.runSql("UPDATE participations SET voted_at = now() - random() * interval '48h'");
    await campus.postUpdate(election, "The debate starts at 6 PM.", account);
    for (const action of actions) await campus.runElectionAction(election, action, account);
    return arranged;
  };
}

defineScreen({
  name: "manage",
  arrange: async (campus) => {
    const account = await campus.createAdmin();
    const elections: [string, Schemas["ElectionType"], Schemas["ElectionStatus"]][] = [
      ["Student Government 2027", "studentGovernment", "open"],
      ["Alder Hall Council", "residenceHall", "closed"],
      ["Debate Society Officers", "clubLeadership", "scheduled"],
      [LONG_TITLE, "department", "draft"],
      ["Class of 2028 Representative", "classRep", "certified"],
    ];
    for (const [title, type, status] of elections) {
      const election = await campus.createElection({ title, type, status });
      if (status === "open") await campus.castBallot(account, election, [[]]);
    }
    return { account };
  },
  navigate: pressManageTab,
  readyText: "Ready to certify",
  dataRoute: "/manage/elections",
});

defineScreen({
  name: "manage-empty",
  arrange: async (campus) => ({ account: await campus.createOfficer() }),
  navigate: pressManageTab,
  readyText: "Run your first election",
});

defineScreen({
  name: "manage-unsaved",
  arrange: arrangeElection("/edit"),
  navigate: async (page) => {
    await getTextbox(page, "Title").fill("Student Government 2028");
    await page.goto("/");
    await pressManageTab(page);
  },
  readyText: "Continue editing",
});

defineScreen({ name: "manage-draft", arrange: arrangeElection(), readyText: "Edit draft" });

defineScreen({
  name: "manage-draft-long",
  arrange: arrangeElection("", BROKEN_DRAFT),
  readyText: "See what to fix",
});

defineScreen({
  name: "manage-publish-problems",
  arrange: arrangeElection("", BROKEN_DRAFT),
  navigate: (page) => getButton(page, "Publish").click(),
  readyText: "Not ready to publish",
});

defineScreen({
  name: "manage-scheduled",
  arrange: arrangeElection("", { ...INITIATIVE, status: "scheduled" }),
  readyText: "Return to draft",
});

defineScreen({
  name: "manage-open",
  arrange: arrangeVotedElection(),
  readyText: "Close early",
  dataRoute: "/elections/{id}/management",
});

defineScreen({
  name: "manage-close-sheet",
  arrange: arrangeElection("", { status: "open" }),
  navigate: (page) => getButton(page, "Close early").click(),
  readyText: "Close voting now?",
});

defineScreen({
  name: "manage-menu",
  arrange: arrangeElection(),
  navigate: (page) => getButton(page, "More actions").click(),
  readyText: "Duplicate as a new draft",
});

defineScreen({
  name: "manage-closed",
  arrange: arrangeVotedElection(["close"]),
  readyText: "Certify results",
});

defineScreen({
  name: "manage-preview",
  arrange: arrangeElection("/preview"),
  readyText: "This is a preview.",
});

defineScreen({
  name: "manage-update",
  arrange: arrangeVotedElection([], "/update"),
  readyText: "The debate starts",
});

defineScreen({
  name: "manage-officers",
  arrange: async (campus) => {
    const arranged = await arrangeElection("/officers")(campus);
    for (const displayName of ["Leo Martin", LONG_NAME]) {
      const { email } = (await campus.createOfficer({ displayName })).user;
      const request = { ...createIdParams(arranged.election.id), body: { email } };
      await getData(arranged.account.api.POST("/elections/{id}/officers", request));
    }
    return arranged;
  },
  readyText: "Leo Martin",
  dataRoute: "/elections/{id}/management",
});

defineScreen({
  name: "manage-activity",
  arrange: arrangeVotedElection(["close", "certify"], "/activity"),
  readyText: "Results certified",
  dataRoute: "/elections/{id}/audit-events",
});

defineScreen({
  name: "manage-lists",
  arrange: async (campus) => ({ account: await campus.createOfficer(), path: "/manage/lists" }),
  readyText: "2028",
  dataRoute: "/profile-options",
});

defineScreen({
  name: "manage-list-entry",
  arrange: async (campus) => ({ account: await campus.createOfficer(), path: "/manage/lists" }),
  navigate: async (page) => {
    await page.getByRole("tab", { name: "Halls" }).click();
    await pressRow(page, "Alder Hall");
  },
  readyText: "Edit entry",
});

defineScreen({
  name: "editor-new",
  arrange: async (campus) => ({
    account: await campus.createOfficer(),
    path: "/manage/elections/new/edit",
  }),
  readyText: "Add question",
});

defineScreen({
  name: "editor",
  arrange: arrangeElection("/edit"),
  readyText: "Senators at large",
  dataRoute: "/elections/{id}/management",
});

defineScreen({
  name: "editor-initiative",
  arrange: arrangeElection("/edit", {
    ...INITIATIVE,
    rules: "## Campaigning\n- Spending is capped at **$200**.\n- No posters in libraries.",
  }),
  navigate: (page) => page.getByRole("tab", { name: "Preview" }).click(),
  readyText: "Campaigning",
});

defineScreen({
  name: "editor-leave",
  arrange: arrangeElection(),
  navigate: async (page) => {
    await pressRow(page, "Edit draft");
    await getTextbox(page, "Title").fill("Student Government 2028");
    await getButton(page, "Back").click();
  },
  readyText: "Leave without saving?",
});

defineScreen({
  name: "editor-conflict",
  arrange: arrangeElection("/edit"),
  navigate: async (page, { account, election }) => {
    await getTextbox(page, "Title").fill("Student Government 2028");
    const request = { ...createIdParams(election.id), body: buildElection() };
    await getData(account.api.PUT("/elections/{id}", request));
    await getButton(page, "Save draft").click();
  },
  readyText: "Someone saved a newer version",
});

defineScreen({
  name: "editor-eligibility",
  arrange: arrangeElection("/edit/eligibility", {
    eligibility: {
      classYears: [2028, 2029],
      memberEmails: ["student1@example.edu", "ada@example.edu"],
    },
  }),
  readyText: "1 student matches",
  dataRoute: "/profile-options",
});

defineScreen({
  name: "editor-question",
  arrange: arrangeElection("/edit/questions/1"),
  readyText: "Maximum selections",
});

defineScreen({
  name: "editor-question-initiative",
  arrange: arrangeElection("/edit/questions/0", INITIATIVE),
  readyText: "Options",
});

defineScreen({
  name: "editor-question-many",
  arrange: arrangeElection("/edit/questions/0", {
    questions: [
      buildQuestion("ranked", [
        LONG_NAME,
        ...Array.from({ length: 80 }, (_, index) => `Candidate ${index + 2}`),
      ]),
    ],
  }),
  navigate: (page) => getButton(page, "Edit candidates").click(),
  readyText: "Candidate 2",
});

defineScreen({
  name: "editor-candidate",
  arrange: arrangeElection("/edit/questions/0/candidates/0"),
  readyText: "Add photo",
});

defineScreen({
  name: "editor-candidate-photo",
  arrange: arrangeElection("/edit/questions/0/candidates/0"),
  navigate: (page) => pickFile(page, "Add photo", path.join(REPOSITORY_ROOT, "assets/icon.png")),
  readyText: "Change photo",
});
