import type { Profile } from "@kickwatt/core/schemas/profile";
import type { QueryClient } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand";
import type { ApiClient } from "../api/ApiClient";
import { createQueryClient, persistQueryCache } from "../api/queryClient";
import { RideAlerts } from "../features/recording/RideAlerts";
import { DEFAULT_SETTINGS, type Settings } from "../features/settings/settings";
import { UploadQueue } from "../features/upload/UploadQueue";
import { VoltQueue } from "../features/volts/VoltQueue";
import { getProfileStorageKey, loadProfileStore, type ProfileStore } from "../storage/profileStorage";
import { ResponseCache } from "../storage/ResponseCache";
import type { AppServices } from "./createAppServices";

/** The services that live from sign-in to sign-out. Nothing in them is shared between two accounts. */
export interface RiderServices {
  profileId: string;
  api: ApiClient;
  queryClient: QueryClient;
  responseCache: ResponseCache;
  profileStore: StoreApi<Profile>;
  settingsStore: ProfileStore<Settings>;
  uploadQueue: UploadQueue;
  voltQueue: VoltQueue;
  /** Also stops the ride alerts. Queued requests stay stored for the rider's next sign-in. */
  stopQueues(): void;
  deleteQueryCache(): Promise<void>;
}

export async function createRiderServices(
  app: AppServices,
  api: ApiClient,
  profile: Profile,
): Promise<RiderServices> {
  const profileId = profile.id;
  const queryClient = createQueryClient();
  const deleteQueryCache = await persistQueryCache(
    queryClient,
    getProfileStorageKey(profileId, "queryCache"),
  );
  const settingsStore = await loadProfileStore(profileId, "settings", DEFAULT_SETTINGS);
  const profileStore = createStore(() => profile);
  const uploadQueue = await UploadQueue.startQueue({ ...app, profileId, api, queryClient });
  const voltQueue = await VoltQueue.startQueue({ ...app, profileId, api, queryClient });
  const rideAlerts = new RideAlerts({ ...app, profileId, profileStore, settingsStore });

  return {
    profileId,
    api,
    queryClient,
    responseCache: new ResponseCache(app.database, profileId),
    profileStore,
    settingsStore,
    uploadQueue,
    voltQueue,
    deleteQueryCache,
    stopQueues() {
      uploadQueue.stopQueue();
      voltQueue.stopQueue();
      rideAlerts.stopAlerts();
    },
  };
}
