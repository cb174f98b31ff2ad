import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { ApiClient } from "../api/ApiClient";
import { deleteLocalRiderData } from "../features/auth/deleteLocalRiderData";
import { SessionManager } from "../features/auth/SessionManager";
import { RideRecorder } from "../features/recording/RideRecorder";
import { LocalRideRepository } from "../services/localRides/LocalRideRepository";
import { RunningRideRepository } from "../services/localRides/RunningRideRepository";
import { clearWidget } from "../features/widgets/clearWidget";
import { initializeI18n } from "../i18n/initializeI18n";
import type { DeviceServices } from "../ports/DeviceServices";
import type { SharedServices } from "../services/useServices";
import { LocalDatabase } from "../storage/LocalDatabase";
import { createRiderSession } from "./createRiderSession";
import { startBackgroundTask } from "./startBackgroundTask";

/** The services that live as long as the process. They work with no component mounted. */
export interface AppServices extends SharedServices {
  recorder: RideRecorder;
  session: SessionManager;
}

/** Builds the app's services and starts restoring the running ride and the session. */
export function createAppServices(device: DeviceServices): AppServices {
  initializeI18n();
  // These two managers are the app's only source of "online" and "in the foreground".
  onlineManager.setEventListener((setIsOnline) => device.network.onConnectionChange(setIsOnline));
  focusManager.setEventListener((setIsFocused) => {
    // A launch for a background task has no change event.
    setIsFocused(AppState.currentState !== "background");
    const subscription = AppState.addEventListener("change", (state) => setIsFocused(state === "active"));
    return () => subscription.remove();
  });

  const { crashReporter, getNowMs, http, location, motion, photos, push, sessionTokenStore, sharing } =
    device;
  const database = new LocalDatabase(device.openDatabase);
  const runningRides = new RunningRideRepository(database);
  const localRides = new LocalRideRepository(database);
  const services: SharedServices = {
    ...device,
    publicApi: new ApiClient(http),
    database,
    runningRides,
    localRides,
  };
  const recorder = new RideRecorder({ location, motion, runningRides, getNowMs, crashReporter });
  const session = new SessionManager({
    http,
    sessionTokenStore,
    push,
    crashReporter,
    recorder,
    createRiderSession: (api, profile) => createRiderSession(services, recorder, api, profile),
    deleteLocalData: (profileId) => deleteLocalRiderData({ database, photos, sharing }, profileId),
  });

  session.store.subscribe(({ status }) => {
    if (status !== "signedOut") return;
    clearWidget(device.widgets).catch(crashReporter.reportError);
    device.lockScreen.removeRide().catch(crashReporter.reportError);
  });

  const restoration = recorder
    .restoreRide()
    .catch(crashReporter.reportError)
    .then(() => session.restoreSession());
  startBackgroundTask(
    { backgroundTask: device.backgroundTask, push, crashReporter, recorder, session },
    restoration,
  );
  return { ...services, recorder, session };
}
