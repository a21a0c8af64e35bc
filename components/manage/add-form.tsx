import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import type { TextInputProps } from "react-native";
import { View } from "react-native-css/components";
import { z } from "zod";

import { getErrorMessage } from "@/api/errors";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Field } from "@/components/ui/field";
import { Input } from "@/components/ui/text-field";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { playHaptic } from "@/lib/feedback";
import { messages } from "@/lib/i18n";

interface AddFormProps extends Pick<TextInputProps, "keyboardType"> {
  label: string;
  hint?: string;
  schema: z.ZodString;
  /** A rejection shows under the field, which keeps its text. */
  onAdd: (value: string) => Promise<unknown>;
}

/** One field with an Add button, for adding to a short list. */
export function AddForm({
  label,
  hint,
  schema,
  onAdd,
  ...inputProps
}: Readonly<AddFormProps>): ReactElement {
  const { control, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(z.object({ value: schema })),
    defaultValues: { value: "" },
  });
  const {
    field: { value, onChange },
    fieldState: { error },
    formState: { isSubmitting },
  } = useController({ control, name: "value" });
  const discardGuard = useDiscardGuard(value.trim() !== "");

  async function addValue(values: { value: string }): Promise<void> {
    try {
      await onAdd(values.value);
      playHaptic("success");
      reset();
    } catch (addError) {
      setError("value", { message: getErrorMessage(addError) });
    }
  }

  function submitValue(): void {
    if (!isSubmitting) void handleSubmit(addValue)();
  }

  return (
    <Field label={label} hint={hint} error={error?.message}>
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Input
            {...inputProps}
            label={label}
            value={value}
            onChangeText={onChange}
            isInvalid={error !== undefined}
            autoCapitalize={inputProps.keyboardType ? "none" : "words"}
            autoCorrect={false}
            returnKeyType="done"
            submitBehavior="submit"
            onSubmitEditing={submitValue}
          />
        </View>
        <Button label={messages.manage.add} isLoading={isSubmitting} onPress={submitValue} />
      </View>
      <ConfirmSheet {...discardGuard.sheetProps} />
    </Field>
  );
}
