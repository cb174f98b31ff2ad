import { requireNativeModule } from "expo";
import { addEventListener, clearInitialURL } from "expo-linking";
import { Platform } from "react-native";
import type { LaunchLink, LinkService } from "../ports/LinkService";

export const nativeLinkService: LinkService = {
  getLaunchLink() {
    // On iOS the router reads the launch URL reliably.
    if (Platform.OS !== "android") return null;
    return requireNativeModule<{ getLaunchLink(): LaunchLink }>("LaunchLink").getLaunchLink();
  },

  onLinkOpened(listener) {
    // expo-linking keeps the last link as the initial URL, which the router of a reconnected iOS scene would open.
    clearInitialURL();
    const subscription = addEventListener("url", ({ url }) => {
      clearInitialURL();
      listener(url);
    });
    return () => subscription.remove();
  },
};
