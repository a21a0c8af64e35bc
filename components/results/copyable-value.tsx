import type { ReactElement } from "react";
import { View } from "react-native-css/components";

import { copyText } from "@/components/ui/copy-text";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { messages } from "@/lib/i18n";

interface CopyableValueProps {
  label: string;
  value: string;
}

/** A command, a digest or a seed, shown in full. */
export function CopyableValue({ label, value }: Readonly<CopyableValueProps>): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <View className="flex-row items-center rounded-tile bg-background pl-3">
        <View className="flex-1 py-2.5">
          <Text variant="caption" selectable className="font-mono">
            {value}
          </Text>
        </View>
        <IconButton
          icon="copy-outline"
          size={18}
          color="secondary"
          label={messages.results.copyValue(label)}
          onPress={() => copyText(value, messages.results.copied)}
        />
      </View>
    </View>
  );
}
