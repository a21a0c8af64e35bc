import type { ReactElement } from "react";
import { View } from "react-native-css/components";

import { useCampusTime } from "@/hooks/use-campus-time";
import { messages } from "@/lib/i18n";
import { getDayOffset } from "@/lib/time";
import { useIsOffline } from "@/store/connection";

import { Icon } from "./icon";
import { Text } from "./text";

interface OfflineBannerProps {
  /** The `dataUpdatedAt` of the query on screen. */
  updatedAt?: number;
}

/** Renders nothing while the server is reachable. */
export function OfflineBanner({ updatedAt }: Readonly<OfflineBannerProps>): ReactElement | null {
  const isOffline = useIsOffline();
  const { now, timeZone, formatTime, formatDateTime } = useCampusTime();
  if (!isOffline) return null;

  const isFromToday = getDayOffset(updatedAt ?? now, timeZone, now) === 0;
  const formatUpdatedAt = isFromToday ? formatTime : formatDateTime;

  return (
    <View
      role="status"
      className="flex-row flex-wrap items-center gap-x-2 rounded-control bg-warning-fill px-3.5 py-2.5"
    >
      <Icon name="cloud-offline-outline" size={18} color="warning" />
      <Text variant="caption" weight="bold" color="warning">
        {messages.common.offline}
      </Text>
      {updatedAt ? (
        <Text variant="caption" color="warning" className="shrink">
          {messages.common.offlineSince(formatUpdatedAt(updatedAt))}
        </Text>
      ) : null}
    </View>
  );
}
