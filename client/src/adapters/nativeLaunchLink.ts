import { requireNativeModule } from "expo";
import { Platform } from "react-native";
import type { LaunchLink } from "../ports/LaunchLink";

/** Null on iOS, which never replays a link and whose launch URL the router reads reliably. */
export function getNativeLaunchLink(): LaunchLink | null {
  if (Platform.OS !== "android") return null;
  return requireNativeModule<{ getLaunchLink(): LaunchLink }>("LaunchLink").getLaunchLink();
}
