import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { SectionHeader } from "@/components/ui/section-header";
import { SelectField } from "@/components/ui/select-field";
import { TextField } from "@/components/ui/text-field";
import { useElectionEditor } from "@/hooks/use-election-editor";
import { messages } from "@/lib/i18n";

const text = messages.editor;

export function PassFields(): ReactElement {
  const { control } = useElectionEditor().form;
  const threshold = useWatch({ control, name: "passThreshold" });
  const options = Object.entries(text.passThresholds).map(([value, label]) => ({ value, label }));
  // The API accepts any fraction, and a draft that has another one keeps it.
  if (!(threshold in text.passThresholds)) options.push({ value: threshold, label: threshold });

  return (
    <>
      <SectionHeader title={text.passing} />
      <SelectField
        control={control}
        name="passThreshold"
        label={text.passThreshold}
        hint={text.passThresholdHint}
        placeholder={text.passThresholds[""]}
        options={options}
      />
      <TextField
        control={control}
        name="minimumTurnoutPercent"
        label={text.minimumTurnout}
        hint={text.minimumTurnoutHint}
        keyboardType="number-pad"
      />
    </>
  );
}
