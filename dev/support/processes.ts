import { type ChildProcess, spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import { setTimeout as delay } from "node:timers/promises";

import { REPOSITORY_ROOT, SetupError } from "./settings";

const POLL_INTERVAL_MS = 25;

export async function waitUntil(
  description: string,
  condition: () => boolean | Promise<boolean>,
  timeoutMs = 30_000,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}.`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}

/** Runs `command` to completion. Its output goes to this process's unless `options` says otherwise. */
export async function runCommand(
  command: string,
  args: string[],
  options: SpawnOptions = {},
): Promise<void> {
  const child = spawn(command, args, { cwd: REPOSITORY_ROOT, stdio: "inherit", ...options });
  const [exitCode] = await once(child, "exit").catch((error: Error) => {
    throw new SetupError(`Cannot run ${command} (${error.message}). See the README.`);
  });
  if (exitCode !== 0) {
    throw new SetupError(`${command} ${args.join(" ")} exited with code ${exitCode}.`);
  }
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

export async function stopProcess(
  child: ChildProcess,
  signal: NodeJS.Signals = "SIGTERM",
): Promise<void> {
  if (!hasExited(child)) {
    child.kill(signal);
    await once(child, "exit");
  }
}

/** Waits until `url` answers with a 2xx status, and rejects early if `child` exits. */
export async function waitForHttp(
  url: string,
  child: ChildProcess,
  timeoutMs?: number,
): Promise<void> {
  async function isAnswering(): Promise<boolean> {
    if (hasExited(child)) {
      throw new SetupError(`The process behind ${url} exited with code ${child.exitCode}.`);
    }
    return fetch(url).then(
      (response) => response.ok,
      () => false,
    );
  }
  await waitUntil(`${url} answers`, isAnswering, timeoutMs);
}

/** Binds and releases `port`, and returns it. With 0, the system chooses a free one. */
export async function probePort(port = 0): Promise<number> {
  const server = createServer().listen(port, "127.0.0.1");
  await once(server, "listening");
  const address = server.address() as AddressInfo;
  await once(server.close(), "close");
  return address.port;
}
