import { type ChildProcess, spawn } from "node:child_process";
import path from "node:path";

import { runCommand, stopProcess, waitForHttp } from "./processes";
import { ADMIN_EMAIL, ALLOWED_DOMAINS, CAMPUS_TIME_ZONE, REPOSITORY_ROOT } from "./settings";

export interface ServerOptions {
  databaseUrl: string;
  smtpUrl: string;
  port: number;
  /** The interface to bind. The default is loopback. */
  host?: string;
  /** The browser preview's origin. */
  corsOrigin?: string;
}

const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, "server");
const TARGET_DIRECTORY = path.resolve(SERVER_DIRECTORY, process.env.CARGO_TARGET_DIR ?? "target");

export const SERVER_BINARY =
  process.env.SERVER_BINARY ?? path.join(TARGET_DIRECTORY, "debug", "hustings-server");

/** Does nothing when `SERVER_BINARY` names a binary that is already built. */
export async function buildServer(): Promise<void> {
  if (!process.env.SERVER_BINARY) {
    await runCommand("cargo", ["build", "--locked"], { cwd: SERVER_DIRECTORY });
  }
}

function createEnvironment(options: ServerOptions): NodeJS.ProcessEnv {
  return {
    RUST_LOG: "warn",
    ...process.env,
    DATABASE_URL: options.databaseUrl,
    // These keys are public, so they protect nothing. They are for development only.
    SESSION_KEY: "5e".repeat(32),
    BALLOT_KEY: "ba".repeat(32),
    SMTP_URL: options.smtpUrl,
    MAIL_FROM: "elections@example.edu",
    PUBLIC_URL: `http://localhost:${options.port}`,
    UNIVERSITY_NAME: "Example University",
    CAMPUS_TIME_ZONE,
    BIND_ADDRESS: `${options.host ?? "127.0.0.1"}:${options.port}`,
    CORS_ORIGIN: options.corsOrigin,
  };
}

/** Migrates a new database, and adds the allowed domains and the first administrator. */
export async function initializeCampus(options: ServerOptions): Promise<void> {
  const commands = [
    ...ALLOWED_DOMAINS.map((domain) => ["add-domain", domain]),
    ["grant-admin", ADMIN_EMAIL],
  ];
  for (const args of commands) {
    await runCommand(SERVER_BINARY, args, {
      env: createEnvironment(options),
      stdio: ["ignore", "ignore", "inherit"],
    });
  }
}

/** Resolves once the server is healthy. */
export async function startServer(options: ServerOptions): Promise<ChildProcess> {
  const child = spawn(SERVER_BINARY, ["serve"], {
    env: createEnvironment(options),
    stdio: ["ignore", "inherit", "inherit"],
  });
  try {
    await waitForHttp(`http://127.0.0.1:${options.port}/health`, child);
  } catch (error) {
    await stopProcess(child);
    throw error;
  }
  return child;
}
