import type { ReactElement } from "react";
import { View } from "react-native-css/components";

import type { IconName } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { BAR_MAX_FONT_SCALE } from "@/constants/layout";
import { playHaptic } from "@/lib/feedback";
import { messages } from "@/lib/i18n";
import type { Count } from "@/lib/results/count";

const text = messages.results;

/** As many segments as fit on a phone that is 320 points wide. */
const MAX_SEGMENT_COUNT = 3;

interface RoundPickerProps {
  count: Count;
  roundIndex: number;
  onChange: (roundIndex: number) => void;
}

export function RoundPicker({
  count: { question, result, isFinal },
  roundIndex,
  onChange,
}: Readonly<RoundPickerProps>): ReactElement {
  const roundCount = result.rounds.length;
  const lastIndex = roundCount - 1;
  const label = text.roundsLabel(question.prompt);

  if (roundCount <= MAX_SEGMENT_COUNT) {
    const segments = result.rounds.map((_, index) => ({
      value: index,
      label: isFinal && index === lastIndex ? text.finalRound : text.round(index + 1),
    }));
    return (
      <SegmentedControl label={label} segments={segments} value={roundIndex} onChange={onChange} />
    );
  }

  function renderStep(icon: IconName, stepLabel: string, index: number): ReactElement {
    return (
      <IconButton
        icon={icon}
        size={18}
        label={stepLabel}
        isDisabled={index === roundIndex || index < 0 || index > lastIndex}
        onPress={() => {
          playHaptic("selection");
          onChange(index);
        }}
      />
    );
  }

  return (
    <View
      role="group"
      aria-label={label}
      className="flex-row items-center rounded-control bg-track"
    >
      {renderStep("play-skip-back", text.goToRound.first, 0)}
      {renderStep("chevron-back", text.goToRound.previous, roundIndex - 1)}
      <View accessible className="flex-1 flex-row flex-wrap justify-center gap-x-1 py-0.5">
        <Text
          variant="callout"
          weight="semibold"
          isTabular
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {text.round(roundIndex + 1)}
        </Text>
        <Text
          variant="callout"
          color="secondary"
          isTabular
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {text.ofRounds(roundCount)}
        </Text>
      </View>
      {renderStep("chevron-forward", text.goToRound.next, roundIndex + 1)}
      {renderStep("play-skip-forward", text.goToRound.last, lastIndex)}
    </View>
  );
}
