import type { Profile } from "@kickwatt/core/schemas/profile";
import type { QueryClient } from "@tanstack/react-query";
import { useStore, type StoreApi } from "zustand";
import type { ApiClient } from "../api/ApiClient";
import type { ProfileStore } from "../storage/profileStorage";
import type { ResponseCache } from "../storage/ResponseCache";
import { createServiceContext } from "./createServiceContext";
import type { Settings } from "./settings/settings";

/** The services that live from sign-in to sign-out and belong to no feature. No two accounts share one. */
export interface RiderServices {
  profileId: string;
  api: ApiClient;
  queryClient: QueryClient;
  responseCache: ResponseCache;
  profileStore: StoreApi<Profile>;
  settingsStore: ProfileStore<Settings>;
}

export const [RiderContext, useRider] = createServiceContext<RiderServices>("RiderContext");

/** The signed-in rider's profile. It is available offline. */
export function useProfile(): Profile {
  return useStore(useRider().profileStore);
}
