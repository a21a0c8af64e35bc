import { useState, type ReactElement } from "react";

import type { Schemas } from "@/api/types";
import { CodeStep } from "@/components/sign-in/code-step";
import { EmailStep } from "@/components/sign-in/email-step";

export default function SignInScreen(): ReactElement {
  const [email, setEmail] = useState("");
  const [codeSent, setCodeSent] = useState<Schemas["CodeSent"] | null>(null);

  if (!codeSent) return <EmailStep defaultEmail={email} onCodeSent={setCodeSent} />;

  return (
    <CodeStep
      codeSent={codeSent}
      onBack={() => {
        setEmail(codeSent.email);
        setCodeSent(null);
      }}
    />
  );
}
