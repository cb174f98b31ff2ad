import { version } from "@kickwatt/client/package.json";
import { APP_ID, APP_SCHEME } from "@kickwatt/core/links/startLink";
import { describe, expect, test } from "vitest";
import {
  listCrashlyticsPhaseNames,
  listMergedPermissions,
  prebuildCopy,
  runAutolinking,
} from "./nativeProject";
import { CLIENT_DIRECTORY, LINK_HOST } from "./runExpo";

const plainBuild = await prebuildCopy({});
const configuredBuild = await prebuildCopy({
  BUILD_NUMBER: "4711",
  GOOGLE_MAPS_ANDROID_KEY: "android-maps-key",
  GOOGLE_MAPS_IOS_KEY: "ios-maps-key",
  FIREBASE_ANDROID_FILE: "./firebase-android.json",
  FIREBASE_IOS_FILE: "./firebase-ios.plist",
});

const MANIFEST = "android/app/src/main/AndroidManifest.xml";
const INFO_PLIST = "ios/Kickwatt/Info.plist";
const IOS_PERMISSIONS = [
  "NFCReader",
  "NSCamera",
  "NSLocationWhenInUse",
  "NSMotion",
  "NSPhotoLibrary",
  "NSPhotoLibraryAdd",
];
const ENTITLEMENTS = "ios/Kickwatt/Kickwatt.entitlements";

describe("a build without keys", () => {
  test("requests exactly these Android permissions", () => {
    expect(listMergedPermissions(plainBuild.readFile(MANIFEST))).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "ACCESS_WIFI_STATE",
      "CAMERA",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "NFC",
      "POST_NOTIFICATIONS",
      "READ_EXTERNAL_STORAGE",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("has exactly these iOS background modes", () => {
    const [, modes] = plainBuild
      .readFile(INFO_PLIST)
      .match(/UIBackgroundModes<\/key>\s*<array>([^]*?)<\/array>/);

    expect(modes.match(/(?<=<string>)[\w-]+/g).sort()).toEqual(["audio", "location", "processing"]);
  });

  test("permits the identifier of the iOS background task", () => {
    expect(plainBuild.readFile(INFO_PLIST)).toMatch(
      /BGTaskSchedulerPermittedIdentifiers<\/key>\s*<array>\s*<string>com\.expo\.modules\.backgroundtask\.processing</,
    );
  });

  test("requests no microphone access", () => {
    expect(listMergedPermissions(plainBuild.readFile(MANIFEST))).not.toContain("RECORD_AUDIO");
    expect(plainBuild.readFile(INFO_PLIST)).not.toContain("NSMicrophoneUsageDescription");
  });

  test("declares no audio service on Android", () => {
    expect(plainBuild.readFile(MANIFEST)).not.toContain("expo.modules.audio.service");
  });

  test("supports Live Activities", () => {
    expect(plainBuild.readFile(INFO_PLIST)).toMatch(/<key>NSSupportsLiveActivities<\/key>\s*<true\/>/);
  });

  // expo-dev-client adds NSLocalNetwork, and removes it from release builds.
  test("requests exactly these iOS permissions", () => {
    expect(
      plainBuild
        .readFile(INFO_PLIST)
        .match(/\w+(?=UsageDescription)/g)
        .sort(),
    ).toEqual([...IOS_PERMISSIONS, "NSLocalNetwork"].sort());
  });

  test.each(IOS_PERMISSIONS)("explains iOS's %s permission in English", (key) => {
    expect(plainBuild.readFile(INFO_PLIST)).toMatch(
      new RegExp(`<key>${key}UsageDescription</key>\\s*<string>Kickwatt `),
    );
  });

  test.each(IOS_PERMISSIONS)("explains iOS's %s permission in German", (key) => {
    expect(plainBuild.readFile("ios/Kickwatt/Supporting/de.lproj/InfoPlist.strings")).toMatch(
      new RegExp(`${key}UsageDescription"? = "Kickwatt `),
    );
  });

  test("derives the build number from the version", () => {
    const [major, minor, patch] = version.split(".").map(Number);

    expect(plainBuild.readFile("android/app/build.gradle")).toContain(
      `versionCode ${major * 1_000_000 + minor * 10_000 + patch * 100}`,
    );
  });

  test("links @expo/ui on Android, because importing the iOS layouts requires its native module", () => {
    expect(runAutolinking(CLIENT_DIRECTORY, "resolve", "android")).toContain('"packageName":"@expo/ui"');
  });

  test("does not link expo-widgets on Android", () => {
    expect(runAutolinking(CLIENT_DIRECTORY, "resolve", "android")).not.toContain(
      '"packageName":"expo-widgets"',
    );
  });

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
      "the NFC entitlement without NDEF",
      ENTITLEMENTS,
      /readersession\.formats<\/key>\s*<array>\s*<string>TAG<\/string>\s*<\/array>/,
    ],
    ["the scene manifest", INFO_PLIST, "EXExpoAppSceneDelegate"],
    [
      "the app delegate for the scene life cycle",
      "ios/Kickwatt/AppDelegate.swift",
      "ExpoReactNativeFactoryProvider",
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
    ["the Android build number", "android/app/build.gradle", "versionCode 4711"],
    ["the iOS build number", INFO_PLIST, "<string>4711</string>"],
    ["the iOS widget's build number", "ios/ExpoWidgetsTarget/Info.plist", "<string>4711</string>"],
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
