import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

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
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}

export type ProfileStore<State extends object> = Awaited<ReturnType<typeof loadProfileStore<State>>>;
