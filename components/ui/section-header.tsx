import type { ReactElement, ReactNode } from "react";
import { View } from "react-native-css/components";

import { Text } from "./text";

interface SectionHeaderProps {
  title: string;
  action?: ReactNode;
}

export function SectionHeader({ title, action }: Readonly<SectionHeaderProps>): ReactElement {
  return (
    <View className="flex-row items-center justify-between gap-3 px-2 pt-2">
      <Text
        role="heading"
        variant="caption"
        weight="medium"
        color="secondary"
        className="shrink uppercase"
      >
        {title}
      </Text>
      {action}
    </View>
  );
}
