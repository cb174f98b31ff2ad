import type { ExpoConfig } from "expo/config";

/** The client's slug and scheme, so that its development build opens this project. */
const config: ExpoConfig = {
  name: "Kickwatt",
  slug: "kickwatt",
  scheme: "kickwatt",
  platforms: ["ios", "android", "web"],
  userInterfaceStyle: "automatic",
};

export default config;
