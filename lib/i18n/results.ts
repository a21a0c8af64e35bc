import { formatCount, formatList, formatNumber, formatPercent, formatVotes } from "@/lib/format";

const MAX_LISTED_NAME_COUNT = 6;

function listNames(names: string[]): string {
  if (names.length <= MAX_LISTED_NAME_COUNT) return formatList(names);
  const listed = names.slice(0, MAX_LISTED_NAME_COUNT - 1);
  return formatList([...listed, formatCount(names.length - listed.length, "other")]);
}

function describeVotes(votes: number): string {
  const text = formatVotes(votes);
  return `${text} ${text === "1" ? "vote" : "votes"}`;
}

function selectVerb(names: string[], singular: string, plural: string): string {
  return names.length === 1 ? singular : plural;
}

const rounds = {
  provisional: "From the ballots counted so far",
  wasEliminated: (names: string[]): string =>
    `${listNames(names)} ${selectVerb(names, "was eliminated", "were eliminated together")}`,
  surplusPassedOn: (name: string, surplus: number): string =>
    `${name}'s surplus of ${describeVotes(surplus)} was passed on`,
  firstGain: (votes: number, name: string): string => `${describeVotes(votes)} moved to ${name}`,
  nextGain: (votes: number, name: string): string => `${formatVotes(votes)} to ${name}`,
  others: (count: number): string => formatCount(count, "other"),
  transfer: (cause: string, gains: string[]): string =>
    gains.length > 0 ? `${cause}: ${formatList(gains)}.` : `${cause}, and no votes moved.`,
  exhausted: (votes: number): string => `${describeVotes(votes)} had no further choice.`,
  exhaustedOrTruncated: (votes: number): string =>
    `${describeVotes(votes)} had no further choice or fell to rounding.`,

  hasMajority: (name: string, activeCount: number): string =>
    `${name} has more than half of the ${formatCount(activeCount, "ballot")} still in play.`,
  hasFirstChoiceMajority: (name: string): string =>
    `${name} has more than half of the first choices.`,
  noMajority: "Nobody has more than half.",
  hasFewest: (name: string): string => `${name} has the fewest votes and is eliminated.`,
  tiedForFewest: (names: string[]): string =>
    `${listNames(names)} are tied for the fewest votes, so they are eliminated together.`,
  allTied: (names: string[], votes: number): string =>
    `${listNames(names)} have ${describeVotes(votes)} each, so nobody else can be eliminated.`,

  reachesQuota: (names: string[], quota: number): string =>
    `${listNames(names)} ${selectVerb(names, "reaches", "reach")} the quota of ${formatNumber(quota)} and ${selectVerb(names, "is", "are")} elected.`,
  fillsLastSeats: (names: string[]): string =>
    `${listNames(names)} ${selectVerb(names, "is", "are")} elected without the quota, as nobody else is left for the remaining ${selectVerb(names, "seat", "seats")}.`,
  surplusMovesNext: (name: string, surplus: number): string =>
    `${name} has ${describeVotes(surplus)} more than needed, which ${surplus === 1 ? "moves" : "move"} next.`,
  tieBreaks: {
    earlierRound: {
      fewest: (names: string[], name: string): string =>
        `${listNames(names)} are tied for the fewest votes. ${name} had fewer in an earlier round and is eliminated.`,
      surplus: (names: string[], name: string): string =>
        `${listNames(names)} have equal surpluses. ${name} had more votes in an earlier round, so that surplus moves first.`,
    },
    lot: {
      fewest: (names: string[], name: string): string =>
        `${listNames(names)} are tied for the fewest votes. No earlier round settles it, so ${name} is eliminated by lot.`,
      surplus: (names: string[], name: string): string =>
        `${listNames(names)} have equal surpluses. No earlier round settles it, so ${name}'s moves first by lot.`,
    },
  },
};

const notices = {
  outcomes: { passed: "Passed", failed: "Failed", quorumNotMet: "Quorum not met" },
  neededMajority: "It needed more Yes than No votes.",
  neededShare: (numerator: number, denominator: number): string =>
    `It needed at least ${numerator}/${denominator} of the votes to be Yes.`,
  neededTurnout: (percent: number, ballotCount: number, voterCount: number): string =>
    `It needed ${percent}% turnout to count, and ${formatNumber(ballotCount)} of ${formatNumber(voterCount)} voted.`,
  tie: "Tie",
  tiedSoFar: "Tied so far",
  tied: (names: string[]): string => `${listNames(names)} are tied.`,
  tiedForSeats: (names: string[], seatCount: number): string =>
    `${listNames(names)} are tied for the last ${seatCount === 1 ? "seat" : `${seatCount} seats`}.`,
  vacant: "Seat vacant",
  vacantMessage: (seatCount: number): string =>
    `Voters chose to re-open nominations, so ${seatCount === 1 ? "the seat stays" : "one seat stays"} vacant.`,
  noWinner: "No winner",
  noAnswers: "Nobody answered this question.",
  noAnswersYet: "No counted ballot has answered this question yet.",
  unfilled: (seatCount: number): string => `${formatCount(seatCount, "seat")} unfilled`,
  unfilledMessage: "No other candidate received a vote.",
  firstPreferencesOnly: "First choices only. Transfers are counted when voting closes.",
};

export const results = {
  title: "Results",
  live: "Live",
  notCertified: "Not certified yet",
  countedSoFar: (countedCount: number, ballotCount: number): string =>
    `${formatNumber(countedCount)} of ${formatCount(ballotCount, "ballot")} counted so far`,
  batchNote: "Counted in shuffled batches, to keep votes secret.",
  hiddenTitles: {
    notOpenYet: "Voting hasn't opened",
    untilClose: "Results appear when voting closes",
    awaitingFirstBatch: "No ballots counted yet",
  },
  hiddenMessages: {
    notOpenYet: "Turnout appears here once it does.",
    untilClose: "Until then nobody can see the count, not even the officers.",
    awaitingFirstBatch:
      "To keep votes secret, ballots are counted in shuffled batches. The chart appears after the first 30.",
  },
  countingTitle: "Counting the ballots",
  countingMessage: "Voting has closed. The results will appear here in a moment.",

  roundsLabel: (prompt: string): string => `Rounds of ${prompt}`,
  round: (number: number): string => `Round ${number}`,
  ofRounds: (count: number): string => `of ${count}`,
  finalRound: "Final",
  goToRound: {
    first: "First round",
    previous: "Previous round",
    next: "Next round",
    last: "Last round",
  },
  standings: {
    winner: "Winner",
    elected: "Elected",
    mostVotes: "Most votes",
    leading: "Leading",
    tied: "Tied",
    vacant: "Seat vacant",
    eliminated: "Eliminated",
    lowest: "Fewest votes",
  },
  outInRound: (number: number): string => `Out in round ${number}`,
  votes: (votes: number, percent: number | null): string =>
    percent === null ? describeVotes(votes) : `${describeVotes(votes)}, ${formatPercent(percent)}`,
  showFewer: "Show fewer",
  quota: (votes: number): string =>
    `The line marks the quota: ${describeVotes(votes)} win${votes === 1 ? "s" : ""} a seat.`,
  answered: (count: number): string => `${formatNumber(count)} answered`,
  exhaustedTotal: (votes: number): string => `${formatVotes(votes)} ran out of choices`,
  abstained: (count: number): string => `${formatNumber(count)} abstained`,
  rounds,
  notices,

  certifiedBy: (name: string | null): string => `Certified by ${name ?? "an election officer"}`,
  reconciliation: (ballotCount: number, participationCount: number): string =>
    `${formatCount(ballotCount, "ballot")} for ${formatCount(participationCount, "student")} who voted. A recount gave the same result.`,
  digest: "SHA-256 digest of the exports",
  lotSeed: "Seed for drawing lots",
  copyValue: (label: string): string => `Copy: ${label}`,
  copied: "Copied",

  exportLabel: "Export and recount",
  exportDescription: "Check the count yourself",
  exportTitle: "Export",
  exportSubtitle:
    "Anyone can repeat the count. The ballot files name no voter, and OpenSTV and OpaVote read them too.",
  exportResults: "Export results",
  exportAction: "Export",
  exportFile: (fileName: string): string => `Export ${fileName}`,
  allResults: "All results",
  csvDescription: "Spreadsheet",
  recountCommand: "Recount command",
  digestCommand: "Command that gives the digest",
  exportClosedTitle: "Available when voting closes",
  exportClosedMessage: "Then anyone can export the anonymous ballots and repeat the count.",
};
