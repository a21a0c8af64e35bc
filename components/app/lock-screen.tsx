import { useEffect, type ReactElement } from "react";
import { Keyboard } from "react-native";
import { View } from "react-native-css/components";

import { signOut } from "@/api/auth";
import { AppMark } from "@/components/ui/app-mark";
import { Button } from "@/components/ui/button";
import { Page } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useIsInBackground } from "@/hooks/use-is-in-background";
import { messages } from "@/lib/i18n";
import { useServices } from "@/services";
import { unlockApp } from "@/store/lock";

const text = messages.account.lock;

/** Prompts each time the app comes to the foreground. Any result but success leads to Sign in. */
function useUnlockPrompt(): void {
  const { biometrics } = useServices();
  const isInBackground = useIsInBackground();

  useEffect(() => {
    if (isInBackground) return undefined;
    // The system cancels the prompt when the app leaves the foreground, which is not a refusal.
    let isInterrupted = false;
    Keyboard.dismiss();
    void biometrics
      .authenticate(text.unlockPrompt)
      .catch(() => "failed")
      .then((result) => {
        if (result === "success") unlockApp();
        else if (!isInterrupted) void signOut("locked");
      });
    return () => {
      isInterrupted = true;
    };
  }, [biometrics, isInBackground]);
}

export function LockScreen(): ReactElement {
  useUnlockPrompt();

  return (
    <Page
      leading="none"
      isFooterPlain
      footer={
        <Button variant="secondary" label={text.signInInstead} onPress={() => signOut("locked")} />
      }
    >
      <View className="grow items-center justify-center gap-2 px-4">
        <AppMark />
        <Text role="heading" variant="title" className="pt-4 text-center">
          {text.title}
        </Text>
        <Text color="secondary" className="text-center">
          {text.message}
        </Text>
      </View>
    </Page>
  );
}
