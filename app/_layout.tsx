import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";

import { AppProviders } from "@/components/app/app-providers";
import { useAccess } from "@/hooks/use-access";
import { useStartup } from "@/hooks/use-startup";

void SplashScreen.preventAutoHideAsync();

function RootStack(): ReactElement {
  const access = useAccess();

  useEffect(() => SplashScreen.hide(), []);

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

export default function RootLayout(): ReactElement | null {
  const isRestored = useStartup();
  if (!isRestored) return null;

  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}
