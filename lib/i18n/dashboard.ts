import { formatNumber } from "@/lib/format";

export const dashboard = {
  subtitle: "Your voting record",
  participationRate: "Participation rate",
  voted: "Voted",
  missed: "Missed",
  participationSummary: (rate: string, votedCount: number, missedCount: number): string =>
    `Participation rate ${rate}: ${formatNumber(votedCount)} voted, ${formatNumber(missedCount)} missed`,
  history: "History",
  emptyTitle: "Your voting history will appear here.",
  emptyMessage: "Every ballot you cast is listed with its date and receipt code.",
  seeElections: "See elections",
  historyItem: (title: string, date: string, receiptCode: string): string =>
    `${title}, voted ${date}, receipt code ${receiptCode}`,
  copyReceipt: (title: string): string => `Copy receipt code for ${title}`,
  receiptNote: "A receipt code shows that you voted, never how.",

  streak: (count: number): string => `${formatNumber(count)} in a row`,
  longestStreakYet: "Your longest run yet",
  longestStreak: (count: number): string => `Your longest run is ${formatNumber(count)}`,
  streakStarted: "Run started",
  keepStreak: "Vote next time to make it 2",
  noStreak: "Start a new run",
  voteNext: "Vote in the next election",
  comparisons: { above: "Above average", equal: "On average", below: "Below average" },
  campusTurnout: (percent: number): string => `Campus turnout is ${percent}%`,
};
