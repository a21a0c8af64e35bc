import { test as base, type Browser, chromium, type LaunchOptions } from "@playwright/test";

import { findChromium } from "@/dev/support/chromium";
import {
  createDatabase,
  dropDatabase,
  getDatabaseName,
  replaceDatabaseName,
} from "@/dev/support/database";
import { startInbox } from "@/dev/support/inbox";
import { probePort } from "@/dev/support/processes";

import { Campus } from "./campus";
import type { TestRun } from "./global-setup";
import { Phone } from "./phone";

interface TestFixtures {
  campus: Campus;
  phone: Phone;
  /** Adds a phone. With `hasOwnServer`, it talks to a second instance on the same database. */
  createPhone: (options?: { hasOwnServer?: boolean }) => Promise<Phone>;
}

interface WorkerFixtures {
  run: TestRun;
  serverPort: number;
}

/** The bundle holds one server address, so the browser maps it to the server under test. */
function createLaunchOptions(run: TestRun, serverPort: number): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [`--host-resolver-rules=MAP localhost:${run.bundledApiPort} 127.0.0.1:${serverPort}`],
  };
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  run: [({}, use) => use(JSON.parse(process.env.E2E_RUN!)), { scope: "worker" }],
  serverPort: [async ({}, use) => use(await probePort()), { scope: "worker" }],
  launchOptions: [
    ({ run, serverPort }, use) => use(createLaunchOptions(run, serverPort)),
    { scope: "worker" },
  ],
  baseURL: ({ run }, use) => use(run.previewUrl),

  campus: [
    async ({ run, serverPort }, use, { workerIndex }) => {
      const name = `${getDatabaseName(run.templateDatabaseUrl)}_${workerIndex}`;
      const databaseUrl = replaceDatabaseName(run.templateDatabaseUrl, name);
      await createDatabase(databaseUrl, run.templateDatabaseUrl);
      const inbox = await startInbox();
      const campus = new Campus(databaseUrl, inbox, serverPort, run.previewUrl);
      try {
        await campus.start();
        await use(campus);
      } finally {
        await campus.stopServers();
        await inbox.stop();
        await dropDatabase(databaseUrl);
      }
    },
    { auto: true },
  ],

  phone: ({ page }, use) => use(new Phone(page)),

  createPhone: async ({ browser, campus, run }, use) => {
    const resources: { close(): Promise<void> }[] = [];

    async function launchBrowserWithOwnServer(): Promise<Browser> {
      const port = await probePort();
      await campus.startServer(port);
      const ownBrowser = await chromium.launch(createLaunchOptions(run, port));
      resources.push(ownBrowser);
      return ownBrowser;
    }

    await use(async ({ hasOwnServer } = {}) => {
      const phoneBrowser = hasOwnServer ? await launchBrowserWithOwnServer() : browser;
      const context = await phoneBrowser.newContext();
      resources.unshift(context);
      return new Phone(await context.newPage());
    });
    for (const resource of resources) {
      await resource.close();
    }
  },
});

export { expect } from "@playwright/test";
