import { runCommand } from "./support/processes";
import { runScript } from "./support/script";
import { getDatabaseUrl } from "./support/settings";

/** Runs `cargo test` against the same PostgreSQL server as every other script. */
runScript(() =>
  runCommand(
    "cargo",
    ["test", "--locked", "--manifest-path", "server/Cargo.toml", ...process.argv.slice(2)],
    { env: { ...process.env, DATABASE_URL: getDatabaseUrl() } },
  ),
);
