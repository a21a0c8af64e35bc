import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { requestConfirmationCode, verifyConfirmationCode } from "@/api/auth";
import type { Schemas } from "@/api/types";
import { messages } from "@/lib/i18n";
import { useServices, type BiometricKind } from "@/services";

interface BallotConfirmation {
  biometricKind: BiometricKind | null;
  /** Asks for biometrics where they are enrolled, and otherwise for an e-mailed code. */
  confirm: () => void;
  confirmByCode: () => void;
  isPending: boolean;
  error: Error | null;
  codeSent: Schemas["CodeSent"] | undefined;
  isCodeSheetOpen: boolean;
  closeCodeSheet: () => void;
  verifyCode: (code: string) => Promise<void>;
}

export function useBallotConfirmation(onConfirmed: () => void): BallotConfirmation {
  const { biometrics } = useServices();
  const [biometricKind, setBiometricKind] = useState<BiometricKind | null>(null);
  const [codeSent, setCodeSent] = useState<Schemas["CodeSent"]>();
  const [isCodeSheetOpen, setIsCodeSheetOpen] = useState(false);
  const [isConfirmed, setIsConfirmed] = useState(false);

  useEffect(() => {
    void biometrics.getEnrolledKind().then(setBiometricKind);
  }, [biometrics]);

  function finishConfirmation(): void {
    setIsConfirmed(true);
    setIsCodeSheetOpen(false);
    onConfirmed();
  }

  const prompt = useMutation({
    mutationFn: async (method: "biometrics" | "code") => {
      if (method === "biometrics" && (await biometrics.getEnrolledKind())) {
        const result = await biometrics.authenticate(messages.ballot.biometricPrompt);
        if (result === "success") return finishConfirmation();
        if (result === "cancelled") return;
      }
      // A code from a sheet that the voter closed is still in their inbox.
      setCodeSent(codeSent ?? (await requestConfirmationCode()));
      setIsCodeSheetOpen(true);
    },
  });

  return {
    biometricKind,
    // Sending a confirmed ballot again asks nothing. Leaving Review resets this.
    confirm: () => (isConfirmed ? onConfirmed() : prompt.mutate("biometrics")),
    confirmByCode: () => (isConfirmed ? onConfirmed() : prompt.mutate("code")),
    isPending: prompt.isPending,
    error: prompt.error,
    codeSent,
    isCodeSheetOpen,
    closeCodeSheet: () => setIsCodeSheetOpen(false),
    verifyCode: (code) => verifyConfirmationCode(code).then(finishConfirmation),
  };
}
