import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { createApiClient, type ApiClient } from "../api/ApiClient";
import { deleteLocalRiderData } from "../features/auth/deleteLocalRiderData";
import { SessionManager } from "../features/auth/SessionManager";
import { RideRecorder } from "../features/recording/RideRecorder";
import { LocalRideRepository } from "../features/rides/LocalRideRepository";
import { clearWidget } from "../features/widgets/clearWidget";
import { initializeI18n } from "../i18n/initializeI18n";
import type { DeviceServices } from "../ports/DeviceServices";
import { LocalDatabase } from "../storage/LocalDatabase";
import { createRiderServices } from "./createRiderServices";

/** The services that live as long as the process. They work with no component mounted. */
export interface AppServices extends DeviceServices {
  /** Sends no session token. */
  publicApi: ApiClient;
  database: LocalDatabase;
  localRides: LocalRideRepository;
  recorder: RideRecorder;
  session: SessionManager;
}

/** Builds the app's services and starts restoring the running ride and the session. */
export function createAppServices(device: DeviceServices): AppServices {
  initializeI18n();
  // These two managers are the app's only source of "online" and "in the foreground".
  onlineManager.setEventListener((setIsOnline) => device.network.onConnectionChange(setIsOnline));
  focusManager.setEventListener((setIsFocused) => {
    const subscription = AppState.addEventListener("change", (state) => setIsFocused(state === "active"));
    return () => subscription.remove();
  });

  const database = new LocalDatabase(device.openDatabase);
  const localRides = new LocalRideRepository(database);
  const recorder = new RideRecorder({ ...device, localRides });
  const session = new SessionManager({
    ...device,
    recorder,
    createRiderServices: (api, profile) => createRiderServices(services, api, profile),
    deleteLocalData: (profileId) => deleteLocalRiderData(services, profileId),
  });
  const services: AppServices = {
    ...device,
    publicApi: createApiClient(device.http),
    database,
    localRides,
    recorder,
    session,
  };

  session.store.subscribe(({ status }) => {
    if (status === "signedOut") clearWidget(device.widgets).catch(device.crashReporter.reportError);
  });

  void recorder
    .restoreRide()
    .catch(device.crashReporter.reportError)
    .then(() => session.restoreSession());
  return services;
}
