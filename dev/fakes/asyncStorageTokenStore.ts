import type { SessionTokenStore } from "@kickwatt/client/src/ports/SessionTokenStore";
import AsyncStorage from "@react-native-async-storage/async-storage";

const TOKEN_KEY = "dev/sessionToken";

export const asyncStorageTokenStore: SessionTokenStore = {
  readToken: () => AsyncStorage.getItem(TOKEN_KEY),
  writeToken: (sessionToken) => AsyncStorage.setItem(TOKEN_KEY, sessionToken),
  deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};
