import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";

import { Card } from "@/components/ui/card";
import { FieldError } from "@/components/ui/field";
import { Markdown } from "@/components/ui/markdown";
import { SectionHeader } from "@/components/ui/section-header";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { Input } from "@/components/ui/text-field";
import { useElectionEditor } from "@/hooks/use-election-editor";
import { messages } from "@/lib/i18n";

const text = messages.editor;

const SEGMENTS = [
  { value: "write", label: text.rulesModes.write },
  { value: "preview", label: text.rulesModes.preview },
];

export function RulesField(): ReactElement {
  const { control } = useElectionEditor().form;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: "rules" });
  const [mode, setMode] = useState("write");

  return (
    <>
      <SectionHeader title={text.rules} />
      <SegmentedControl
        label={text.rulesModeLabel}
        segments={SEGMENTS}
        value={mode}
        onChange={setMode}
      />
      {mode === "write" ? (
        <Input
          ref={ref}
          label={text.rules}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          isInvalid={error !== undefined}
          multiline
        />
      ) : (
        <Card className="min-h-32">
          {value.trim() ? (
            <Markdown source={value} />
          ) : (
            <Text color="secondary">{text.noRules}</Text>
          )}
        </Card>
      )}
      {error?.message ? <FieldError message={error.message} /> : null}
      <Text variant="caption" color="secondary" className="px-1">
        {text.rulesHint}
      </Text>
    </>
  );
}
