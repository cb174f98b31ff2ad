import type { ExpoConfig } from "expo/config";

const APP_ID = "app.kickwatt";
const BACKGROUND_COLOR = "#0f172a";

const { SERVER_URL, GOOGLE_MAPS_ANDROID_KEY, GOOGLE_MAPS_IOS_KEY } = process.env;
if (!SERVER_URL) throw new Error("SERVER_URL must be set to the server's PUBLIC_URL");

const config: ExpoConfig = {
  name: "Kickwatt",
  slug: "kickwatt",
  scheme: "kickwatt",
  version: "1.0.0",
  platforms: ["ios", "android"],
  // The navigator locks every screen but Ride to portrait.
  orientation: "default",
  userInterfaceStyle: "automatic",
  backgroundColor: BACKGROUND_COLOR,
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BACKGROUND_COLOR,
    },
    // expo-task-manager schedules persisted jobs, which crash without this permission.
    permissions: ["android.permission.RECEIVE_BOOT_COMPLETED"],
    blockedPermissions: ["android.permission.ACTIVITY_RECOGNITION"],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-secure-store",
    "expo-sqlite",
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#4ade80" }],
    ["expo-sensors", { motionPermission: "Kickwatt uses motion to tell a stop from a lost GPS signal." }],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Kickwatt measures your speed, distance and route from Start until Finish.",
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      "react-native-maps",
      { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY },
    ],
  ],
  extra: {
    serverUrl: SERVER_URL.replace(/\/+$/, ""),
    platformsWithMapsKey: [GOOGLE_MAPS_ANDROID_KEY && "android", GOOGLE_MAPS_IOS_KEY && "ios"].filter(
      Boolean,
    ),
  },
};

export default config;
