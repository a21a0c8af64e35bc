import { defineConfig } from "@playwright/test";

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/global-setup.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    timezoneId: "America/Chicago",
    permissions: ["clipboard-read", "clipboard-write"],
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "e2e", testMatch: "*.spec.ts" },
    {
      name: "screenshots",
      testMatch: "*.screens.ts",
      timeout: 180_000,
      use: { contextOptions: { reducedMotion: "reduce" } },
    },
    { name: "benchmark", testMatch: "*.benchmark.ts", timeout: 600_000, fullyParallel: false },
  ],
});
