import { createSessionTokenStore } from "@kickwatt/client/src/storage/createSessionTokenStore";
import AsyncStorage from "@react-native-async-storage/async-storage";

export const asyncStorageTokenStore = createSessionTokenStore({
  getItem: (key) => AsyncStorage.getItem(`dev/${key}`),
  setItem: (key, value) => AsyncStorage.setItem(`dev/${key}`, value),
  removeItem: (key) => AsyncStorage.removeItem(`dev/${key}`),
});
