import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps, ReactElement } from "react";

import type { ColorName } from "@/constants/colors";
import { useColors } from "@/hooks/use-colors";

export type IconName = ComponentProps<typeof Ionicons>["name"];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The text or the control around it carries the meaning. */
export function Icon({ name, size = 20, color = "secondary" }: Readonly<IconProps>): ReactElement {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
