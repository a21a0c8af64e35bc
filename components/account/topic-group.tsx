import type { ReactElement } from "react";
import { View } from "react-native-css/components";

import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { RowGroup } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import type { Tone } from "@/constants/colors";

interface TopicGroupProps {
  title: string;
  tone: Tone;
  topics: { icon: IconName; title: string; text: string }[];
}

/** A card of short explanations. */
export function TopicGroup({ title, tone, topics }: Readonly<TopicGroupProps>): ReactElement {
  return (
    <RowGroup title={title}>
      {topics.map((topic) => (
        <View key={topic.title} className="flex-row gap-3 p-4">
          <IconTile icon={topic.icon} tone={tone} size={40} />
          <View className="flex-1 gap-0.5">
            <Text weight="semibold">{topic.title}</Text>
            <Text variant="callout" color="secondary">
              {topic.text}
            </Text>
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
