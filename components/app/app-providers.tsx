import { QueryClientProvider } from "@tanstack/react-query";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import * as SystemUI from "expo-system-ui";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaView } from "react-native-safe-area-context";

import { queryClient } from "@/api/query-client";
import { SheetHost } from "@/components/ui/sheet-host";
import { ThemeScope } from "@/components/ui/theme-scope";
import { ToastHost } from "@/components/ui/toast";
import { useActiveColorScheme, useColors } from "@/hooks/use-colors";
import { useServices } from "@/services";
import { useSettingsStore } from "@/store/settings";

export function AppProviders({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  const services = useServices();
  const theme = useSettingsStore((settings) => settings.theme);
  const isDark = useActiveColorScheme() === "dark";
  const { background, surface, separator, foreground } = useColors();

  useEffect(() => services.setColorScheme(theme), [services, theme]);
  useEffect(() => void SystemUI.setBackgroundColorAsync(background), [background]);

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background, card: surface, border: separator, text: foreground },
  };

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider value={navigationTheme}>
            <ThemeScope>
              <StatusBar style={isDark ? "light" : "dark"} />
              {/* In landscape the notch is at the side. Each screen handles its top and bottom. */}
              <SafeAreaView
                edges={["left", "right"]}
                style={{ flex: 1, backgroundColor: background }}
              >
                {children}
              </SafeAreaView>
              <ToastHost />
              <SheetHost />
            </ThemeScope>
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
