// Checks the native projects that app.config.js generates, in a temporary copy of the project.
import assert from "node:assert/strict";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { after, before, test } from "node:test";
import { fileURLToPath } from "node:url";
import { execa } from "execa";
import configPlugins from "expo/config-plugins.js";
import plist from "plist";
import boundariesFile from "../domain/data/boundaries.json" with { type: "json" };

const { AndroidConfig } = configPlugins;
const ROOT_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));
const COPIED_PATHS = [
  "app.config.js",
  "package.json",
  "plugins",
  "relay/config.js",
  "src/assets/images",
];
const RELEASE_ENV = {
  APP_PROFILE: "release",
  RELAY_URL: "https://relay.example",
  SR_VMA_URL: "https://vma.example/alerts",
  GOOGLE_MAPS_ANDROID_API_KEY: "android-key",
  GOOGLE_MAPS_IOS_API_KEY: "ios-key",
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  CI: "1",
};

let projectDirectory, manifest, application, infoPlist;

function resolvePath(relativePath) {
  return path.join(projectDirectory, relativePath);
}

function readText(relativePath) {
  return fs.readFile(resolvePath(relativePath), "utf8");
}

async function readPlist(fileName) {
  return plist.parse(await readText(`ios/Vrdkase/${fileName}`));
}

function runCommand(command, args, env) {
  return execa(command, args, {
    cwd: projectDirectory,
    env: { ...RELEASE_ENV, ...env },
    preferLocal: true,
    timeout: 300_000,
  });
}

function getPermissionNames({ isBlocked }) {
  return manifest["uses-permission"]
    .filter(({ $ }) => ($["tools:node"] === "remove") === isBlocked)
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
}

before(async () => {
  projectDirectory = await fs.mkdtemp(path.join(os.tmpdir(), "prebuild-"));
  for (const copiedPath of COPIED_PATHS) {
    await fs.cp(
      path.join(ROOT_DIRECTORY, copiedPath),
      resolvePath(copiedPath),
      {
        recursive: true,
      },
    );
  }
  await fs.symlink(
    path.join(ROOT_DIRECTORY, "node_modules"),
    resolvePath("node_modules"),
    "junction",
  );
  await fs.mkdir(resolvePath("domain/data"), { recursive: true });
  await fs.writeFile(
    resolvePath("domain/data/boundaries.json"),
    JSON.stringify({ ...boundariesFile, boundarySource: "official" }),
  );
  await runCommand("expo", ["prebuild", "--no-install"]);
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    resolvePath("android/app/src/main/AndroidManifest.xml"),
  ));
  [application] = manifest.application;
  infoPlist = await readPlist("Info.plist");
});

after(() => fs.rm(projectDirectory, { recursive: true, force: true }));

test("the app's config has its addresses and which platform has a map key", async () => {
  const { stdout } = await runCommand(
    "expo",
    ["config", "--type", "public", "--json"],
    { GOOGLE_MAPS_IOS_API_KEY: "" },
  );
  assert.deepEqual(JSON.parse(stdout).extra, {
    relayUrl: "https://relay.example",
    srVmaUrl: "https://vma.example/alerts",
    hasGoogleMapsKey: { android: true, ios: false },
  });
});

test("Android requests only the permissions that the app uses", () => {
  assert.deepEqual(getPermissionNames({ isBlocked: false }).sort(), [
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "ACCESS_NETWORK_STATE",
    "ACCESS_NOTIFICATION_POLICY",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_SPECIAL_USE",
    "INTERNET",
    "POST_NOTIFICATIONS",
    "RECEIVE_BOOT_COMPLETED",
    "VIBRATE",
    "WAKE_LOCK",
  ]);
});

test("Android blocks the storage, overlay, exact alarm and remote push permissions", () => {
  const blockedNames = getPermissionNames({ isBlocked: true });
  for (const name of [
    "READ_EXTERNAL_STORAGE",
    "WRITE_EXTERNAL_STORAGE",
    "SYSTEM_ALERT_WINDOW",
    "SCHEDULE_EXACT_ALARM",
    "com.google.android.c2dm.permission.RECEIVE",
  ]) {
    assert.ok(blockedNames.includes(name), `${name} is not blocked`);
  }
});

test("Android does not back up the app's data", () => {
  assert.equal(application.$["android:allowBackup"], "false");
});

test("the Android foreground service has the type specialUse and a subtype", () => {
  const [service] = application.service;
  assert.equal(service.$["android:foregroundServiceType"], "specialUse");
  assert.equal(
    service.property[0].$["android:name"],
    "android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE",
  );
});

test("each platform gets its own Google Maps key", () => {
  const androidKey = AndroidConfig.Manifest.getMainApplicationMetaDataValue(
    { manifest },
    "com.google.android.geo.API_KEY",
  );
  assert.equal(androidKey, "android-key");
  assert.equal(infoPlist.GMSApiKey, "ios-key");
});

test("both platforms open vardkase:// links", () => {
  assert.deepEqual(AndroidConfig.Scheme.getSchemesFromManifest({ manifest }), [
    "vardkase",
  ]);
  assert.equal(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes[0], "vardkase");
});

test("the Android splash screen is dark at night", async () => {
  assert.match(
    await readText("android/app/src/main/res/values-night/colors.xml"),
    /splashscreen_background">#12304f/,
  );
});

test("iOS has the time-sensitive entitlement and none for remote push", async () => {
  assert.deepEqual(await readPlist("Vrdkase.entitlements"), {
    "com.apple.developer.usernotifications.time-sensitive": true,
  });
});

test("iOS asks for location in the foreground only", () => {
  assert.deepEqual(
    Object.keys(infoPlist).filter((key) => key.startsWith("NSLocation")),
    ["NSLocationWhenInUseUsageDescription"],
  );
  assert.ok(!infoPlist.UIBackgroundModes.includes("location"));
});

test("iOS may run the background task", () => {
  assert.ok(infoPlist.UIBackgroundModes.includes("processing"));
  assert.deepEqual(infoPlist.BGTaskSchedulerPermittedIdentifiers, [
    "com.expo.modules.backgroundtask.processing",
  ]);
});

test("the iOS location text is localized in Swedish and English", async () => {
  const readStrings = (language) =>
    readText(`ios/Vrdkase/Supporting/${language}.lproj/InfoPlist.strings`);
  assert.match(await readStrings("sv"), /använder din plats/);
  assert.match(await readStrings("en"), /uses your location/);
});

test("the iOS privacy manifest declares no tracking and no collected data", async () => {
  const privacyManifest = await readPlist("PrivacyInfo.xcprivacy");
  assert.equal(privacyManifest.NSPrivacyTracking, false);
  assert.deepEqual(privacyManifest.NSPrivacyCollectedDataTypes, []);
});

test("react-native-notify-kit is linked on Android only", async () => {
  async function isLinked(platform) {
    const { stdout } = await runCommand("expo-modules-autolinking", [
      "react-native-config",
      `--platform=${platform}`,
      "--json",
    ]);
    return "react-native-notify-kit" in JSON.parse(stdout).dependencies;
  }
  assert.equal(await isLinked("android"), true);
  assert.equal(await isLinked("ios"), false);
});
