import path from "node:path";

import { chromium } from "@playwright/test";

import { PALETTES } from "@/constants/colors";

import { findChromium } from "./support/chromium";
import { runScript } from "./support/script";
import { REPOSITORY_ROOT } from "./support/settings";

const { gradientStart, gradientEnd } = PALETTES.light;

const DEFINITIONS = `
  <linearGradient id="gradient" x2="1" y2="1">
    <stop stop-color="${gradientStart}" />
    <stop offset="1" stop-color="${gradientEnd}" />
  </linearGradient>
  <mask id="mark" maskUnits="userSpaceOnUse" x="0" y="0" width="100" height="100">
    <g transform="rotate(24 50 38)">
      <rect x="36" y="20" width="28" height="38" rx="4" fill="white" />
    </g>
    <path d="M43 36.5l5 5.5 10.5-11.5" fill="none" stroke="black" stroke-width="4.2"
      stroke-linecap="round" stroke-linejoin="round" />
    <rect y="51" width="100" height="49" fill="black" />
    <rect x="22" y="54" width="56" height="7" rx="3.5" fill="white" />
    <path d="M26 63.5h48V74a6 6 0 0 1-6 6H32a6 6 0 0 1-6-6z" fill="white" />
  </mask>`;

/** A marked ballot entering a ballot box, centered in a 100 by 100 square. */
function drawMark(scale: number): string {
  return `
    <g transform="translate(50 50) scale(${scale}) translate(-50 -49)">
      <rect width="100" height="100" fill="white" mask="url(#mark)" />
    </g>`;
}

function drawBackground(cornerRadius: number): string {
  return `<rect width="100" height="100" rx="${cornerRadius}" fill="url(#gradient)" />`;
}

const IMAGES = [
  { name: "icon", size: 1024, shapes: drawBackground(0) + drawMark(1) },
  { name: "app-mark", size: 512, shapes: drawBackground(24) + drawMark(1) },
  { name: "adaptive-icon-background", size: 432, shapes: drawBackground(0) },
  // A launcher may mask everything outside the central 61% of an adaptive icon.
  { name: "adaptive-icon-foreground", size: 432, shapes: drawMark(0.66) },
  { name: "notification-icon", size: 96, shapes: drawMark(1.45) },
];

runScript(async () => {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { name, size, shapes } of IMAGES) {
    await page.setContent(
      `<svg width="${size}" height="${size}" viewBox="0 0 100 100">${DEFINITIONS}${shapes}</svg>`,
    );
    await page.locator("svg").screenshot({
      path: path.join(REPOSITORY_ROOT, "assets", `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
});
