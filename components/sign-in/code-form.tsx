import { useState, type ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { View } from "react-native-css/components";

import { getErrorMessage, hasErrorCode } from "@/api/errors";
import type { Schemas } from "@/api/types";
import { Button } from "@/components/ui/button";
import { CODE_LENGTH, CodeInput } from "@/components/ui/code-input";
import { Field } from "@/components/ui/field";
import { useNow } from "@/hooks/use-now";
import { announceMessage, playHaptic } from "@/lib/feedback";
import { messages } from "@/lib/i18n";

interface CodeFormProps {
  codeSent: Schemas["CodeSent"];
  submitLabel: string;
  verifyCode: (code: string) => Promise<unknown>;
  resendCode: () => Promise<Schemas["CodeSent"]>;
  /** Whether the sixth digit submits the form. An irreversible action waits for the button. */
  isSubmittedOnLastDigit?: boolean;
}

function getTimeAfter(seconds: number): number {
  return Date.now() + seconds * 1000;
}

/** Takes an e-mailed code, for signing in and for confirming a ballot. */
export function CodeForm({
  codeSent,
  submitLabel,
  verifyCode,
  resendCode,
  isSubmittedOnLastDigit = false,
}: Readonly<CodeFormProps>): ReactElement {
  const now = useNow(1000);
  const [resendAt, setResendAt] = useState(now + codeSent.resendAfterSeconds * 1000);
  const [resendState, setResendState] = useState<"idle" | "sending" | "sent">("idle");
  const { control, handleSubmit, setError, reset, formState } = useForm({
    defaultValues: { code: "" },
    reValidateMode: "onSubmit",
  });
  const { field, fieldState } = useController({
    control,
    name: "code",
    rules: { validate: (code) => code.length === CODE_LENGTH || messages.signIn.codeIncomplete },
  });
  const secondsUntilResend = Math.ceil((resendAt - now) / 1000);

  const submit = handleSubmit(async ({ code }) => {
    try {
      await verifyCode(code);
    } catch (error) {
      playHaptic("warning");
      if (hasErrorCode(error, "wrong_code") || hasErrorCode(error, "code_expired"))
        field.onChange("");
      setError("code", { message: getErrorMessage(error) });
    }
  });

  function changeCode(code: string): void {
    if (code === field.value || formState.isSubmitting) return;
    reset({ code });
    if (isSubmittedOnLastDigit && code.length === CODE_LENGTH) void submit();
  }

  async function requestNewCode(): Promise<void> {
    setResendState("sending");
    try {
      setResendAt(getTimeAfter((await resendCode()).resendAfterSeconds));
      reset({ code: "" });
      setResendState("sent");
      announceMessage(messages.signIn.resent);
    } catch (error) {
      setResendState("idle");
      setError("code", { message: getErrorMessage(error) });
    }
  }

  const lifetime = messages.signIn.codeLifetime(Math.round(codeSent.expiresInSeconds / 60));

  return (
    <View className="gap-4">
      <Field
        label={messages.signIn.codeLabel}
        hint={resendState === "sent" ? `${messages.signIn.resent} ${lifetime}` : lifetime}
        error={fieldState.error?.message}
      >
        <CodeInput
          label={messages.signIn.codeLabel}
          value={field.value}
          onChange={changeCode}
          isInvalid={fieldState.invalid}
        />
      </Field>
      <View className="gap-1">
        <Button label={submitLabel} isLoading={formState.isSubmitting} onPress={submit} />
        <Button
          variant="plain"
          label={
            secondsUntilResend > 0
              ? messages.signIn.resendIn(secondsUntilResend)
              : messages.signIn.resend
          }
          isDisabled={secondsUntilResend > 0}
          isLoading={resendState === "sending"}
          onPress={requestNewCode}
        />
      </View>
    </View>
  );
}
