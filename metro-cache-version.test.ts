import { execFileSync } from "node:child_process";

function loadCacheVersion(configPath: string, apiUrl: string) {
  return execFileSync(process.execPath, ["--print", `require("${configPath}").cacheVersion`], {
    cwd: __dirname,
    env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
    encoding: "utf8",
  });
}

it.each(["./metro.config.js", "./dev/metro.config.js"])(
  "changes the cacheVersion of %s with EXPO_PUBLIC_API_URL",
  (configPath) => {
    const stagingVersion = loadCacheVersion(configPath, "https://staging.example.edu");

    expect(loadCacheVersion(configPath, "https://vote.example.edu")).not.toBe(stagingVersion);
  },
);
