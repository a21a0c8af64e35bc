import { formatCount } from "@/lib/format";

const ORDINALS = [
  "First",
  "Second",
  "Third",
  "Fourth",
  "Fifth",
  "Sixth",
  "Seventh",
  "Eighth",
  "Ninth",
  "Tenth",
];

function formatRank(rank: number): string {
  const ordinal = ORDINALS[rank - 1];
  return ordinal ? `${ordinal} choice` : `Choice ${rank}`;
}

export const ballot = {
  questionOf: (number: number, total: number): string => `Question ${number} of ${total}`,
  singleHint: "Choose one.",
  multipleHint: (maximum: number): string => `Choose up to ${maximum}.`,
  multipleFullHint: (maximum: number): string =>
    `Choose up to ${maximum}. Untick one to pick another.`,
  rankedHint: "Tap to rank, drag to reorder. Rank as many as you like.",
  seatsHint: (count: number): string => `${formatCount(count, "seat")} to fill.`,
  selectionCount: (count: number, maximum: number): string => `${count} of ${maximum}`,
  selectionsLeft: (count: number): string =>
    count === 0
      ? "That's the maximum. Untick one to pick another."
      : `You can choose ${count} more.`,
  singleSummary: (name: string): string => `Your choice: ${name}`,
  multipleSummary: (count: number, maximum: number): string => `${count} of ${maximum} chosen`,
  rankedSummary: (name: string, rank: number): string => `${formatRank(rank)}: ${name}`,
  abstain: "Abstain",
  abstainDescription: "Skip this question",
  answerRequired: "Make a choice, or choose Abstain.",
  searchCandidates: "Search candidates",
  readStatementOf: (name: string): string => `Read the statement of ${name}`,
  draftSaved: "Your choices are saved on this phone.",

  yourRanking: "Your ranking",
  notRanked: "Not ranked",
  rank: formatRank,
  rankCandidate: (name: string): string => `Rank ${name}`,
  rankedCandidate: (name: string, rank: number): string =>
    `${name}, ${formatRank(rank).toLowerCase()}`,
  removeCandidate: (name: string): string => `Remove ${name} from your ranking`,
  removedCandidate: (name: string): string => `${name} is no longer ranked`,
  moveUp: "Move up",
  moveDown: "Move down",
  remove: "Remove from ranking",

  review: "Review",
  reviewTitle: "Check your ballot",
  reviewSubtitle: "You can't change it after you submit.",
  change: "Change",
  changeAnswer: (prompt: string): string => `Change your answer to ${prompt}`,
  secrecyNote: "Your choices are stored apart from your name. Officers can't see how you voted.",
  submit: "Submit ballot",
  offline: "You need a connection to vote.",
  unconfirmed: "We couldn't confirm your ballot. Submit it again: it will never be counted twice.",
  biometricPrompt: "Confirm your ballot",
  confirmByCode: "Confirm with an e-mailed code instead",
  confirmTitle: "Confirm your ballot",
  confirmMessage: (email: string): string =>
    `Enter the code we sent to ${email}. Your ballot is final once you confirm.`,
  confirmSubmit: "Confirm and submit",
  unavailableMessage: "This ballot can't be submitted.",

  receiptTitle: "You voted",
  receiptLabel: "Your receipt code",
  receiptNote: "It shows that you voted, never how.\nIt is saved in your Dashboard.",
  receiptRecovered: "Your earlier attempt reached us, so that is the ballot that counts.",
  receiptCopied: "Receipt code copied",
  copyReceipt: "Copy receipt code",
  noReceipt: "No receipt yet",
  noReceiptMessage: "You get a receipt code when you vote in this election.",
  backToElections: "Back to Elections",
};
