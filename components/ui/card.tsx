import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native-css/components";

import { joinClassNames } from "@/lib/class-names";

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, so its children must hold no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  className?: string;
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  className,
}: Readonly<CardProps>): ReactElement {
  const cardClassName = joinClassNames("rounded-card bg-surface p-4", className);
  if (!onPress) return <View className={cardClassName}>{children}</View>;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={joinClassNames(cardClassName, "active:opacity-70")}
    >
      {children}
    </Pressable>
  );
}

export function Divider({ className }: Readonly<{ className?: string }>): ReactElement {
  return <View className={joinClassNames("h-px bg-separator", className)} />;
}
