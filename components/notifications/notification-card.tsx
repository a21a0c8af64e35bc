import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native-css/components";

import { markAsRead } from "@/api/notifications";
import type { Schemas } from "@/api/types";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { messages } from "@/lib/i18n";

import { KIND_STYLES } from "./kind-styles";

interface NotificationCardProps {
  notification: Schemas["Notification"];
  age: string;
}

export function NotificationCard({
  notification,
  age,
}: Readonly<NotificationCardProps>): ReactElement {
  const { kind, title, body, electionId, readAt } = notification;
  const { icon, tone } = KIND_STYLES[kind];
  const isUnread = readAt === null;
  const labelParts = [isUnread && messages.notifications.unread, title, body, age];

  function openElection(): void {
    router.push(`/elections/${electionId}`);
    void markAsRead(notification);
  }

  return (
    <Card
      onPress={openElection}
      accessibilityLabel={labelParts.filter(Boolean).join(", ")}
      className="flex-row gap-3"
    >
      <IconTile icon={icon} tone={tone} size={44} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-start gap-3">
          <Text weight="semibold" className="flex-1">
            {title}
          </Text>
          <View className="flex-row items-center gap-1.5 pt-0.5">
            {isUnread && <View className="h-2 w-2 rounded-full bg-chart" />}
            <Text variant="caption" color="secondary">
              {age}
            </Text>
          </View>
        </View>
        <Text variant="callout" color="secondary" numberOfLines={6}>
          {body}
        </Text>
      </View>
    </Card>
  );
}
