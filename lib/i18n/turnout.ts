import { formatCount, formatNumber } from "@/lib/format";

export const turnout = {
  title: "Turnout",
  summary: (ballotCount: number, voterCount: number): string =>
    `${formatNumber(ballotCount)} of ${formatCount(voterCount, "eligible student")}`,
  lateRegistrations: (count: number): string =>
    `Includes ${formatNumber(count)} who registered after voting opened`,
  breakdownLink: "By hour and group",
  byHour: "By hour",
  chartDescription: (total: number, busiestHour: string, busiestCount: number): string =>
    `${formatCount(total, "ballot")} over time. The busiest hour began ${busiestHour}, with ${formatNumber(busiestCount)}.`,
  noBallots: "No ballots have been cast.",
  busiestHour: "Busiest hour",
  ballotCount: (count: number): string => formatCount(count, "ballot"),
  showHours: "Show each hour",
  hideHours: "Hide hours",
  groups: {
    byClassYear: "Class year",
    byDepartment: "Department",
    byHall: "Residence hall",
  },
  combinedGroups: "Smaller groups, combined",
  withoutGroup: "Not given",
  groupCount: (ballotCount: number, voterCount: number): string =>
    `${formatNumber(ballotCount)} of ${formatNumber(voterCount)}`,
  privacyNote: "This shows how many took part, never how they voted. Groups under 10 are combined.",
  notOpenTitle: "Voting hasn't opened",
  notOpenMessage: "Turnout appears here once it does.",
  hiddenTitle: "Available when voting closes",
  hiddenMessage: "Until then, only the election's officers see turnout by hour and group.",
};
