import type { ExpoConfig } from "expo/config";

type Plugins = NonNullable<ExpoConfig["plugins"]>;

const APP_ID = "app.kickwatt";
const VERSION = "1.2.0";
const BACKGROUND_COLOR = "#0f172a";
const WIDGET = { name: "StartRide", description: "Start a ride and see this week’s distance." };

const { SERVER_URL, GOOGLE_MAPS_ANDROID_KEY, GOOGLE_MAPS_IOS_KEY, FIREBASE_ANDROID_FILE, FIREBASE_IOS_FILE } =
  process.env;
if (!SERVER_URL) throw new Error("SERVER_URL must be set to the server's PUBLIC_URL");
const { origin: serverUrl, hostname: linkHost } = new URL(SERVER_URL);

/** Two digits for each part of the version, and two for further builds of it: 1.2.3 is 1020300. */
const defaultBuildNumber = VERSION.split(".").reduce((total, part) => (total + Number(part)) * 100, 0);
const buildNumber = process.env.BUILD_NUMBER || String(defaultBuildNumber);
if (!/^[1-9]\d{0,8}$/.test(buildNumber)) {
  throw new Error(`BUILD_NUMBER must be a positive integer of at most 9 digits, but is "${buildNumber}"`);
}

const PERMISSION_PLUGINS: Plugins = [
  [
    "expo-location",
    {
      locationWhenInUsePermission:
        "Kickwatt measures your speed, distance and route from Start until Finish.",
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      isIosBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
    },
  ],
  ["expo-sensors", { motionPermission: "Kickwatt uses motion to tell a stop from a lost GPS signal." }],
  [
    "expo-image-picker",
    {
      cameraPermission: "Kickwatt photographs your scooter’s documents. They stay on this phone.",
      photosPermission: "Kickwatt copies photos of your scooter’s documents. They stay on this phone.",
      microphonePermission: false,
    },
  ],
  // The defaults add microphone permissions and a media service. infoPlist declares the background mode.
  ["expo-audio", { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
  [
    "react-native-nfc-manager",
    // App Store validation refuses the NDEF entitlement. TAG covers writing.
    {
      nfcPermission: "Kickwatt writes an NFC sticker that starts a ride on your scooter.",
      includeNdefEntitlement: false,
    },
  ],
];

const ENTRY_POINT_PLUGINS: Plugins = [
  ["./plugins/withRideEntryPoints", { linkHost }],
  "./plugins/withReplayedIntentFlag",
  [
    "expo-widgets",
    {
      bundleIdentifier: `${APP_ID}.widgets`,
      groupIdentifier: `group.${APP_ID}`,
      widgets: [{ ...WIDGET, displayName: "Kickwatt", ios: { supportedFamilies: ["systemSmall"] } }],
    },
  ],
  [
    "react-native-android-widget",
    // The hourly update resets the distance at the start of a week.
    {
      widgets: [
        {
          ...WIDGET,
          label: "Kickwatt",
          minWidth: "110dp",
          minHeight: "110dp",
          targetCellWidth: 2,
          targetCellHeight: 2,
          updatePeriodMillis: 3_600_000,
        },
      ],
    },
  ],
];

/** Google Maps needs static frameworks, which Firebase supports only without Swift Package Manager. */
const FIREBASE_PLUGINS: Plugins = [
  ["@react-native-firebase/app", { ios: { disableSPM: true } }],
  "@react-native-firebase/crashlytics",
];

const config: ExpoConfig = {
  name: "Kickwatt",
  slug: "kickwatt",
  scheme: "kickwatt",
  version: VERSION,
  platforms: ["ios", "android"],
  // The navigator locks every screen but Ride to portrait.
  orientation: "default",
  userInterfaceStyle: "automatic",
  backgroundColor: BACKGROUND_COLOR,
  icon: "./assets/icon.png",
  locales: { de: "./assets/permission-texts.de.json" },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber,
    associatedDomains: [`applinks:${linkHost}`],
    googleServicesFile: FIREBASE_IOS_FILE,
    infoPlist: {
      // "Save Image" in the share sheet requires it.
      NSPhotoLibraryAddUsageDescription: "Kickwatt saves the image of your ride to your photos.",
      // For the ride's tones. expo-location adds its own mode.
      UIBackgroundModes: ["audio"],
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: Number(buildNumber),
    googleServicesFile: FIREBASE_ANDROID_FILE,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BACKGROUND_COLOR,
    },
    intentFilters: [
      {
        action: "VIEW",
        autoVerify: true,
        category: ["BROWSABLE", "DEFAULT"],
        data: { scheme: "https", host: linkHost, pathPrefix: "/link/" },
      },
    ],
    // expo-task-manager schedules persisted jobs, which crash without this permission.
    permissions: ["android.permission.RECEIVE_BOOT_COMPLETED"],
    blockedPermissions: ["android.permission.ACTIVITY_RECOGNITION", "android.permission.SYSTEM_ALERT_WINDOW"],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    // Its backup rules also keep the database and the document photos out of Android backups.
    ["expo-secure-store", { faceIDPermission: false }],
    "expo-sqlite",
    "expo-localization",
    "expo-background-task",
    "@react-native-community/datetimepicker",
    "react-native-map-link",
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#4ade80" }],
    [
      "expo-build-properties",
      {
        ios: {
          enableSceneSupport: true,
          useFrameworks: "static",
          forceStaticLinking: ["RNFBApp", "RNFBCrashlytics"],
        },
      },
    ],
    [
      "react-native-maps",
      { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY },
    ],
    "./plugins/withoutBackgroundFetch",
    ...PERMISSION_PLUGINS,
    ...ENTRY_POINT_PLUGINS,
    // Firebase's plugins fail without its configuration files, but its pods are linked either way.
    ...(FIREBASE_ANDROID_FILE || FIREBASE_IOS_FILE ? FIREBASE_PLUGINS : ["./plugins/withFirebasePods"]),
  ],
  extra: {
    serverUrl,
    platformsWithMapsKey: [GOOGLE_MAPS_ANDROID_KEY && "android", GOOGLE_MAPS_IOS_KEY && "ios"].filter(
      Boolean,
    ),
  },
};

export default config;
