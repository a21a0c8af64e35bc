import path from "node:path";

import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

import { type ColorScheme, PALETTES } from "@/constants/colors";
import { BAR_MAX_FONT_SCALE } from "@/constants/layout";
import { REPOSITORY_ROOT } from "@/dev/support/settings";

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, "screenshots");
const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
const NARROW_VIEWPORT = { width: 320, height: 640 };
const STANDARD_VIEWPORT = { width: 390, height: 844 };
const MAX_FULL_HEIGHT = 3000;

/** Layout that depends on a measurement takes several frames to follow a change. */
async function waitForLayout(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let frameIndex = 0; frameIndex < 6; frameIndex++) {
      await new Promise(requestAnimationFrame);
    }
  });
}

/** Chromium fires no change event if a render reads the media query first, so this retries. */
async function setColorScheme(page: Page, colorScheme: ColorScheme) {
  const channels = PALETTES[colorScheme].background.match(/\w\w/g)!.map((hex) => parseInt(hex, 16));
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === "dark" ? "light" : "dark" });
    await waitForLayout(page);
    await page.emulateMedia({ colorScheme });
    await expect(page.locator("body")).toHaveCSS(
      "background-color",
      `rgb(${channels.join(", ")})`,
      { timeout: 2_000 },
    );
  }).toPass({ timeout: 20_000 });
}

/** Grows the viewport until the tallest scroll view shows all of its content. */
async function expandViewport(page: Page) {
  await waitForLayout(page);
  const hiddenHeight = await page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll("div")].filter((element) =>
      ["auto", "scroll"].includes(getComputedStyle(element).overflowY),
    );
    return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
  });
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({ width, height: Math.min(height + hiddenHeight, MAX_FULL_HEIGHT) });
}

/**
 * Doubles text as a phone's setting does, which leaves icons and tab bar labels alone. The preview
 * drops `maxFontSizeMultiplier`, so this applies the cap of a screen's one-line title itself.
 */
async function doubleTextSize(page: Page) {
  await page.evaluate((titleScale) => {
    const texts = [...document.querySelectorAll<HTMLElement>("[dir=auto], input, textarea")]
      .filter((element) => !element.closest("a[role=tab]"))
      .map((element) => {
        const { fontFamily, fontSize, lineHeight, whiteSpace } = getComputedStyle(element);
        const scale = element.role === "heading" && whiteSpace === "nowrap" ? titleScale : 2;
        return { element, fontFamily, fontSize, lineHeight, scale };
      })
      .filter(({ fontFamily }) => !/ionicons/i.test(fontFamily));
    for (const { element, fontSize, lineHeight, scale } of texts) {
      element.style.fontSize = `calc(${scale} * ${fontSize})`;
      element.style.lineHeight = `calc(${scale} * ${lineHeight})`;
    }
  }, BAR_MAX_FONT_SCALE);
}

/** Returns each text that crosses the screen's side, unless it is in a horizontal scroll view. */
function findOverflowingTexts(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>("[dir=auto], input, textarea")]
      .filter((element) => element.checkVisibility({ opacityProperty: true }))
      .filter((element) => !element.closest("[aria-hidden=true]"))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < -1 || right > window.innerWidth + 1;
      })
      .filter((element) => {
        for (let parent = element.parentElement; parent; parent = parent.parentElement) {
          if (["auto", "scroll"].includes(getComputedStyle(parent).overflowX)) return false;
        }
        return true;
      })
      .map((element) => element.textContent.slice(0, 60)),
  );
}

async function captureVariant(page: Page, fileName: string) {
  await waitForLayout(page);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`) });
  expect.soft(await findOverflowingTexts(page), `${fileName}: horizontal overflow`).toEqual([]);
}

async function checkAccessibility(page: Page, label: string) {
  // The app has no frames, so legacy mode can skip the extra page that merges their results.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .withTags(WCAG_TAGS)
    .analyze();
  const summaries = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
  );
  expect.soft(summaries, `${label}: axe violations`).toEqual([]);
}

/** Captures and checks the page as it is now. The page is left with doubled text. */
export async function captureVariants(page: Page, name: string) {
  for (const colorScheme of ["dark", "light"] as const) {
    await setColorScheme(page, colorScheme);
    await page.setViewportSize(NARROW_VIEWPORT);
    await captureVariant(page, `${name}.320-${colorScheme}`);
    await page.setViewportSize(STANDARD_VIEWPORT);
    await captureVariant(page, `${name}.390-${colorScheme}`);
    await expandViewport(page);
    await checkAccessibility(page, `${name}.390-${colorScheme}`);
  }
  if (page.viewportSize()!.height > STANDARD_VIEWPORT.height) {
    await captureVariant(page, `${name}.390-full`);
  }
  await page.setViewportSize(STANDARD_VIEWPORT);
  await doubleTextSize(page);
  await expandViewport(page);
  await captureVariant(page, `${name}.390-large-text`);
}
