import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native-css/components";

import type { ElectionSummary } from "@/api/types";
import { ElectionTypeTile } from "@/components/election/election-badges";
import { Card, Divider } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress";
import { Text } from "@/components/ui/text";
import { useCampusTime } from "@/hooks/use-campus-time";
import { describeSchedule } from "@/lib/election";
import { messages } from "@/lib/i18n";

export function ManagedElectionCard({
  election,
}: Readonly<{ election: ElectionSummary }>): ReactElement {
  const campusTime = useCampusTime();
  const { id, status, turnout } = election;

  return (
    <Card className="gap-3" onPress={() => router.push(`/manage/elections/${id}`)}>
      <View className="flex-row items-center gap-3">
        <ElectionTypeTile type={election.type} />
        <View className="flex-1 gap-0.5">
          <Text weight="bold" numberOfLines={3}>
            {election.title}
          </Text>
          <Text variant="caption" color="secondary">
            {messages.election.types[election.type]} ·{" "}
            {turnout
              ? messages.election.turnout(turnout.percent)
              : messages.election.questionCount(election.questionCount)}
          </Text>
        </View>
      </View>
      {status === "open" && turnout ? (
        <ProgressBar key={id} percent={turnout.percent} />
      ) : (
        <Divider />
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="caption" color="secondary" className="shrink">
          {describeSchedule(election, campusTime)}
        </Text>
        <View className="shrink flex-row items-center gap-0.5">
          <Text variant="caption" weight="semibold" color="info" className="shrink">
            {messages.manage.nextSteps[status]}
          </Text>
          <Icon name="chevron-forward" size={14} color="info" />
        </View>
      </View>
    </Card>
  );
}
