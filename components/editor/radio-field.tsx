import type { ReactElement } from "react";
import { useController, type FieldPathByValue } from "react-hook-form";
import { View } from "react-native-css/components";

import { FieldError } from "@/components/ui/field";
import { OptionRow } from "@/components/ui/option-row";
import { useElectionEditor } from "@/hooks/use-election-editor";
import type { ElectionValues } from "@/lib/election-form";

interface RadioFieldProps {
  name: FieldPathByValue<ElectionValues, string>;
  /** The group's accessible name. */
  label: string;
  options: readonly { value: string; label: string; description: string }[];
}

export function RadioField({ name, label, options }: Readonly<RadioFieldProps>): ReactElement {
  const { control } = useElectionEditor().form;
  const { field, fieldState } = useController({ control, name });

  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      {options.map((option) => (
        <OptionRow
          key={option.value}
          kind="radio"
          label={option.label}
          description={option.description}
          isChecked={option.value === field.value}
          onPress={() => field.onChange(option.value)}
        />
      ))}
      {fieldState.error?.message ? <FieldError message={fieldState.error.message} /> : null}
    </View>
  );
}
