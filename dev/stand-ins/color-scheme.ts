import { Appearance } from "react-native";

import type { ColorSchemePreference } from "@/services/types";

type ColorScheme = "light" | "dark";

const DARK_QUERY = "(prefers-color-scheme: dark)";

const systemQuery = window.matchMedia(DARK_QUERY);
const listeners = new Set<(preferences: { colorScheme: ColorScheme }) => void>();
const darkRules = new Set<CSSMediaRule>();
let preference: ColorSchemePreference = "system";

function getColorScheme(): ColorScheme {
  if (preference === "system") {
    return systemQuery.matches ? "dark" : "light";
  }
  return preference;
}

function collectDarkRules(rules: CSSRuleList): void {
  for (const rule of rules) {
    if (rule instanceof CSSMediaRule && rule.media.mediaText === DARK_QUERY) {
      darkRules.add(rule);
    } else if ("cssRules" in rule) {
      collectDarkRules(rule.cssRules as CSSRuleList);
    }
  }
}

function applyColorScheme(): void {
  for (const styleSheet of document.styleSheets) {
    collectDarkRules(styleSheet.cssRules);
  }
  const colorScheme = getColorScheme();
  for (const rule of darkRules) {
    rule.media.mediaText = colorScheme === "dark" ? "all" : "not all";
  }
  document.documentElement.style.colorScheme = colorScheme;
  listeners.forEach((listener) => listener({ colorScheme }));
}

/**
 * A page cannot override `prefers-color-scheme`, and react-native-web has no
 * `Appearance.setColorScheme`. So this switches the dark CSS rules itself, and makes `Appearance`
 * report the override as it does on a phone.
 */
export function createColorSchemeSetter(): (preference: ColorSchemePreference) => void {
  Appearance.getColorScheme = getColorScheme;
  Appearance.addChangeListener = (listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  systemQuery.addEventListener("change", applyColorScheme);
  applyColorScheme();

  return (nextPreference) => {
    preference = nextPreference;
    applyColorScheme();
  };
}
