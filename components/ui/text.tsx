import type { ReactElement } from "react";
import type { TextProps as NativeTextProps } from "react-native";
import { Text as StyledText } from "react-native-css/components";

import type { ColorName } from "@/constants/colors";
import { useColors } from "@/hooks/use-colors";
import { joinClassNames } from "@/lib/class-names";

const WEIGHTS = {
  regular: "font-normal",
  medium: "font-medium",
  semibold: "font-semibold",
  bold: "font-bold",
};

type Weight = keyof typeof WEIGHTS;

const VARIANTS = {
  largeTitle: { className: "text-large-title", weight: "bold" },
  title: { className: "text-title", weight: "bold" },
  heading: { className: "text-heading", weight: "bold" },
  body: { className: "text-body", weight: "regular" },
  callout: { className: "text-callout", weight: "regular" },
  caption: { className: "text-caption", weight: "regular" },
  footnote: { className: "text-footnote", weight: "regular" },
} satisfies Record<string, { className: string; weight: Weight }>;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: Weight;
  color?: ColorName;
  /** Gives every digit the same width, for counts. */
  isTabular?: boolean;
  className?: string;
}

export function Text({
  variant = "body",
  weight = VARIANTS[variant].weight,
  color = "foreground",
  isTabular = false,
  className,
  style,
  ...props
}: Readonly<TextProps>): ReactElement {
  const colors = useColors();
  return (
    <StyledText
      {...props}
      className={joinClassNames(VARIANTS[variant].className, WEIGHTS[weight], className)}
      style={[{ color: colors[color] }, isTabular && { fontVariant: ["tabular-nums"] }, style]}
    />
  );
}
