import { readFileSync } from "node:fs";

import { PALETTES } from "./colors";

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TONES = ["info", "success", "warning", "accent", "neutral", "danger"];
const TEXT_ON_FILL = [
  ...TONES.map((tone) => [tone, `${tone}Fill`]),
  ...["foreground", "secondary", ...TONES].flatMap((text) => [
    [text, "background"],
    [text, "surface"],
  ]),
  ...["primary", "dangerButton", "gradientStart", "gradientEnd"].map((fill) => ["onColor", fill]),
  ["secondary", "track"],
  ["info", "raised"],
];

it.each(["light", "dark"])("keeps a contrast ratio of 4.5 for text in the %s palette", (scheme) => {
  const colors = PALETTES[scheme];

  const failures = TEXT_ON_FILL.filter(
    ([text, fill]) => getContrastRatio(colors[text], colors[fill]) < 4.5,
  );

  expect(failures).toEqual([]);
});

it("declares a class in global.css for every color", () => {
  const stylesheet = readFileSync("global.css", "utf8");

  const names = [...stylesheet.matchAll(/--color-[\w-]+: var\(--(\w+)\)/g)].map(
    (match) => match[1],
  );

  expect(names.sort()).toEqual(Object.keys(PALETTES.light).sort());
});
