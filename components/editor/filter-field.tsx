import { useState, type ReactElement } from "react";
import { useController, type FieldPathByValue } from "react-hook-form";
import { Pressable, View } from "react-native-css/components";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FieldError } from "@/components/ui/field";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useElectionEditor } from "@/hooks/use-election-editor";
import { toggleChoice } from "@/lib/ballot";
import { joinClassNames } from "@/lib/class-names";
import type { ElectionValues } from "@/lib/election-form";
import { findErrorMessage } from "@/lib/election-schema";
import { playHaptic } from "@/lib/feedback";
import { messages } from "@/lib/i18n";

const COLLAPSED_OPTION_COUNT = 10;

interface ChipProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

function Chip({ label, isChecked, onPress }: Readonly<ChipProps>): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => {
        playHaptic("selection");
        onPress();
      }}
      className={joinClassNames(
        "min-h-11 max-w-full flex-row items-center gap-1.5 rounded-control py-2 pr-3.5 pl-2.5 active:opacity-70",
        isChecked ? "bg-info-fill" : "bg-background",
      )}
    >
      <Icon
        name={isChecked ? "checkmark-circle" : "ellipse-outline"}
        size={18}
        color={isChecked ? "info" : "secondary"}
      />
      <Text
        variant="callout"
        weight="medium"
        color={isChecked ? "info" : "foreground"}
        className="shrink"
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface FilterFieldProps {
  name: FieldPathByValue<ElectionValues, string[]>;
  label: string;
  options: readonly string[];
}

export function FilterField({ name, label, options }: Readonly<FilterFieldProps>): ReactElement {
  const { control } = useElectionEditor().form;
  const { field, fieldState } = useController({ control, name });
  const [isExpanded, setIsExpanded] = useState(false);
  const error = findErrorMessage(fieldState.error);
  // A selected value always shows, even one that has since been archived or renamed.
  const shownOptions = new Set([
    ...(isExpanded ? options : options.slice(0, COLLAPSED_OPTION_COUNT)),
    ...field.value,
  ]);

  return (
    <Card className="gap-3">
      <Text role="heading" weight="semibold">
        {label}
      </Text>
      {shownOptions.size === 0 ? (
        <Text variant="callout" color="secondary">
          {messages.editor.noOptions}
        </Text>
      ) : (
        <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
          {[...shownOptions].map((option) => (
            <Chip
              key={option}
              label={option}
              isChecked={field.value.includes(option)}
              onPress={() => field.onChange(toggleChoice(field.value, option))}
            />
          ))}
          {options.some((option) => !shownOptions.has(option)) && (
            <Button
              variant="plain"
              size="small"
              label={messages.election.showAll(options.length)}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </View>
      )}
      {error ? <FieldError message={error} /> : null}
    </Card>
  );
}
