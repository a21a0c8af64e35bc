import { formatCount, formatList, formatNumber, formatPercent } from "@/lib/format";

export const election = {
  types: {
    studentGovernment: "Student government",
    classRep: "Class representative",
    clubLeadership: "Club leadership",
    department: "Department",
    residenceHall: "Residence hall",
    initiative: "Campus initiative",
  },
  statuses: {
    draft: "Draft",
    scheduled: "Scheduled",
    open: "Open",
    closed: "Closed",
    certified: "Certified",
  },
  methods: {
    single: "Single choice",
    multiple: "Multiple choice",
    ranked: "Ranked choice",
  },
  questionCount: (count: number): string => formatCount(count, "question").replace(" ", "\u00a0"),
  seatCount: (count: number): string => formatCount(count, "seat"),
  turnout: (percent: number): string => `${formatPercent(percent)} turnout`,
  classYears: (years: string[]): string => `Class of ${formatList(years, "or")}`,

  segmentsLabel: "Elections by status",
  segments: { open: "Open", upcoming: "Upcoming", closed: "Closed" },
  listSubtitle: "Have your say on campus",
  awaitingVote: (count: number): string =>
    `${formatNumber(count)} ${count === 1 ? "is" : "are"} waiting for your vote`,
  nothingToVoteOn: "Nothing to vote on right now",
  emptyTitle: "No elections yet.",
  emptyMessages: {
    open: "We'll let you know as soon as one opens.",
    upcoming: "Elections appear here once they are scheduled.",
    closed: "Results appear here once voting ends.",
  },

  eligible: "Eligible",
  notEligible: "Not eligible",
  voted: "Voted",
  alreadyVoted: "Already voted",
  opensAt: (time: string): string => `Opens ${time}`,
  closesAt: (time: string): string => `Closes ${time}`,
  closesIn: (duration: string): string => `Closes in ${duration}`,
  closedOn: (date: string): string => `Closed ${date}`,
  notPublished: "Not published yet",

  vote: "Vote",
  continueBallot: "Continue your ballot",
  seeResults: "See results",
  yourReceipt: "Your receipt",
  shareLabel: "Share this election",
  everyoneEligible: "All students can vote",
  whoCanVote: "Who can vote",
  listedMembers: "Listed members",
  turnoutSoFar: (percent: number): string => `${formatPercent(percent)} turnout so far`,
  visibility: {
    live: "Results are shown live",
    afterClose: "Results are shown when voting closes",
  },
  passesByMajority: "Passes with more Yes than No votes",
  passesByShare: (numerator: number, denominator: number): string =>
    `Passes if at least ${numerator}/${denominator} of the votes are Yes`,
  minimumTurnout: (percent: number): string => `Counts only if turnout reaches ${percent}%`,
  rules: "Rules",
  noRules: "The officers set no extra rules for this election.",
  howVotesAreCounted: "How votes are counted",
  counting: {
    single: "You choose one option. The most votes win, and a tie is reported as a tie.",
    multiple:
      "You choose several candidates, and each gets one vote. Those with the most votes fill the seats.",
    ranked:
      "You rank as many candidates as you like. Until someone has more than half of the votes, the last-placed candidate is eliminated and their ballots move to the next choice.",
    rankedSeats:
      "You rank as many candidates as you like. A candidate who reaches the quota is elected. Their spare votes, and the votes of eliminated candidates, move to the next choice.",
  },
  rankedSeatsMethod: "Ranked choice, several seats",
  abstainingNote: "You can abstain on any question. That counts toward turnout and for no one.",
  instructions: {
    single: "Choose one",
    multiple: (maximum: number): string => `Choose up to ${maximum}`,
    ranked: "Rank your choices",
  },
  readMore: "Read more",
  showAll: (count: number): string => `Show all ${formatNumber(count)}`,
  randomOrderNote: "Each voter sees the candidates in their own random order.",
  updates: "Updates",

  candidate: "Candidate",
  runningFor: "Running for",
  statement: "Statement",
  noStatement: "No statement was provided.",
  reopenDescription: "Leave the seat vacant and ask for new candidates",
};
