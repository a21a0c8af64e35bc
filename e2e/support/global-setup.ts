import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";

import sirv from "sirv";

import { findChromium } from "@/dev/support/chromium";
import {
  createDatabase,
  dropDatabase,
  getDatabaseName,
  replaceDatabaseName,
} from "@/dev/support/database";
import { exportPreview } from "@/dev/support/expo";
import { buildServer, initializeCampus } from "@/dev/support/server";
import { DEFAULT_PORTS, getDatabaseUrl, getPort } from "@/dev/support/settings";

/** What the workers need from the setup. It reaches them as JSON in `E2E_RUN`. */
export interface TestRun {
  previewUrl: string;
  /** The server port that is compiled into the preview's bundle. */
  bundledApiPort: number;
  templateDatabaseUrl: string;
}

async function serveExportedPreview() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), "hustings-preview-"));
  const bundledApiPort = DEFAULT_PORTS.API_PORT;
  console.log("Exporting the preview...");
  await exportPreview(outputDirectory, `http://localhost:${bundledApiPort}`);

  const server = createServer(sirv(outputDirectory, { single: true })).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    previewUrl: `http://localhost:${(server.address() as AddressInfo).port}`,
    bundledApiPort,
    async stop() {
      server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}

function getRunningPreview() {
  return {
    previewUrl: `http://localhost:${getPort("PREVIEW_PORT")}`,
    bundledApiPort: getPort("API_PORT"),
    async stop() {},
  };
}

export default async function setUpRun() {
  findChromium();
  await buildServer();
  const { stop, ...preview } = process.env.REUSE_PREVIEW
    ? getRunningPreview()
    : await serveExportedPreview();

  const templateName = `${getDatabaseName(getDatabaseUrl())}_e2e_${process.pid}`;
  const templateDatabaseUrl = replaceDatabaseName(getDatabaseUrl(), templateName);
  await createDatabase(templateDatabaseUrl);
  // The commands that initialize a campus neither listen nor send mail.
  await initializeCampus({
    databaseUrl: templateDatabaseUrl,
    smtpUrl: "smtp://127.0.0.1",
    port: preview.bundledApiPort,
  });

  process.env.E2E_RUN = JSON.stringify({ ...preview, templateDatabaseUrl } satisfies TestRun);

  return async () => {
    await stop();
    await dropDatabase(templateDatabaseUrl);
  };
}
