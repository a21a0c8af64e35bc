import type { ReactElement } from "react";

import { requestConfirmationCode } from "@/api/auth";
import { getErrorMessage, hasErrorCode } from "@/api/errors";
import { CodeForm } from "@/components/sign-in/code-form";
import { Banner } from "@/components/ui/banner";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { FieldError } from "@/components/ui/field";
import { Text } from "@/components/ui/text";
import { useBallotConfirmation } from "@/hooks/use-ballot-confirmation";
import type { BallotSubmission } from "@/hooks/use-ballot-submission";
import { messages } from "@/lib/i18n";
import { useConnectionStore, useIsOffline } from "@/store/connection";

const BIOMETRIC_ICONS = { face: "scan", fingerprint: "finger-print" } as const;

export function SubmitFooter({
  submission,
}: Readonly<{ submission: BallotSubmission }>): ReactElement {
  const text = messages.ballot;
  const confirmation = useBallotConfirmation(submission.submit);
  const { biometricKind, codeSent, error } = confirmation;
  const isOffline = useIsOffline();
  // An unreachable server leaves the button enabled, since only trying shows that it is back.
  const hasNetwork = useConnectionStore((state) => state.hasNetwork);
  const isBusy = submission.isPending || confirmation.isPending;

  return (
    <>
      {isOffline && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title={text.offline}
          message={text.draftSaved}
        />
      )}
      {submission.isUnconfirmed && !isBusy && <FieldError message={text.unconfirmed} />}
      {error && !hasErrorCode(error, "offline") && <FieldError message={getErrorMessage(error)} />}
      <Button
        label={text.submit}
        icon={biometricKind ? BIOMETRIC_ICONS[biometricKind] : undefined}
        isDisabled={!hasNetwork}
        isLoading={isBusy}
        onPress={confirmation.confirm}
      />
      {biometricKind && hasNetwork && (
        <Button
          variant="plain"
          size="small"
          className="-mb-2"
          label={text.confirmByCode}
          isDisabled={isBusy}
          onPress={confirmation.confirmByCode}
        />
      )}
      <BottomSheet
        isOpen={confirmation.isCodeSheetOpen}
        onClose={confirmation.closeCodeSheet}
        title={text.confirmTitle}
      >
        {codeSent && (
          <>
            <Text color="secondary">{text.confirmMessage(codeSent.email)}</Text>
            <CodeForm
              codeSent={codeSent}
              submitLabel={text.confirmSubmit}
              verifyCode={confirmation.verifyCode}
              resendCode={requestConfirmationCode}
            />
          </>
        )}
      </BottomSheet>
    </>
  );
}
