import type { ReactElement } from "react";
import { View } from "react-native-css/components";

import { useTurnoutBreakdown } from "@/api/results";
import type { Election, Schemas } from "@/api/types";
import { TurnoutChart } from "@/components/results/turnout-chart";
import { Badge } from "@/components/ui/badge";
import { Card, Divider } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { SkeletonBlock } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useCampusTime } from "@/hooks/use-campus-time";
import { describeSchedule } from "@/lib/election";
import { formatPercent } from "@/lib/format";
import { messages } from "@/lib/i18n";
import { useIsOffline } from "@/store/connection";

const text = messages.manage;

interface TurnoutCardProps {
  election: Election;
  turnout: Schemas["Turnout"];
}

export function TurnoutCard({ election, turnout }: Readonly<TurnoutCardProps>): ReactElement {
  const campusTime = useCampusTime();
  const breakdown = useTurnoutBreakdown(election);
  const isOffline = useIsOffline();
  const isOpen = election.status === "open";
  const describeCount = isOpen ? text.votedSoFar : text.votedInTotal;

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View accessible className="shrink">
          <Text variant="title" isTabular>
            {formatPercent(turnout.percent)}
          </Text>
          <Text variant="caption" color="secondary" isTabular>
            {describeCount(
              turnout.ballotCount,
              turnout.eligibleCount + turnout.lateRegistrationCount,
            )}
          </Text>
        </View>
        {isOpen && !isOffline && (
          <View>
            <Badge label={text.live} tone="success" icon="ellipse" />
          </View>
        )}
      </View>
      {breakdown.data && <TurnoutChart election={election} byHour={breakdown.data.byHour} />}
      {breakdown.isPending && <SkeletonBlock className="h-28" />}
      <Divider />
      <View className="gap-1.5">
        <View className="flex-row gap-2">
          <Icon name="time-outline" size={17} />
          <Text variant="caption" color="secondary" className="flex-1">
            {describeSchedule(election, campusTime)}
          </Text>
        </View>
        {isOpen && election.resultsVisibility === "afterClose" && (
          <View className="flex-row gap-2">
            <Icon name="eye-off-outline" size={17} />
            <Text variant="caption" color="secondary" className="flex-1">
              {text.countsHidden}
            </Text>
          </View>
        )}
      </View>
    </Card>
  );
}
