/** Colors that are the same in both schemes. */
const fixedColors = {
  primary: "#2563eb",
  dangerButton: "#dc2626",
  onColor: "#ffffff",
  onColorFill: "#ffffff33",
  blue: "#007aff",
  green: "#34c759",
  purple: "#af52de",
  indigo: "#5856d6",
  orange: "#ff9500",
  red: "#ff3b30",
  gray: "#8e8e93",
};

const lightColors = {
  ...fixedColors,
  background: "#f5f5f5",
  surface: "#ffffff",
  raised: "#ffffff",
  track: "#e8e8e8",
  separator: "#e5e5e5",
  outline: "#c4c4c4",
  foreground: "#171717",
  secondary: "#666666",
  chart: "#3b82f6",
  chartSuccess: "#10b981",
  info: "#1d4ed8",
  infoFill: "#dbeafe",
  success: "#047857",
  successFill: "#d1fae5",
  warning: "#b45309",
  warningFill: "#fef3c7",
  accent: "#6d28d9",
  accentFill: "#ede9fe",
  neutral: "#525252",
  neutralFill: "#e5e7eb",
  danger: "#b91c1c",
  dangerFill: "#fee2e2",
  gradientStart: "#2f6fe0",
  gradientEnd: "#5558e6",
};

export type ColorName = keyof typeof lightColors;
export type Colors = Readonly<Record<ColorName, string>>;
export type ColorScheme = "light" | "dark";

const darkColors: Colors = {
  ...fixedColors,
  background: "#171717",
  surface: "#262626",
  raised: "#484848",
  track: "#333333",
  separator: "#3a3a3c",
  outline: "#5c5c5c",
  foreground: "#fafafa",
  secondary: "#a3a3a3",
  chart: "#60a5fa",
  chartSuccess: "#10b981",
  info: "#93c5fd",
  infoFill: "#1e3a5f",
  success: "#6ee7b7",
  successFill: "#0f3d31",
  warning: "#fcd34d",
  warningFill: "#3d2f10",
  accent: "#c4b5fd",
  accentFill: "#372a63",
  neutral: "#d4d4d4",
  neutralFill: "#3a3a3c",
  danger: "#fca5a5",
  dangerFill: "#4a1d1d",
  gradientStart: "#2a3a7a",
  gradientEnd: "#3a3675",
};

export const PALETTES: Readonly<Record<ColorScheme, Colors>> = {
  light: lightColors,
  dark: darkColors,
};

/** A text color that has a matching fill, named `${tone}Fill`. */
export type Tone = "info" | "success" | "warning" | "accent" | "neutral" | "danger";

/** A solid color behind a white icon, or a tab's accent. */
export type Tint = "blue" | "green" | "purple" | "indigo" | "orange" | "red" | "gray";
