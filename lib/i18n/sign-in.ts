import { formatList } from "@/lib/format";

export const signIn = {
  tagline: (universityName = "your university"): string =>
    `The official place to vote at ${universityName}.`,
  emailLabel: "University e-mail",
  emailPlaceholder: (domain = "university.edu"): string => `you@${domain}`,
  emailInvalid: "Use your university e-mail address.",
  domainHint: (domains: string[]): string =>
    `Use your ${formatList(
      domains.map((domain) => `@${domain}`),
      "or",
    )} address.`,
  sendCode: "Send code",
  sessionExpired: "Your session ended. Sign in again, and any ballot you started will be waiting.",
  codeTitle: "Check your e-mail",
  codeSentTo: (email: string): string => `Enter the 6-digit code we sent to ${email}.`,
  codeLabel: "6-digit code",
  codeIncomplete: "Enter all 6 digits.",
  codeLifetime: (minutes: number): string => `The code works for ${minutes} minutes.`,
  verify: "Sign in",
  resend: "Send a new code",
  resendIn: (seconds: number): string => `Send a new code in ${seconds}s`,
  resent: "We sent a new code.",
};
