import { execFileSync } from "node:child_process";
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { APP_ID, APP_SCHEME } from "@kickwatt/core/links/startLink";
import { afterAll, describe, expect, test } from "vitest";
import { CLIENT_DIRECTORY, LINK_HOST, runExpo } from "./runExpo";

const PREBUILD_INPUTS = [
  "package.json",
  "app.config.ts",
  "react-native.config.js",
  "index.ts",
  "assets",
  "plugins",
];

/** Prebuilds a copy of the client, so that a developer's own android/ and ios/ stay untouched. */
async function prebuildCopy(variables: Record<string, string>) {
  const parentDirectory = path.join(CLIENT_DIRECTORY, ".expo");
  mkdirSync(parentDirectory, { recursive: true });
  const directory = mkdtempSync(path.join(parentDirectory, "prebuild-"));
  afterAll(() => rmSync(directory, { recursive: true }));

  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(CLIENT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  writeFileSync(path.join(directory, "firebase-android.json"), "{}");
  writeFileSync(
    path.join(directory, "firebase-ios.plist"),
    '<?xml version="1.0"?><plist version="1.0"><dict/></plist>',
  );
  await runExpo(directory, ["prebuild", "--no-install"], variables);
  return { directory, readFile: (filePath: string) => readFileSync(path.join(directory, filePath), "utf8") };
}

function runAutolinking(projectDirectory: string, command: string, platform: string): string {
  const cliArguments = [
    "--no-install",
    "expo-modules-autolinking",
    command,
    "--json",
    "--platform",
    platform,
  ];
  return execFileSync("npx", [...cliArguments, "--project-root", projectDirectory], { encoding: "utf8" });
}

function listCrashlyticsPhaseNames(projectDirectory: string): string[] {
  const { dependencies } = JSON.parse(runAutolinking(projectDirectory, "react-native-config", "ios"));
  return dependencies["@react-native-firebase/crashlytics"].platforms.ios.scriptPhases.map(
    (phase: { name: string }) => phase.name,
  );
}

const plainBuild = await prebuildCopy({});
const configuredBuild = await prebuildCopy({
  GOOGLE_MAPS_ANDROID_KEY: "android-maps-key",
  GOOGLE_MAPS_IOS_KEY: "ios-maps-key",
  FIREBASE_ANDROID_FILE: "./firebase-android.json",
  FIREBASE_IOS_FILE: "./firebase-ios.plist",
});

const MANIFEST = "android/app/src/main/AndroidManifest.xml";
const INFO_PLIST = "ios/Kickwatt/Info.plist";
const ENTITLEMENTS = "ios/Kickwatt/Kickwatt.entitlements";

describe("a build without keys", () => {
  test.each([
    "ACCESS_FINE_LOCATION",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_LOCATION",
    "RECEIVE_BOOT_COMPLETED",
    "NFC",
  ])("requests Android's %s", (permission) => {
    expect(plainBuild.readFile(MANIFEST)).toContain(
      `<uses-permission android:name="android.permission.${permission}"/>`,
    );
  });

  test("does not request Android's background location", () => {
    expect(plainBuild.readFile(MANIFEST)).not.toContain("ACCESS_BACKGROUND_LOCATION");
  });

  test.each(["NSLocationWhenInUse", "NSMotion", "NSCamera", "NSPhotoLibrary", "NFCReader"])(
    "explains iOS's %s permission",
    (key) => {
      expect(plainBuild.readFile(INFO_PLIST)).toMatch(
        new RegExp(`<key>${key}UsageDescription</key>\\s*<string>Kickwatt `),
      );
    },
  );

  test.each([
    ["the package name that NFC stickers carry", "android/app/build.gradle", `applicationId '${APP_ID}'`],
    ["the link scheme", MANIFEST, `android:scheme="${APP_SCHEME}"`],
    ["the Android widget", MANIFEST, /<receiver android:name="\.widget\.StartRide"/],
    ["the tile service", MANIFEST, /StartRideTileService"[^>]*BIND_QUICK_SETTINGS_TILE[^]*?action\.QS_TILE/],
    [
      "the NFC intent filter",
      MANIFEST,
      new RegExp(`"android.nfc.action.NDEF_DISCOVERED"/>\\s*<category[^>]*>\\s*<data[^>]*${LINK_HOST}`),
    ],
    [
      "the verified App Link",
      MANIFEST,
      new RegExp(`autoVerify="true"[^>]*>\\s*<action[^>]*VIEW"/>\\s*<data[^>]*${LINK_HOST}`),
    ],
    [
      "the flag on a recreated activity's intent",
      "android/app/src/main/java/app/kickwatt/MainActivity.kt",
      /savedInstanceState != null\) intent\.addFlags\([\w.]+LAUNCHED_FROM_HISTORY\)[^]*super\.onCreate/,
    ],
    ["the backup rules up to Android 11", MANIFEST, 'fullBackupContent="@xml/secure_store_backup_rules"'],
    [
      "the backup rules from Android 12",
      MANIFEST,
      'dataExtractionRules="@xml/secure_store_data_extraction_rules"',
    ],
    [
      "the location background mode",
      INFO_PLIST,
      /UIBackgroundModes<\/key>\s*<array>(\s*<string>\w+<\/string>)*\s*<string>location/,
    ],
    [
      "the NFC entitlement without NDEF",
      ENTITLEMENTS,
      /readersession\.formats<\/key>\s*<array>\s*<string>TAG<\/string>\s*<\/array>/,
    ],
    ["the associated domain", ENTITLEMENTS, `applinks:${LINK_HOST}`],
    ["the iOS widget", "ios/ExpoWidgetsTarget/StartRide.swift", "struct StartRide: Widget"],
    ["Firebase's pods without Swift Package Manager", "ios/Podfile", "$RNFirebaseDisableSPM = true"],
  ])("has %s", (_name, filePath, expectedContent) => {
    expect(plainBuild.readFile(filePath)).toMatch(expectedContent);
  });

  test.each([
    ["android", "app.kickwatt.device.LaunchLinkModule"],
    ["apple", "BackupExclusionSubscriber"],
  ])("links the local module on %s", (platform, expectedClass) => {
    expect(runAutolinking(CLIENT_DIRECTORY, "resolve", platform)).toContain(expectedClass);
  });

  test("has no Crashlytics symbol upload, which would fail the iOS build", () => {
    expect(listCrashlyticsPhaseNames(plainBuild.directory)).toEqual([]);
  });
});

describe("a build with Maps keys and Firebase files", () => {
  test.each([
    ["the Android Maps key", MANIFEST, "android-maps-key"],
    ["the iOS Maps key", INFO_PLIST, "ios-maps-key"],
    ["the Crashlytics Gradle plugin", "android/app/build.gradle", "com.google.firebase.crashlytics"],
    ["Firebase's start-up call", "ios/Kickwatt/AppDelegate.swift", "FirebaseApp.configure()"],
    ["Firebase's pods without Swift Package Manager", "ios/Podfile", "$RNFirebaseDisableSPM = true"],
  ])("has %s", (_name, filePath, expectedContent) => {
    expect(configuredBuild.readFile(filePath)).toContain(expectedContent);
  });

  test("has the Crashlytics symbol upload", () => {
    expect(listCrashlyticsPhaseNames(configuredBuild.directory)).toEqual([
      "[RNFB] Crashlytics Configuration",
    ]);
  });
});
