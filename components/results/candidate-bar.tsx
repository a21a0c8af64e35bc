import type { ReactElement } from "react";
import { View } from "react-native-css/components";

import { Badge, type BadgeProps } from "@/components/ui/badge";
import { Text } from "@/components/ui/text";
import { formatPercent, formatVotes } from "@/lib/format";
import { messages } from "@/lib/i18n";
import type { Chart, ChartRow, Standing } from "@/lib/results/chart";

import { VoteBar } from "./vote-bar";

const text = messages.results;

const STANDING_BADGES: Record<Standing, Omit<BadgeProps, "label">> = {
  winner: { tone: "success", icon: "trophy" },
  elected: { tone: "success", icon: "checkmark-circle" },
  mostVotes: { tone: "info" },
  leading: { tone: "info", icon: "trending-up" },
  tied: { tone: "warning" },
  vacant: { tone: "accent" },
  eliminated: { tone: "neutral" },
  lowest: { tone: "neutral" },
};

function describeRow({ candidate, standing, votes, percent, outRoundNumber }: ChartRow): string {
  const total = outRoundNumber ? text.outInRound(outRoundNumber) : text.votes(votes, percent);
  return [candidate.name, standing && text.standings[standing], total].filter(Boolean).join(", ");
}

interface CandidateBarProps extends Omit<Chart, "rows"> {
  row: ChartRow;
}

export function CandidateBar({
  row,
  scaleVotes,
  targetVotes,
}: Readonly<CandidateBarProps>): ReactElement {
  const { candidate, standing, percent, outRoundNumber } = row;
  const getBarPercent = (votes: number): number => (100 * votes) / scaleVotes;

  return (
    <View accessible role="listitem" aria-label={describeRow(row)} className="gap-1">
      <View className="flex-row flex-wrap items-end justify-end gap-x-3">
        <View className="min-h-6 shrink grow basis-36 flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <Text
            weight="semibold"
            color={outRoundNumber ? "secondary" : "foreground"}
            className="max-w-full"
          >
            {candidate.name}
          </Text>
          {standing && (
            <View>
              <Badge label={text.standings[standing]} {...STANDING_BADGES[standing]} />
            </View>
          )}
        </View>
        {outRoundNumber ? (
          <Text variant="callout" color="secondary">
            {text.outInRound(outRoundNumber)}
          </Text>
        ) : (
          <View className="flex-row items-baseline gap-1.5">
            <Text weight="bold" isTabular>
              {formatVotes(row.votes)}
            </Text>
            {percent !== null && (
              <Text variant="callout" color="secondary" isTabular>
                {formatPercent(percent)}
              </Text>
            )}
          </View>
        )}
      </View>
      <VoteBar
        percent={getBarPercent(row.votes)}
        gainedPercent={getBarPercent(row.gainedVotes)}
        targetPercent={targetVotes === null ? null : getBarPercent(targetVotes)}
        color={standing === "winner" || standing === "elected" ? "chartSuccess" : "chart"}
      />
    </View>
  );
}
