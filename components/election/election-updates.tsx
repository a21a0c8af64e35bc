import type { ReactElement } from "react";
import { View } from "react-native-css/components";

import type { Election } from "@/api/types";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { useCampusTime } from "@/hooks/use-campus-time";
import { messages } from "@/lib/i18n";

import { CollapsibleRows } from "./collapsible-rows";

export function ElectionUpdates({ updates }: Readonly<Pick<Election, "updates">>): ReactElement {
  const { formatDateTime } = useCampusTime();

  return (
    <CollapsibleRows
      title={messages.election.updates}
      items={updates}
      collapsedCount={2}
      renderRow={(update) => (
        <View key={update.id} className="flex-row gap-3 p-4">
          <IconTile icon="megaphone" tone="accent" size={36} />
          <View className="flex-1 gap-1">
            <Text variant="callout" selectable>
              {update.body}
            </Text>
            <Text variant="caption" color="secondary">
              {formatDateTime(update.postedAt)}
            </Text>
          </View>
        </View>
      )}
    />
  );
}
