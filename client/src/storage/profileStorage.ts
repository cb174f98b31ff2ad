import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** A request that settles after account deletion must not write its store back. */
const deletedProfileIds = new Set<string>();

/** Every AsyncStorage key of a rider starts with the profile id, so that no other account reads it. */
export function getProfileStorageKey(profileId: string, name: string): string {
  return `${profileId}/${name}`;
}

/** Loads a zustand store that is kept in AsyncStorage. Its setState returns the promise of the write. */
export async function loadProfileStore<State extends object>(
  profileId: string,
  name: string,
  initialState: State,
) {
  const store = createStore<State>()(
    persist(() => initialState, {
      name: getProfileStorageKey(profileId, name),
      version: 1,
      storage: createJSONStorage(() => ({
        ...AsyncStorage,
        setItem: (key, value) =>
          deletedProfileIds.has(profileId) ? undefined : AsyncStorage.setItem(key, value),
      })),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}

export type ProfileStore<State extends object> = Awaited<ReturnType<typeof loadProfileStore<State>>>;

export async function deleteProfileStorage(profileId: string): Promise<void> {
  deletedProfileIds.add(profileId);
  const keyPrefix = getProfileStorageKey(profileId, "");
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
}
