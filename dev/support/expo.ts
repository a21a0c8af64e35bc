import { type ChildProcess, spawn } from "node:child_process";
import path from "node:path";

import { runCommand } from "./processes";
import { REPOSITORY_ROOT } from "./settings";

export const EXPO_CLI = path.join(REPOSITORY_ROOT, "node_modules", ".bin", "expo");

/** The Expo project whose entry hands in the stand-ins. */
export const PREVIEW_ROOT = path.join(REPOSITORY_ROOT, "dev");

/** `EXPO_OFFLINE` keeps the CLI from contacting Expo's services, which this project does not use. */
export function createExpoEnvironment(apiUrl: string): NodeJS.ProcessEnv {
  return {
    ...process.env,
    BROWSER: "none",
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_PUBLIC_API_URL: apiUrl,
  };
}

export function startMetro(projectRoot: string, args: string[], apiUrl: string): ChildProcess {
  return spawn(EXPO_CLI, ["start", ...args], {
    cwd: projectRoot,
    env: createExpoEnvironment(apiUrl),
    stdio: ["ignore", "pipe", "inherit"],
  });
}

export async function exportPreview(outputDirectory: string, apiUrl: string): Promise<void> {
  const args = ["export", "--platform", "web", "--no-minify", "--output-dir", outputDirectory];
  await runCommand(EXPO_CLI, args, {
    cwd: PREVIEW_ROOT,
    env: createExpoEnvironment(apiUrl),
    stdio: ["ignore", "ignore", "inherit"],
  });
}
