import { router } from "expo-router";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { Pressable, View } from "react-native-css/components";

import type { Schemas } from "@/api/types";
import { copyText } from "@/components/ui/copy-text";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useCampusTime } from "@/hooks/use-campus-time";
import { formatReceiptCode } from "@/lib/format";
import { messages } from "@/lib/i18n";
import { getWallClock } from "@/lib/time";

const text = messages.dashboard;

/** Below this width, measured in points at the default text size, the date goes above the title. */
const MIN_WIDTH_FOR_ONE_ROW = 240;

export function HistoryRow({ item }: Readonly<{ item: Schemas["HistoryItem"] }>): ReactElement {
  const { now, timeZone, formatDate } = useCampusTime();
  const date = getWallClock(item.votedAt, timeZone);
  const isThisYear = date.year() === getWallClock(now, timeZone).year();
  const receiptCode = formatReceiptCode(item.receiptCode);
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_WIDTH_FOR_ONE_ROW;

  return (
    <View className="flex-row items-center">
      <Pressable
        role="button"
        aria-label={text.historyItem(item.title, formatDate(item.votedAt), receiptCode)}
        onPress={() => router.push(`/elections/${item.electionId}`)}
        className="flex-1 flex-row flex-wrap items-center gap-x-2.5 gap-y-1 py-3 pl-4 active:opacity-60"
      >
        <View className="min-w-11 items-center rounded-control bg-info-fill px-1.5 py-1">
          <Text weight="bold" color="info" isTabular>
            {date.format("D")}
          </Text>
          <Text variant="footnote" weight="semibold" color="info" className="-mt-0.5">
            {date.format("MMM")}
          </Text>
        </View>
        <View className={isStacked ? "w-full" : "-mr-1.5 flex-1"}>
          <Text weight="semibold">{item.title}</Text>
          <View className="flex-row flex-wrap gap-x-2">
            <Text variant="caption" color="secondary" className="font-mono">
              {receiptCode}
            </Text>
            {!isThisYear && (
              <Text variant="caption" color="secondary">
                {date.format("· YYYY")}
              </Text>
            )}
          </View>
        </View>
      </Pressable>
      <IconButton
        icon="copy-outline"
        size={20}
        color="secondary"
        label={text.copyReceipt(item.title)}
        onPress={() => copyText(item.receiptCode, messages.ballot.receiptCopied)}
      />
    </View>
  );
}
