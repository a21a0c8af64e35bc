import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { cp, mkdtemp, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { createExpoEnvironment, EXPO_CLI } from "./support/expo";
import { runCommand } from "./support/processes";
import { runScript } from "./support/script";
import { REPOSITORY_ROOT } from "./support/settings";

const API_URL = "https://vote.example.edu";
const PREBUILD_INPUTS = ["app.config.ts", "package.json", "assets", "plugins"];

function assertIncludes(file: string, expectedTexts: string[]): void {
  const content = readFileSync(file, "utf8").replace(/>\s+</g, "><");
  for (const text of expectedTexts) {
    assert.ok(content.includes(text), `${file} lacks ${text}`);
  }
}

function findMatches(file: string, pattern: RegExp): string[] {
  return [...readFileSync(file, "utf8").matchAll(pattern)].map((match) => match[1]!).sort();
}

function checkAndroidProject(mainDirectory: string): void {
  const manifest = path.join(mainDirectory, "AndroidManifest.xml");
  assert.deepEqual(findMatches(manifest, /android\.permission\.(\w+)"\/>/g), [
    "INTERNET",
    "USE_BIOMETRIC",
    "USE_FINGERPRINT",
    "VIBRATE",
  ]);
  assert.deepEqual(findMatches(manifest, /(usesCleartextTraffic)/g), []);
  assertIncludes(manifest, [
    'android:allowBackup="false"',
    'android:dataExtractionRules="@xml/secure_store_data_extraction_rules"',
    'android:scheme="hustings"',
    'android:host="vote.example.edu"',
  ]);
  for (const resource of [
    "drawable-xxxhdpi/notification_icon.png",
    "drawable-night-xxxhdpi/splashscreen_logo.png",
    "mipmap-anydpi-v26/ic_launcher.xml",
  ]) {
    assert.ok(existsSync(path.join(mainDirectory, "res", resource)), `res/ lacks ${resource}`);
  }
}

function checkIosProject(targetDirectory: string): void {
  const infoPlist = path.join(targetDirectory, "Info.plist");
  // expo-dev-client removes its local network description from a release build.
  assert.deepEqual(findMatches(infoPlist, /<key>NS(\w+)UsageDescription/g), [
    "FaceID",
    "LocalNetwork",
    "PhotoLibrary",
  ]);
  assertIncludes(infoPlist, [
    "Hustings uses Face ID",
    "<key>NSAllowsArbitraryLoads</key><false/>",
    "<string>hustings</string>",
    "<string>com.expo.modules.backgroundtask.processing</string>",
  ]);
  assertIncludes(path.join(targetDirectory, "Hustings.entitlements"), [
    "applinks:vote.example.edu",
    "webcredentials:vote.example.edu",
  ]);
  assertIncludes(
    path.join(targetDirectory, "Images.xcassets/SplashScreenBackground.colorset/Contents.json"),
    ['"dark"'],
  );
}

/** Prebuild writes into its project, so it runs in a copy. */
async function checkPrebuild(projectDirectory: string): Promise<void> {
  for (const name of PREBUILD_INPUTS) {
    await cp(path.join(REPOSITORY_ROOT, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  await symlink(
    path.join(REPOSITORY_ROOT, "node_modules"),
    path.join(projectDirectory, "node_modules"),
  );
  await runCommand(EXPO_CLI, ["prebuild", "--no-install"], {
    cwd: projectDirectory,
    env: createExpoEnvironment(API_URL),
  });
  checkAndroidProject(path.join(projectDirectory, "android/app/src/main"));
  checkIosProject(path.join(projectDirectory, "ios/Hustings"));
}

function checkBundle(bundleDirectory: string): void {
  const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith(".js"));
  const bundlePath = path.join(bundleDirectory, bundleName!);
  assertIncludes(bundlePath, [API_URL]);
  assert.ok(!readFileSync(bundlePath, "utf8").includes("NaNNaN"), "A color compiled to NaN.");

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  assert.ok(sources.includes("/services/device/index.ts"), "The device services are not bundled.");
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|e2e|test)\/|\/react-native-web\//.test(source)),
    [],
  );
}

async function checkExport(outputDirectory: string): Promise<void> {
  const args = ["export", "--no-bytecode", "--source-maps", "--output-dir", outputDirectory];
  await runCommand(EXPO_CLI, args, {
    env: createExpoEnvironment(API_URL),
    stdio: ["ignore", "ignore", "inherit"],
  });
  checkBundle(path.join(outputDirectory, "_expo/static/js/ios"));
  checkBundle(path.join(outputDirectory, "_expo/static/js/android"));
}

function checkExportNeedsApiUrl(outputDirectory: string): void {
  const { status, stderr } = spawnSync(EXPO_CLI, ["export", "--output-dir", outputDirectory], {
    cwd: REPOSITORY_ROOT,
    env: { ...createExpoEnvironment(""), EXPO_NO_DOTENV: "1" },
    encoding: "utf8",
  });
  assert.notEqual(status, 0);
  assert.match(stderr, /A release build needs EXPO_PUBLIC_API_URL/);
}

runScript(async () => {
  const directory = await mkdtemp(path.join(tmpdir(), "hustings-phone-"));
  try {
    await checkPrebuild(path.join(directory, "project"));
    checkExportNeedsApiUrl(path.join(directory, "export"));
    await checkExport(path.join(directory, "export"));
    console.log("The iOS and Android projects and bundles are as expected.");
  } finally {
    await rm(directory, { recursive: true });
  }
});
