import { useState, type ReactElement } from "react";
import { View } from "react-native-css/components";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { messages } from "@/lib/i18n";

const MAX_UNCOLLAPSED_LENGTH = 280;

/** Collapses a long description, so that the dates and the candidates stay within reach. */
export function ElectionDescription({
  description,
}: Readonly<{ description: string }>): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && description.length > MAX_UNCOLLAPSED_LENGTH;

  return (
    <View className="-mt-3 px-2 pb-1">
      <Text color="secondary" numberOfLines={isCollapsed ? 4 : undefined}>
        {description}
      </Text>
      {isCollapsed && (
        <Button
          variant="plain"
          size="small"
          className="-mb-3 -ml-4 self-start"
          label={messages.election.readMore}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
