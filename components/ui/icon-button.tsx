import type { ReactElement } from "react";
import { Pressable } from "react-native-css/components";

import type { ColorName } from "@/constants/colors";
import { joinClassNames } from "@/lib/class-names";

import { Icon, type IconName } from "./icon";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = "foreground",
  size = 24,
  isDisabled = false,
}: Readonly<IconButtonProps>): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={joinClassNames(
        "h-11 w-11 items-center justify-center rounded-full active:opacity-50",
        isDisabled && "opacity-25",
      )}
    >
      <Icon name={icon} size={size} color={color} />
    </Pressable>
  );
}
