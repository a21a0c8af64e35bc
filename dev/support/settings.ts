import { existsSync } from "node:fs";
import path from "node:path";

export const REPOSITORY_ROOT = path.resolve(__dirname, "../..");

export const ALLOWED_DOMAINS = ["example.edu", "student.example.edu"] as const;
export const ADMIN_EMAIL = "admin@example.edu";
export const CAMPUS_TIME_ZONE = "America/Chicago";

/** A fault in the developer's environment. It is printed as one line, without a stack trace. */
export class SetupError extends Error {}

const LINUX_SOCKET_DIRECTORY = "/var/run/postgresql";

/** Stock PostgreSQL needs no password on its socket on Linux, or on localhost on macOS. */
export const DEFAULT_DATABASE_HOST = existsSync(LINUX_SOCKET_DIRECTORY)
  ? LINUX_SOCKET_DIRECTORY
  : "localhost";

export function getDatabaseUrl(): string {
  return (
    process.env.DATABASE_URL ||
    `postgres://${encodeURIComponent(DEFAULT_DATABASE_HOST)}/hustings_dev`
  );
}

export const DEFAULT_PORTS = {
  API_PORT: 8080,
  METRO_PORT: 8081,
  PREVIEW_PORT: 8082,
};

export type PortVariable = keyof typeof DEFAULT_PORTS;

export function getPort(variable: PortVariable): number {
  const port = Number(process.env[variable] ?? DEFAULT_PORTS[variable]);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new SetupError(`${variable} must be a port number, not "${process.env[variable]}".`);
  }
  return port;
}
