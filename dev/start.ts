import type { ChildProcess } from "node:child_process";
import { once } from "node:events";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";

import { seedCampus, TEST_LOGINS } from "./seed";
import { signIn } from "./support/api";
import {
  createDatabase,
  dropDatabase,
  getDatabaseComment,
  hasDatabase,
  runSql,
  setDatabaseComment,
} from "./support/database";
import { PREVIEW_ROOT, startMetro } from "./support/expo";
import { type Inbox, startInbox } from "./support/inbox";
import { probePort, stopProcess, waitForHttp } from "./support/processes";
import { runScript } from "./support/script";
import { buildServer, initializeCampus, type ServerOptions, startServer } from "./support/server";
import {
  ADMIN_EMAIL,
  getDatabaseUrl,
  getPort,
  type PortVariable,
  REPOSITORY_ROOT,
  SetupError,
} from "./support/settings";

const METRO_TIMEOUT_MS = 180_000;

/** The database's comment while the seed runs. A start that finds it drops the database. */
const SEEDING_COMMENT = "Seeding has not finished";

const { values: flags } = parseArgs({
  options: {
    lan: { type: "boolean" },
    "no-phone": { type: "boolean" },
    "no-preview": { type: "boolean" },
    reset: { type: "boolean" },
  },
});

const children: ChildProcess[] = [];

async function getFreePort(variable: PortVariable): Promise<number> {
  const port = getPort(variable);
  return probePort(port).catch(() => {
    throw new SetupError(`Port ${port} is in use. Stop what uses it, or set ${variable}.`);
  });
}

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === "IPv4" && !candidate.internal);
  if (!lanInterface) {
    throw new SetupError("--lan needs a network connection with an IPv4 address.");
  }
  return lanInterface.address;
}

async function prepareDatabase(databaseUrl: string): Promise<void> {
  if (flags.reset || (await getDatabaseComment(databaseUrl)) === SEEDING_COMMENT) {
    await dropDatabase(databaseUrl);
  }
  if (!(await hasDatabase(databaseUrl))) {
    await createDatabase(databaseUrl);
  }
}

async function seedIfEmpty(serverOptions: ServerOptions, inbox: Inbox): Promise<void> {
  const { databaseUrl, port } = serverOptions;
  const users = await runSql(databaseUrl, "SELECT FROM users LIMIT 1");
  if (users.length === 0) {
    console.log("Seeding the campus...");
    await setDatabaseComment(databaseUrl, SEEDING_COMMENT);
    await initializeCampus(serverOptions);
    const campus = { apiUrl: `http://127.0.0.1:${port}`, databaseUrl, inbox };
    await seedCampus(campus, await signIn(campus, ADMIN_EMAIL));
    await setDatabaseComment(databaseUrl, "");
  }
}

async function startBundler(
  projectRoot: string,
  port: number,
  args: string[],
  apiUrl: string,
): Promise<void> {
  const metro = startMetro(projectRoot, [...args, "--port", String(port)], apiUrl);
  children.push(metro);
  metro.stdout?.pipe(process.stdout);
  await waitForHttp(`http://localhost:${port}/status`, metro, METRO_TIMEOUT_MS);
}

async function startAll(inbox: Inbox): Promise<void> {
  const apiPort = await getFreePort("API_PORT");
  const previewPort = flags["no-preview"] ? null : await getFreePort("PREVIEW_PORT");
  const metroPort = flags["no-phone"] ? null : await getFreePort("METRO_PORT");
  const phoneHost = flags.lan ? getLanAddress() : "localhost";
  const apiUrl = `http://localhost:${apiPort}`;
  const serverOptions: ServerOptions = {
    databaseUrl: getDatabaseUrl(),
    smtpUrl: inbox.smtpUrl,
    port: apiPort,
    host: flags.lan ? "0.0.0.0" : undefined,
    corsOrigin: `http://localhost:${getPort("PREVIEW_PORT")}`,
  };

  await prepareDatabase(serverOptions.databaseUrl);
  console.log("Building the server. The first build takes a few minutes.");
  await buildServer();
  children.push(await startServer(serverOptions));
  await seedIfEmpty(serverOptions, inbox);
  inbox.setListener(({ recipient, subject }) => console.log(`Mail to ${recipient}: ${subject}`));

  const summary = [`Server           ${apiUrl}`];
  if (previewPort) {
    await startBundler(PREVIEW_ROOT, previewPort, ["--web", "--localhost"], apiUrl);
    summary.push(`Browser preview  http://localhost:${previewPort}`);
  }
  if (metroPort) {
    const args = ["--dev-client", flags.lan ? "--lan" : "--localhost"];
    await startBundler(REPOSITORY_ROOT, metroPort, args, `http://${phoneHost}:${apiPort}`);
    summary.push(`Metro for phones http://${phoneHost}:${metroPort}`);
  }
  summary.push("", "Test logins (each code is printed here when it is mailed):");
  for (const [label, login] of Object.entries(TEST_LOGINS)) {
    summary.push(`${label.padEnd(17)}${login}`);
  }
  summary.push("", "Only addresses on the seeded roster can sign in.");
  console.log(`\nHustings is running. Ctrl-C stops it.\n\n${summary.join("\n")}\n`);
}

async function failOnChildExit(): Promise<never> {
  const exits = children.map((child) => once(child, "exit").then(() => child));
  const child = await Promise.race(exits);
  throw new SetupError(`${child.spawnargs.join(" ")} exited with code ${child.exitCode}.`);
}

runScript(async () => {
  const inbox = await startInbox();
  const interruption = Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
  try {
    await Promise.race([interruption, startAll(inbox).then(failOnChildExit)]);
  } finally {
    await Promise.all([inbox.stop(), ...children.map((child) => stopProcess(child))]);
  }
  // An interrupted start may still have steps queued, which must not spawn more processes.
  process.exit();
});
