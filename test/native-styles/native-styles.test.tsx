import { execFileSync } from "node:child_process";

import { act, render, screen } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { compile } from "react-native-css/compiler";
import { ScrollView, Text as StyledText, TextInput, View } from "react-native-css/components";
import { registerCSS } from "react-native-css/jest";

import { Text } from "@/components/ui/text";
import { ThemeScope } from "@/components/ui/theme-scope";
import { type ColorName, type ColorScheme, PALETTES } from "@/constants/colors";
import { updateSettings } from "@/store/settings";

import { findClassNames } from "./class-names";

const css = execFileSync(process.execPath, [`${__dirname}/print-css.mjs`], { encoding: "utf8" });
const classNames = findClassNames(css);
const COLOR_SCHEMES: ColorScheme[] = ["light", "dark"];

function renderStyle(element: ReactElement) {
  render(<ThemeScope>{element}</ThemeScope>);
  return StyleSheet.flatten(screen.getByText("sample").props.style) ?? {};
}

function resolveClassName(className: string) {
  return renderStyle(<StyledText className={className}>sample</StyledText>);
}

function convertToCamelCase(name: string) {
  return name.replace(/-(\w)/g, (_match, letter: string) => letter.toUpperCase());
}

beforeEach(() => void registerCSS(css));

it("compiles a native rule for every class name in use", () => {
  const compiledNames = new Set(
    compile(css)
      .stylesheet()
      .s?.map(([name]) => name),
  );

  expect(classNames).toContain("flex-row");
  expect(classNames.filter((name) => !compiledNames.has(name))).toEqual([]);
});

it("resolves every class name without a variant to a valid style", () => {
  const invalidNames = classNames
    .filter((name) => !name.includes(":"))
    .filter((name) => {
      const values = Object.values(resolveClassName(name));
      return values.length === 0 || values.some((value) => /NaN|undefined/.test(String(value)));
    });

  expect(invalidNames).toEqual([]);
});

it.each(COLOR_SCHEMES)("resolves every color class to the %s palette", (theme) => {
  updateSettings({ theme });
  const expectedColors = classNames
    .map((name) => [name, convertToCamelCase(name.replace(/^(bg|text|border)-/, ""))])
    .filter(([, colorName]) => colorName in PALETTES[theme])
    .map(([name, colorName]) => [name, PALETTES[theme][colorName as ColorName]]);

  const colors = expectedColors.map(([name]) => [name, ...Object.values(resolveClassName(name))]);

  expect(colors).toContainEqual(["bg-surface", PALETTES[theme].surface]);
  expect(colors).toEqual(expectedColors);
});

it("makes one spacing unit 4 points, as in the preview", () => {
  expect(resolveClassName("h-11 gap-3")).toEqual({ height: 44, gap: 12 });
});

it("combines a text variant's classes with its inline color", () => {
  expect(renderStyle(<Text color="secondary">sample</Text>)).toEqual({
    fontSize: 16,
    lineHeight: 22,
    fontWeight: 400,
    color: PALETTES.light.secondary,
  });
});

it("recolors a mounted view when the theme changes", () => {
  render(<View testID="card" className="bg-surface" />, { wrapper: ThemeScope });

  act(() => updateSettings({ theme: "dark" }));

  expect(screen.getByTestId("card")).toHaveStyle({ backgroundColor: PALETTES.dark.surface });
});

it("keeps a view's children mounted when it gains a color class", () => {
  const renderField = (className: string) => (
    <View className={className}>
      <TextInput testID="input" />
    </View>
  );
  render(renderField("p-4"), { wrapper: ThemeScope });
  const input = screen.getByTestId("input");

  screen.rerender(renderField("p-4 bg-surface"));

  expect(screen.getByTestId("input") === input).toBe(true);
});

it("keeps a scroll view's inline style beside its content classes", () => {
  render(<ScrollView testID="list" style={{ maxHeight: 300 }} contentContainerClassName="gap-3" />);

  expect(screen.getByTestId("list").props).toMatchObject({
    style: { maxHeight: 300 },
    contentContainerStyle: { gap: 12 },
  });
});
