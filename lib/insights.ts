import type { Schemas } from "@/api/types";
import { messages } from "@/lib/i18n";

const text = messages.dashboard;

export interface Insight {
  kind: "streak" | "above" | "equal" | "below";
  title: string;
  detail: string;
}

function describeStreak({ currentStreak, longestStreak }: Schemas["History"]): Insight {
  const record = longestStreak > 1 ? text.longestStreak(longestStreak) : null;
  if (currentStreak === 0) {
    return { kind: "streak", title: text.noStreak, detail: record ?? text.voteNext };
  }
  if (currentStreak === 1) {
    return { kind: "streak", title: text.streakStarted, detail: record ?? text.keepStreak };
  }
  const detail =
    currentStreak < longestStreak ? text.longestStreak(longestStreak) : text.longestStreakYet;
  return { kind: "streak", title: text.streak(currentStreak), detail };
}

/** Compares whole percentages, which is what the dashboard shows of both. */
function compareWithCampus(participationRate: number, averageTurnoutPercent: number): Insight {
  const own = Math.round(participationRate);
  const campus = Math.round(averageTurnoutPercent);
  const kind = own === campus ? "equal" : own > campus ? "above" : "below";
  return { kind, title: text.comparisons[kind], detail: text.campusTurnout(campus) };
}

export function listInsights(history: Schemas["History"]): Insight[] {
  const { participationRate, averageTurnoutPercent } = history;
  return averageTurnoutPercent === null
    ? [describeStreak(history)]
    : [describeStreak(history), compareWithCampus(participationRate, averageTurnoutPercent)];
}
