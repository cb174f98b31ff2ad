import * as SecureStore from "expo-secure-store";
import { createSessionTokenStore } from "../storage/createSessionTokenStore";

/** The default accessibility throws on a locked iPhone, where a location event can launch the app. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureSessionTokenStore = createSessionTokenStore({
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
});
