import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native-css/components";

import { joinClassNames } from "@/lib/class-names";
import { playHaptic } from "@/lib/feedback";

import { Icon } from "./icon";
import { Text } from "./text";

const INDICATORS = {
  radio: { checked: "radio-button-on", unchecked: "radio-button-off" },
  checkbox: { checked: "checkbox", unchecked: "square-outline" },
} as const;

interface OptionRowProps {
  kind: keyof typeof INDICATORS;
  label: string;
  description?: string;
  descriptionLineCount?: number;
  isChecked: boolean;
  onPress: () => void;
  isDisabled?: boolean;
  leading?: ReactNode;
  /** Shown after the option's control and outside it, so it may be a control of its own. */
  trailing?: ReactNode;
  /** Draws an outline and no fill, for an option set apart from the others or inside a sheet. */
  isOutlined?: boolean;
}

export function OptionRow({
  kind,
  label,
  description,
  descriptionLineCount,
  isChecked,
  onPress,
  isDisabled = false,
  leading,
  trailing,
  isOutlined = false,
}: Readonly<OptionRowProps>): ReactElement {
  const uncheckedClassName = isOutlined ? "border-separator" : "border-surface bg-surface";

  return (
    <View
      className={joinClassNames(
        "flex-row items-center rounded-card border-2",
        isChecked ? "border-chart bg-surface" : uncheckedClassName,
      )}
    >
      <Pressable
        role={kind}
        aria-label={label}
        accessibilityHint={description}
        aria-checked={isChecked}
        disabled={isDisabled}
        onPress={() => {
          playHaptic("selection");
          onPress();
        }}
        className={joinClassNames(
          "min-h-13 flex-1 flex-row items-center gap-3 py-2.5 pl-3 active:opacity-60",
          !trailing && "pr-3",
          isDisabled && "opacity-45",
        )}
      >
        <Icon
          name={INDICATORS[kind][isChecked ? "checked" : "unchecked"]}
          size={26}
          color={isChecked ? "chart" : "secondary"}
        />
        {leading}
        <View className="flex-1">
          <Text weight="semibold">{label}</Text>
          {description ? (
            <Text variant="caption" color="secondary" numberOfLines={descriptionLineCount}>
              {description}
            </Text>
          ) : null}
        </View>
      </Pressable>
      {trailing}
    </View>
  );
}
