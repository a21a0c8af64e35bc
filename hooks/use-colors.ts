import { useColorScheme } from "react-native";

import { PALETTES, type Colors, type ColorScheme } from "@/constants/colors";
import { useSettingsStore } from "@/store/settings";

/** Returns the scheme in effect: the user's choice, or else the system's. */
export function useActiveColorScheme(): ColorScheme {
  const theme = useSettingsStore((settings) => settings.theme);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  return theme === "system" ? systemScheme : theme;
}

/** Returns the color tokens as values, for SVG and for props that take no class name. */
export function useColors(): Colors {
  return PALETTES[useActiveColorScheme()];
}
