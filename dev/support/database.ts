import { userInfo } from "node:os";

import { Client, defaults, escapeIdentifier, escapeLiteral, type QueryResultRow } from "pg";

import { DEFAULT_DATABASE_HOST, SetupError } from "./settings";

// Where a URL names no user or host, connect as the server's libpq does. pg would use $USER and TCP.
defaults.user = userInfo().username;
defaults.host = DEFAULT_DATABASE_HOST;

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${encodeURIComponent(name)}`;
  return url.href;
}

export async function runSql<Row extends QueryResultRow>(
  databaseUrl: string,
  statement: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Cannot connect to PostgreSQL (${error.message || error.code}). ` +
        "Start it, or set DATABASE_URL to a role that may create databases.",
    );
  });
  try {
    return (await client.query<Row>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

function runMaintenanceSql(
  databaseUrl: string,
  statement: string,
  values?: unknown[],
): Promise<QueryResultRow[]> {
  return runSql(replaceDatabaseName(databaseUrl, "postgres"), statement, values);
}

function quoteDatabaseName(databaseUrl: string): string {
  return escapeIdentifier(getDatabaseName(databaseUrl));
}

export async function hasDatabase(databaseUrl: string): Promise<boolean> {
  const rows = await runMaintenanceSql(databaseUrl, "SELECT FROM pg_database WHERE datname = $1", [
    getDatabaseName(databaseUrl),
  ]);
  return rows.length > 0;
}

export async function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const template = templateUrl ? `TEMPLATE ${quoteDatabaseName(templateUrl)}` : "";
  await runMaintenanceSql(
    databaseUrl,
    `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} ${template}`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceSql(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}

/** Returns null when the database has no comment or does not exist. */
export async function getDatabaseComment(databaseUrl: string): Promise<string | null> {
  const [row] = await runMaintenanceSql(
    databaseUrl,
    "SELECT shobj_description(oid, 'pg_database') AS comment FROM pg_database WHERE datname = $1",
    [getDatabaseName(databaseUrl)],
  );
  return row?.comment ?? null;
}

/** An empty `comment` removes it. */
export async function setDatabaseComment(databaseUrl: string, comment: string): Promise<void> {
  await runMaintenanceSql(
    databaseUrl,
    `COMMENT ON DATABASE ${quoteDatabaseName(databaseUrl)} IS ${escapeLiteral(comment)}`,
  );
}

/** Sets stored times that the API refuses to, such as an `endsAt` in the past. */
export async function setElectionTimes(
  databaseUrl: string,
  electionId: string,
  times: { startsAt?: Date; endsAt?: Date },
): Promise<void> {
  await runSql(
    databaseUrl,
    `UPDATE elections
     SET starts_at = coalesce($2, starts_at), ends_at = coalesce($3, ends_at)
     WHERE id = $1`,
    [electionId, times.startsAt, times.endsAt],
  );
}
