import { Redirect, Stack } from "expo-router";
import type { ReactElement } from "react";

import { useAccess } from "@/hooks/use-access";
import { useAlertSync } from "@/hooks/use-alert-sync";
import { useAlertTaps } from "@/hooks/use-alert-taps";
import { usePendingLink } from "@/hooks/use-pending-link";

export const unstable_settings = { anchor: "(tabs)" };

export { CrashScreen as ErrorBoundary } from "@/components/app/crash-screen";

function SignedInStack(): ReactElement {
  useAlertSync();
  useAlertTaps();
  return <Stack screenOptions={{ headerShown: false }} />;
}

export default function SignedInLayout(): ReactElement {
  const access = useAccess();
  usePendingLink(access === "granted");

  if (access === "signedOut") return <Redirect href="/sign-in" />;
  if (access === "needsProfile") return <Redirect href="/profile-setup" />;
  return <SignedInStack />;
}
