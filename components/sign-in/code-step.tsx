import type { ReactElement } from "react";
import { View } from "react-native-css/components";

import { useRequestSignInCode, useVerifySignInCode } from "@/api/auth";
import type { Schemas } from "@/api/types";
import { IconTile } from "@/components/ui/icon-tile";
import { Page, PageTitle } from "@/components/ui/screen";
import { useBackHandler } from "@/hooks/use-back-handler";
import { messages } from "@/lib/i18n";

import { CodeForm } from "./code-form";

interface CodeStepProps {
  codeSent: Schemas["CodeSent"];
  onBack: () => void;
}

export function CodeStep({ codeSent, onBack }: Readonly<CodeStepProps>): ReactElement {
  const requestCode = useRequestSignInCode();
  const verifyCode = useVerifySignInCode(codeSent.email);
  useBackHandler(onBack);

  return (
    <Page onBack={onBack}>
      <View className="px-2 pt-4 pb-1">
        <IconTile icon="mail-unread" size={64} />
      </View>
      <PageTitle
        title={messages.signIn.codeTitle}
        subtitle={messages.signIn.codeSentTo(codeSent.email)}
      />
      <View className="px-2 pt-2">
        <CodeForm
          codeSent={codeSent}
          submitLabel={messages.signIn.verify}
          verifyCode={verifyCode.mutateAsync}
          resendCode={() => requestCode.mutateAsync(codeSent.email)}
          isSubmittedOnLastDigit
        />
      </View>
    </Page>
  );
}
