import type { Profile } from "@kickwatt/core/schemas/profile";
import { createStore } from "zustand";
import type { ApiClient } from "../api/ApiClient";
import { createQueryClient, persistQueryCache } from "../api/queryClient";
import { achievementKeys } from "../features/achievements/api/achievements";
import { activityKeys } from "../features/activity/api/activity";
import type { RiderSession } from "../features/auth/SessionManager";
import { riderKeys } from "../features/follows/api/riders";
import { DocumentRepository } from "../features/garage/documents/DocumentRepository";
import { startDocumentCleanup } from "../features/garage/startDocumentCleanup";
import { RideAlerts } from "../features/recording/alerts/RideAlerts";
import { startLockScreenUpdates } from "../features/recording/alerts/startLockScreenUpdates";
import { startRecordingWatchdog } from "../features/recording/alerts/startRecordingWatchdog";
import type { RideRecorder } from "../features/recording/RideRecorder";
import { RiderCacheEvictor } from "../features/profiles/eviction/RiderCacheEvictor";
import { createUploadListener } from "../features/rides/createUploadListener";
import { startRideEditSync } from "../features/rides/startRideEditSync";
import { startRideReconciliation } from "../features/rides/startRideReconciliation";
import { DEFAULT_SETTINGS } from "../services/settings/settings";
import { UploadQueue } from "../features/upload/UploadQueue";
import { VoltQueue } from "../features/volts/VoltQueue";
import type { SharedServices } from "../services/useServices";
import { getProfileStorageKey, loadProfileStore } from "../storage/profileStorage";
import { ResponseCache } from "../storage/ResponseCache";

export async function createRiderSession(
  { database, localRides, haptics, tones, lockScreen, photos, push, getNowMs, crashReporter }: SharedServices,
  recorder: RideRecorder,
  api: ApiClient,
  profile: Profile,
): Promise<RiderSession> {
  const profileId = profile.id;
  const queryClient = createQueryClient();
  const cacheKey = getProfileStorageKey(profileId, "queryCache");
  const deleteQueryCache = await persistQueryCache(queryClient, cacheKey);
  const settingsStore = await loadProfileStore(profileId, "settings", DEFAULT_SETTINGS);
  const profileStore = createStore(() => profile);
  const responseCache = new ResponseCache(database, profileId);
  const listener = createUploadListener(queryClient, recorder);
  const uploadQueue = await UploadQueue.startQueue({ profileId, api, localRides, crashReporter, listener });
  // A volt changes a profile's total and can earn a badge.
  const affectedQueryKeys = [riderKeys.profiles, achievementKeys.all, activityKeys.all];
  const voltQueue = await VoltQueue.startQueue({
    profileId,
    api,
    queryClient,
    crashReporter,
    affectedQueryKeys,
  });
  const alertDependencies = { recorder, getNowMs, crashReporter, profileId, profileStore, settingsStore };
  const rideAlerts = new RideAlerts({ ...alertDependencies, haptics, tones, push });
  const evictor = new RiderCacheEvictor({
    profileId,
    api,
    queryClient,
    voltSnapshots: voltQueue.snapshots,
    crashReporter,
  });

  const stopFunctions = [
    () => uploadQueue.stopQueue(),
    () => voltQueue.stopQueue(),
    () => evictor.stopEvicting(),
    () => rideAlerts.stopAlerts(),
    startRecordingWatchdog({ ...alertDependencies, push }),
    startLockScreenUpdates({ ...alertDependencies, lockScreen }),
    recorder.store.subscribe(({ ride }, previous) => {
      if (ride || !previous.ride) return;
      void listener.onLocalRidesChanged();
      uploadQueue.retryNow();
    }),
    startRideEditSync({ localRides, crashReporter, profileId, queryClient }),
    startRideReconciliation({
      localRides,
      crashReporter,
      profileStore,
      queryClient,
      responseCache,
      source: { api, voltSnapshots: voltQueue.snapshots },
      uploadQueue,
    }),
    startDocumentCleanup(queryClient, new DocumentRepository({ database, photos }, profileId), crashReporter),
  ];

  const rider = { profileId, api, queryClient, responseCache, profileStore, settingsStore };
  const stopServices = () => stopFunctions.forEach((stopService) => stopService());
  return { ...rider, uploadQueue, voltQueue, deleteQueryCache, stopServices };
}
