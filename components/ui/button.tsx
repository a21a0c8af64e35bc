import type { ReactElement } from "react";
import { ActivityIndicator, Pressable } from "react-native-css/components";

import type { ColorName } from "@/constants/colors";
import { useColors } from "@/hooks/use-colors";
import { joinClassNames } from "@/lib/class-names";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const VARIANTS = {
  primary: { fill: "bg-primary", color: "onColor" },
  secondary: { fill: "bg-neutral-fill", color: "foreground" },
  tinted: { fill: "bg-info-fill", color: "info" },
  danger: { fill: "bg-danger-button", color: "onColor" },
  plain: { fill: null, color: "info" },
} satisfies Record<string, { fill: string | null; color: ColorName }>;

const DISABLED = { fill: "bg-track", color: "secondary" } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: "regular" | "small";
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: Readonly<ButtonProps>): ReactElement {
  const colors = useColors();
  const { fill, color } = isDisabled ? DISABLED : VARIANTS[variant];
  const isSmall = size === "small";

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={joinClassNames(
        "flex-row items-center justify-center gap-2 py-2 active:opacity-70",
        isSmall ? "min-h-11 rounded-full px-4" : "min-h-13 rounded-control px-5",
        variant !== "plain" && fill,
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && <Icon name={icon} size={isSmall ? 17 : 20} color={color} />}
      <Text
        variant={isSmall ? "callout" : "body"}
        weight="semibold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
