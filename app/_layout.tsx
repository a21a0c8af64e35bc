import { Stack, type ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";

import { AppProviders } from "@/components/app/app-providers";
import { CrashScreen } from "@/components/app/crash-screen";
import { LockGate } from "@/components/app/lock-gate";
import { useAccess } from "@/hooks/use-access";
import { useStartup } from "@/hooks/use-startup";

void SplashScreen.preventAutoHideAsync();

function RootStack(): ReactElement {
  const access = useAccess();

  return (
    <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
      {/* This group redirects by itself, because it must first see the path of a link. */}
      <Stack.Screen name="(app)" />
      <Stack.Protected guard={access === "signedOut"}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={access === "needsProfile"}>
        <Stack.Screen name="profile-setup" />
      </Stack.Protected>
    </Stack>
  );
}

/** Replaces this layout, so it brings its own providers. */
export function ErrorBoundary(props: Readonly<ErrorBoundaryProps>): ReactElement {
  return (
    <AppProviders>
      <CrashScreen {...props} />
    </AppProviders>
  );
}

export default function RootLayout(): ReactElement | null {
  const isRestored = useStartup();

  useEffect(() => {
    if (isRestored) SplashScreen.hide();
  }, [isRestored]);

  if (!isRestored) return null;

  return (
    <AppProviders>
      <LockGate>
        <RootStack />
      </LockGate>
    </AppProviders>
  );
}
