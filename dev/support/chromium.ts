import { existsSync } from "node:fs";
import path from "node:path";

import { SetupError } from "./settings";

const COMMAND_NAMES = ["chromium", "chromium-browser", "google-chrome"];
const MACOS_PATHS = [
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

export function findChromium(): string {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const candidates = COMMAND_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? [...candidates, ...MACOS_PATHS].find((file) => existsSync(file));
  if (!executablePath) {
    throw new SetupError("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  }
  return executablePath;
}
