import type { ReactElement } from "react";
import { View } from "react-native-css/components";

import type { Tint, Tone } from "@/constants/colors";
import { useColors } from "@/hooks/use-colors";

import { Icon, type IconName } from "./icon";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a soft fill, at the start of a card. */
export function IconTile({
  icon,
  tone = "info",
  size = 48,
}: Readonly<IconTileProps>): ReactElement {
  const colors = useColors();
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: colors[`${tone}Fill`],
      }}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

/** A white icon on a solid color, at the start of a grouped row. */
export function SolidIconTile({
  icon,
  tint,
}: Readonly<{ icon: IconName; tint: Tint }>): ReactElement {
  const colors = useColors();
  return (
    <View
      className="h-8 w-8 items-center justify-center rounded-tile"
      style={{ backgroundColor: colors[tint] }}
    >
      <Icon name={icon} size={18} color="onColor" />
    </View>
  );
}
