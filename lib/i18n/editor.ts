import { formatCount, formatList, formatNumber } from "@/lib/format";

const MAX_QUOTED_COUNT = 3;

function quoteItems(items: readonly string[]): string {
  const quoted = items.slice(0, MAX_QUOTED_COUNT).map((item) => `“${item.slice(0, 60)}”`);
  const hiddenCount = items.length - quoted.length;
  return formatList(hiddenCount > 0 ? [...quoted, `${formatNumber(hiddenCount)} more`] : quoted);
}

export const editor = {
  newTitle: "New election",
  editTitle: "Edit election",
  saveDraft: "Save draft",
  waitingForPhoto: "Uploading a photo…",
  saved: "Draft saved",
  restored: "We kept your unsaved changes. Save the draft to share them with other officers.",

  title: "Title",
  titleRequired: "Give the election a title.",
  type: "Type",
  description: "Description",
  descriptionHint: "A sentence or two on what students are deciding.",
  rules: "Rules",
  rulesHint: "Markdown works: # heading, **bold**, - list.",
  rulesModes: { write: "Write", preview: "Preview" },
  rulesModeLabel: "Write or preview the rules",
  noRules: "Nothing to preview yet.",

  schedule: "Schedule",
  startsAt: "Voting opens",
  endsAt: "Voting closes",
  endBeforeStart: "Voting must close after it opens.",
  campusTime: (timeZone: string): string =>
    `Times are in campus time (${timeZone.replaceAll("_", " ")}).`,

  results: "Results",
  visibilities: {
    afterClose: {
      label: "After voting closes",
      description: "Everyone, officers included, sees only turnout until then.",
    },
    live: {
      label: "Live",
      description: "Counts appear during voting, in batches that keep ballots secret.",
    },
  },

  passing: "To pass",
  passThreshold: "Pass threshold",
  passThresholds: {
    "": "None",
    "1/2": "Majority",
    "3/5": "Three fifths",
    "2/3": "Two thirds",
    "3/4": "Three quarters",
  },
  passThresholdHint: "The share of Yes among Yes and No votes.",
  minimumTurnout: "Minimum turnout (%)",
  minimumTurnoutHint: "Optional. Below it, the result is “Quorum not met”.",
  minimumTurnoutInvalid: "Enter a whole number from 1 to 100, or leave it empty.",

  voters: "Voters",
  whoCanVote: "Who can vote",
  allStudents: "All students",
  filterHint: "Leave a group empty to allow everyone. A student must match every group you use.",
  noOptions: "This list is empty. Add entries in Manage, under Campus lists.",
  matchCount: (count: number): string =>
    `${formatCount(count, "student")} ${count === 1 ? "matches" : "match"}`,
  counting: "Counting…",
  countSources: { roster: "From the registrar's roster", accounts: "Of those registered so far" },
  countUnavailable: "We couldn't count the students",
  selfReported: (fields: string[]): string =>
    `Students entered their own ${formatList(fields)}. Nobody has checked ${fields.length === 1 ? "it" : "them"} against the registrar's records.`,
  selfReportedTitle: "As students entered them",
  selfReportedFields: { classYear: "year", department: "department", residenceHall: "hall" },
  members: "Club members",
  membersPlaceholder: "Paste e-mail addresses",
  membersHint: "Optional. Paste from a spreadsheet or an e-mail. Only these students can vote.",
  memberCount: (count: number): string => formatCount(count, "address", "addresses"),
  unknownMembers: (count: number, hasRoster: boolean): string =>
    hasRoster
      ? `${formatCount(count, "address is", "addresses are")} not on the roster and can't vote.`
      : `${formatCount(count, "address has", "addresses have")} no account yet. They can vote once they sign up.`,
  skippedLines: (lines: string[]): string => `Left out, with no address: ${quoteItems(lines)}.`,
  malformedMembers: (emails: string[]): string => `Fix or remove ${quoteItems(emails)}.`,
  noMembersFound: "We found no e-mail address here. Paste the addresses or clear the box.",
  tooManyMembers: (maximum: number): string =>
    `A list holds up to ${formatNumber(maximum)} addresses.`,

  questions: "Questions",
  addQuestion: "Add question",
  questionTitle: (index: number): string => `Question ${index + 1}`,
  untitledQuestion: "Untitled question",
  questionLimit: (maximum: number): string => `An election holds up to ${maximum} questions.`,
  prompt: "Prompt",
  promptHint: "The post to fill, or the question to decide.",
  method: "Voting method",
  methodDescriptions: {
    single: "Voters pick one. The most votes win.",
    multiple: "Voters pick several. The most votes win.",
    ranked: "Voters rank. Votes move to next choices.",
  },
  seats: "Seats",
  seatsDescription: "How many candidates win",
  transferableSeats: "Counted by single transferable vote",
  maxSelections: "Maximum selections",
  maxSelectionsDescription: "How many a voter may pick",
  increase: (label: string): string => `Increase ${label.toLowerCase()}`,
  decrease: (label: string): string => `Decrease ${label.toLowerCase()}`,

  candidates: "Candidates",
  options: "Options",
  candidateCount: (count: number): string => formatCount(count, "candidate"),
  yesOrNo: "Yes or No",
  yesOrNoDescription: "Voters decide a proposal instead of choosing candidates.",
  addCandidate: "Add candidate",
  addAnother: "Add another",
  unnamedCandidate: "Unnamed candidate",
  candidateLimit: (maximum: number): string => `A question holds up to ${maximum} candidates.`,
  orderNote: "Each voter sees the candidates in a random order. Your order is used in results.",
  optionNames: { yes: "Yes", no: "No", reopenNominations: "Re-open nominations" },
  reopenDescription: "Lets an unopposed post run. If it wins, the seat stays vacant.",
  candidate: "Candidate",
  option: "Option",
  name: "Name",
  statement: "Statement",
  statementHint: "The first line appears on the ballot, under the name.",
  addPhoto: "Add photo",
  changePhoto: "Change photo",
  removePhoto: "Remove photo",

  editList: "Edit",
  editListLabel: (list: string): string => `Edit ${list.toLowerCase()}`,
  finishListLabel: (list: string): string => `Done editing ${list.toLowerCase()}`,
  moveUp: (name: string): string => `Move ${name} up`,
  moveDown: (name: string): string => `Move ${name} down`,
  moved: (name: string, index: number): string => `${name} is now number ${index + 1}`,
  removeItem: (name: string): string => `Remove ${name}`,
  removeTitle: "Remove from the ballot?",
  removeMessage: (name: string): string =>
    `“${name}” and everything entered for it will be removed.`,

  leaveTitle: "Leave without saving?",
  leaveMessage: "You can keep your changes on this phone and finish later from Manage.",
  finishLater: "Finish later",

  conflicts: {
    stale: {
      title: "Someone saved a newer version",
      message:
        "This draft changed after you started editing, so we didn't save over it. Your changes are still on this phone.",
    },
    locked: {
      title: "This draft can't be edited now",
      message:
        "It was published or deleted, or you no longer manage it. Your changes are still on this phone.",
    },
  },
  saveAsCopy: "Save mine as a new draft",
  replaceTheirs: "Replace their version",
  discardMine: "Discard my changes",
};
