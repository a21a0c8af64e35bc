import type { ReactElement } from "react";
import { Platform } from "react-native";
import { Pressable, View } from "react-native-css/components";

import { BAR_MAX_FONT_SCALE } from "@/constants/layout";
import { joinClassNames } from "@/lib/class-names";
import { playHaptic } from "@/lib/feedback";
import { formatNumber } from "@/lib/format";

import { Text } from "./text";

// iOS has no tab role, so VoiceOver would read a segment as plain text.
const SEGMENT_ROLE = Platform.OS === "ios" ? "button" : "tab";

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
}: Readonly<SegmentedControlProps<Value>>): ReactElement {
  return (
    <View role="tablist" aria-label={label} className="flex-row rounded-control bg-track px-1">
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Pressable
            key={segment.value}
            role={SEGMENT_ROLE}
            aria-selected={isSelected}
            onPress={() => {
              playHaptic("selection");
              onChange(segment.value);
            }}
            className="min-h-11 shrink grow py-1 active:opacity-70"
          >
            <View
              className={joinClassNames(
                "grow flex-row flex-wrap content-center items-center justify-center gap-x-1.5 rounded-[11px] px-2",
                isSelected ? "bg-raised" : "bg-track",
              )}
            >
              <Text
                variant="callout"
                weight={isSelected ? "semibold" : "medium"}
                color={isSelected ? "foreground" : "secondary"}
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              >
                {segment.label}
              </Text>
              {segment.count ? (
                <Text
                  variant="callout"
                  weight={isSelected ? "semibold" : "medium"}
                  color={isSelected ? "info" : "secondary"}
                  maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
                  isTabular
                >
                  {formatNumber(segment.count)}
                </Text>
              ) : null}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
