import { execFileSync } from "node:child_process";
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";

import { runCommand } from "./support/processes";
import { runScript } from "./support/script";
import { buildServer, SERVER_BINARY } from "./support/server";
import { REPOSITORY_ROOT, SetupError } from "./support/settings";

const DOCUMENT_PATH = path.join(REPOSITORY_ROOT, "server", "openapi.json");
const GENERATOR = path.join(REPOSITORY_ROOT, "node_modules", ".bin", "openapi-typescript");

const { values: flags } = parseArgs({ options: { check: { type: "boolean" } } });

runScript(async () => {
  await buildServer();
  const document = execFileSync(SERVER_BINARY, ["export-openapi"], { encoding: "utf8" });

  if (!flags.check) {
    await writeFile(DOCUMENT_PATH, document);
  } else if (document !== (await readFile(DOCUMENT_PATH, "utf8"))) {
    throw new SetupError("server/openapi.json is stale. Run `npm run generate:api`.");
  }

  // A request field that has a default on the server stays optional.
  const args = [DOCUMENT_PATH, "--output", "api/schema.d.ts", "--default-non-nullable=false"];
  await runCommand(GENERATOR, flags.check ? [...args, "--check"] : args);
});
