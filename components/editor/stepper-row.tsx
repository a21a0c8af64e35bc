import type { ReactElement } from "react";
import { useController, type FieldPathByValue } from "react-hook-form";
import { View } from "react-native-css/components";

import { FieldError } from "@/components/ui/field";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useElectionEditor } from "@/hooks/use-election-editor";
import type { ElectionValues } from "@/lib/election-form";
import { announceMessage, playHaptic } from "@/lib/feedback";
import { messages } from "@/lib/i18n";

interface StepperRowProps {
  name: FieldPathByValue<ElectionValues, number>;
  label: string;
  description: string;
  maximum: number;
}

/** A whole number from 1 to `maximum`. */
export function StepperRow({
  name,
  label,
  description,
  maximum,
}: Readonly<StepperRowProps>): ReactElement {
  const { control } = useElectionEditor().form;
  const { field, fieldState } = useController({ control, name });

  function changeValue(value: number): void {
    field.onChange(value);
    playHaptic("selection");
    announceMessage(`${label} ${value}`);
  }

  return (
    <View className="gap-2 px-4 py-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text>{label}</Text>
          <Text variant="caption" color="secondary">
            {description}
          </Text>
        </View>
        <View
          role="group"
          aria-label={label}
          className="flex-row items-center rounded-control bg-background"
        >
          <IconButton
            icon="remove"
            size={20}
            label={messages.editor.decrease(label)}
            isDisabled={field.value <= 1}
            onPress={() => changeValue(field.value - 1)}
          />
          <Text weight="bold" isTabular className="min-w-6 text-center">
            {field.value}
          </Text>
          <IconButton
            icon="add"
            size={20}
            label={messages.editor.increase(label)}
            isDisabled={field.value >= maximum}
            onPress={() => changeValue(field.value + 1)}
          />
        </View>
      </View>
      {fieldState.error?.message ? <FieldError message={fieldState.error.message} /> : null}
    </View>
  );
}
