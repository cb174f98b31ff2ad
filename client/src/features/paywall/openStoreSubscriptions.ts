import { Linking, Platform } from "react-native";
import { showErrorToast } from "../../components/showToast";

const APP_STORE_URL = "https://apps.apple.com/account/subscriptions";
const GOOGLE_PLAY_URL = "https://play.google.com/store/account/subscriptions";

/** Only the store can cancel a subscription or change its plan or payment method. */
export function openStoreSubscriptions(): void {
  Linking.openURL(Platform.OS === "ios" ? APP_STORE_URL : GOOGLE_PLAY_URL).catch(showErrorToast);
}
