import type { ReactElement } from "react";
import { View } from "react-native-css/components";

import type { Tone } from "@/constants/colors";
import { useColors } from "@/hooks/use-colors";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = "info", icon }: Readonly<BadgeProps>): ReactElement {
  const colors = useColors();
  return (
    <View
      className="max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-1"
      style={{ backgroundColor: colors[`${tone}Fill`] }}
    >
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="footnote" weight="semibold" color={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
