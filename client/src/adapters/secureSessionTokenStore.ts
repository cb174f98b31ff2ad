import * as SecureStore from "expo-secure-store";
import type { SessionTokenStore } from "../ports/SessionTokenStore";

const TOKEN_KEY = "sessionToken";
/** The default accessibility throws on a locked iPhone, where a location event can launch the app. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureSessionTokenStore: SessionTokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  writeToken: (sessionToken) => SecureStore.setItemAsync(TOKEN_KEY, sessionToken, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
