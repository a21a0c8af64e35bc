import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native-css/components";

import type { ElectionSummary } from "@/api/types";
import { Card, Divider } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress";
import { Text } from "@/components/ui/text";
import { useCampusTime } from "@/hooks/use-campus-time";
import { describeSchedule, isClosingSoon } from "@/lib/election";
import { messages } from "@/lib/i18n";

import { ElectionTypeTile, StatusBadge, VoterBadges } from "./election-badges";

export function ElectionCard({ election }: Readonly<{ election: ElectionSummary }>): ReactElement {
  const campusTime = useCampusTime();
  const isUrgent = isClosingSoon(election, campusTime.now) && election.votingState === "canVote";
  const scheduleColor = isUrgent ? "warning" : "secondary";

  return (
    <Card className="gap-3" onPress={() => router.push(`/elections/${election.id}`)}>
      <View className="flex-row gap-3">
        <ElectionTypeTile type={election.type} />
        <View className="flex-1 gap-0.5">
          <Text weight="bold" numberOfLines={3}>
            {election.title}
          </Text>
          <Text variant="caption" color="secondary">
            {messages.election.types[election.type]} ·{" "}
            {messages.election.questionCount(election.questionCount)}
          </Text>
          <View className="flex-row flex-wrap gap-1.5 pt-1.5">
            <VoterBadges election={election} />
            {election.status === "certified" && <StatusBadge status="certified" />}
          </View>
        </View>
      </View>
      <Divider />
      <View className="gap-2">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <View className="shrink flex-row items-center gap-1.5">
            <Icon name="time-outline" size={15} color={scheduleColor} />
            <Text
              variant="caption"
              weight={isUrgent ? "semibold" : "regular"}
              color={scheduleColor}
              className="shrink"
            >
              {describeSchedule(election, campusTime)}
            </Text>
          </View>
          {election.turnout && (
            <Text variant="caption" color="secondary" isTabular>
              {messages.election.turnout(election.turnout.percent)}
            </Text>
          )}
        </View>
        {election.turnout && <ProgressBar key={election.id} percent={election.turnout.percent} />}
      </View>
    </Card>
  );
}
