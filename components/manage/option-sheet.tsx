import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native-css/components";
import { z } from "zod";

import { getErrorMessage } from "@/api/errors";
import { useChangeOption, useRemoveOption } from "@/api/profile-options";
import type { Schemas } from "@/api/types";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/text-field";
import type { Sheet } from "@/hooks/use-sheet";
import { showToast } from "@/lib/feedback";
import { messages } from "@/lib/i18n";

type Option = Schemas["ProfileOption"];

const text = messages.manage;

interface OptionFormProps {
  option: Option;
  schema: z.ZodString;
  onDone: () => void;
}

function OptionForm({ option, schema, onDone }: Readonly<OptionFormProps>): ReactElement {
  const change = useChangeOption(option.id);
  const removal = useRemoveOption(option.id);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ value: schema })),
    defaultValues: { value: option.value },
  });
  const isRestoring = change.isPending && change.variables.isArchived !== option.isArchived;

  function showError(error: Error): void {
    setError("value", { message: getErrorMessage(error) });
  }

  function saveOption(isArchived: boolean): void {
    void handleSubmit(({ value }) =>
      change.mutate({ value, isArchived }, { onSuccess: onDone, onError: showError }),
    )();
  }

  function removeOption(): void {
    removal.mutate(undefined, {
      onSuccess: ({ isArchived }) => {
        onDone();
        showToast((isArchived ? text.optionArchived : text.optionRemoved)(option.value));
      },
      onError: showError,
    });
  }

  return (
    <>
      <TextField
        control={control}
        name="value"
        label={text.optionName}
        hint={text.optionNameHint}
        keyboardType={option.kind === "classYear" ? "number-pad" : "default"}
      />
      <View className="gap-2 pt-2">
        <Button
          label={messages.common.save}
          isLoading={change.isPending && !isRestoring}
          onPress={() => saveOption(option.isArchived)}
        />
        {option.isArchived ? (
          <Button
            label={text.restore}
            variant="secondary"
            isLoading={isRestoring}
            onPress={() => saveOption(false)}
          />
        ) : (
          <Button
            label={text.removeOption}
            variant="secondary"
            isLoading={removal.isPending}
            onPress={removeOption}
          />
        )}
      </View>
    </>
  );
}

interface OptionSheetProps {
  sheet: Sheet<Option>;
  schema: z.ZodString;
}

export function OptionSheet({ sheet, schema }: Readonly<OptionSheetProps>): ReactElement {
  const { subject: option, isOpen, openCount, close } = sheet;
  return (
    <BottomSheet isOpen={isOpen} onClose={close} title={text.editOption}>
      {option && <OptionForm key={openCount} option={option} schema={schema} onDone={close} />}
    </BottomSheet>
  );
}
