import type { ReactElement } from "react";
import { TextInput, View } from "react-native-css/components";

import { BAR_MAX_FONT_SCALE } from "@/constants/layout";
import { joinClassNames } from "@/lib/class-names";

import { Text } from "./text";

export const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  value: string;
  onChange: (code: string) => void;
  isInvalid: boolean;
}

/** Six boxes under one invisible input, so that paste and one-time-code autofill work as usual. */
export function CodeInput({
  label,
  value,
  onChange,
  isInvalid,
}: Readonly<CodeInputProps>): ReactElement {
  function getBorderClassName(index: number): string {
    if (isInvalid) return "border-danger";
    return index === value.length ? "border-chart" : "border-outline";
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={joinClassNames(
              "h-15 flex-1 items-center justify-center rounded-control border-[1.5px] bg-surface",
              getBorderClassName(index),
            )}
          >
            <Text variant="title" isTabular maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      {/* No maxLength: it would cut a pasted "123 456" before the space is removed. */}
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, "").slice(0, CODE_LENGTH))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        selectionColor="transparent"
        // iOS sends no touch to a view whose opacity is 0.01 or less.
        style={{ color: "transparent", opacity: 0.02 }}
        className="absolute top-0 left-0 h-full w-full outline-0"
      />
    </View>
  );
}
