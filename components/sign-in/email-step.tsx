import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native-css/components";
import { z } from "zod";

import { useRequestSignInCode } from "@/api/auth";
import { useConfig } from "@/api/config";
import { getErrorMessage, hasErrorCode } from "@/api/errors";
import type { Schemas } from "@/api/types";
import { AppMark } from "@/components/ui/app-mark";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Page } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { messages } from "@/lib/i18n";
import { useSessionStore } from "@/store/session";

import { PasskeyButton } from "./passkey-button";

// The server decides which domains are allowed. This only catches text that is no address.
const emailSchema = z.object({
  email: z
    .string()
    .trim()
    .regex(/^\S+@\S+$/, messages.signIn.emailInvalid),
});

interface EmailStepProps {
  /** Set when the user has come back from the code step. */
  previousCodeSent?: Schemas["CodeSent"];
  onCodeSent: (codeSent: Schemas["CodeSent"]) => void;
}

export function EmailStep({
  previousCodeSent,
  onCodeSent,
}: Readonly<EmailStepProps>): ReactElement {
  const config = useConfig().data;
  const endReason = useSessionStore((state) => state.endReason);
  const requestCode = useRequestSignInCode();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(emailSchema),
    defaultValues: { email: previousCodeSent?.email ?? "" },
  });

  const submit = handleSubmit(({ email }) =>
    requestCode.mutate(email, {
      onSuccess: onCodeSent,
      onError: (error) => {
        if (hasErrorCode(error, "rate_limited") && email === previousCodeSent?.email) {
          // It is too soon for another code, but the previous one is still in the inbox.
          onCodeSent({
            ...previousCodeSent,
            resendAfterSeconds: error.body.retryAfterSeconds ?? 0,
          });
        } else {
          setError("email", { message: getErrorMessage(error) });
        }
      },
    }),
  );

  return (
    <Page leading="none">
      <View className="grow justify-center gap-4 px-2 pb-6">
        <AppMark />
        <View className="gap-1.5 py-2">
          <Text role="heading" variant="largeTitle">
            {messages.common.appName}
          </Text>
          <Text variant="heading" weight="regular" color="secondary">
            {messages.signIn.tagline(config?.universityName)}
          </Text>
        </View>
        {endReason === "expired" && (
          <Banner icon="time-outline" message={messages.signIn.sessionExpired} />
        )}
        {endReason === "locked" && (
          <Banner icon="lock-closed-outline" message={messages.account.lock.stayedLocked} />
        )}
        <TextField
          control={control}
          name="email"
          label={messages.signIn.emailLabel}
          placeholder={messages.signIn.emailPlaceholder(config?.allowedDomains[0])}
          icon="mail-outline"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={() => void submit()}
        />
        <View className="gap-2">
          <Button
            label={messages.signIn.sendCode}
            isLoading={requestCode.isPending}
            onPress={submit}
          />
          <PasskeyButton />
        </View>
      </View>
      {config && config.allowedDomains.length > 0 && (
        <Text variant="caption" color="secondary" className="px-4 text-center">
          {messages.signIn.domainHint(config.allowedDomains)}
        </Text>
      )}
    </Page>
  );
}
