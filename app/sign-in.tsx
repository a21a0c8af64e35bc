import { useState, type ReactElement } from "react";

import type { Schemas } from "@/api/types";
import { CodeStep } from "@/components/sign-in/code-step";
import { EmailStep } from "@/components/sign-in/email-step";

export default function SignInScreen(): ReactElement {
  const [codeSent, setCodeSent] = useState<Schemas["CodeSent"]>();
  const [step, setStep] = useState<"email" | "code">("email");

  if (step === "code" && codeSent) {
    return <CodeStep codeSent={codeSent} onBack={() => setStep("email")} />;
  }

  return (
    <EmailStep
      previousCodeSent={codeSent}
      onCodeSent={(nextCodeSent) => {
        setCodeSent(nextCodeSent);
        setStep("code");
      }}
    />
  );
}
