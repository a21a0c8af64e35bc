import type { ReactElement } from "react";

import { getErrorMessage } from "@/api/errors";
import { useSignInWithPasskey } from "@/api/passkeys";
import { Button } from "@/components/ui/button";
import { FieldError } from "@/components/ui/field";
import { messages } from "@/lib/i18n";
import { useServices } from "@/services";

const text = messages.account.passkeys;

export function PasskeyButton(): ReactElement | null {
  const { passkeys } = useServices();
  const signIn = useSignInWithPasskey();
  if (!passkeys.isSupported()) return null;

  return (
    <>
      <Button
        variant="secondary"
        icon="key-outline"
        label={text.signIn}
        isLoading={signIn.isPending}
        onPress={signIn.mutate}
      />
      {signIn.error && <FieldError message={getErrorMessage(signIn.error, text.signInFailed)} />}
    </>
  );
}
