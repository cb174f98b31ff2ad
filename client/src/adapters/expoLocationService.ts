import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { AppState, Linking, Platform } from "react-native";
import type { LocationAccess, LocationFix, LocationService } from "../ports/LocationService";

/** Registrations persist across app updates, so this name must never change. */
const LOCATION_TASK_NAME = "kickwatt-ride-location";

const FIX_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  // Auto-pause needs fixes at a standstill.
  distanceInterval: 0,
};

const TRACKING_OPTIONS: Location.LocationTaskOptions = {
  ...FIX_OPTIONS,
  // Stopping discards deferred fixes.
  deferredUpdatesInterval: 0,
  deferredUpdatesDistance: 0,
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.OtherNavigation,
  showsBackgroundLocationIndicator: true,
};

/** iOS marks an unknown value with a negative number, Android with 0. The engine cross-checks a speed of 0. */
function convertLocation({ timestamp, coords }: Location.LocationObject): LocationFix {
  const hasAltitude = coords.altitudeAccuracy ? coords.altitudeAccuracy > 0 : coords.altitude !== 0;
  return {
    t: Math.floor(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    alt: hasAltitude ? coords.altitude : null,
    accuracyM: coords.accuracy === 0 ? null : coords.accuracy,
    speedMs: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
  };
}

async function determineAccess(permission: Location.LocationPermissionResponse): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return "servicesOff";
  // Android reports an expired "Only this time" as DENIED, although it shows its prompt again.
  if (!permission.granted) return permission.canAskAgain ? "undetermined" : "denied";
  return permission.android?.accuracy === "fine" || permission.ios?.accuracy === "full"
    ? "granted"
    : "approximate";
}

function waitForForeground(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState === "active") return resolve();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      subscription.remove();
      resolve();
    });
  });
}

let displayFixHandler: ((fix: LocationFix) => void) | null = null;
let displayWatcher: Location.LocationSubscription | null = null;

/** Android runs the task as a scheduled job, which can be late. A watcher feeds the readout directly. */
async function startDisplayWatcher(): Promise<void> {
  const watcher = await Location.watchPositionAsync(
    { ...FIX_OPTIONS, mayShowUserSettingsDialog: false },
    (location) => displayFixHandler?.(convertLocation(location)),
  );
  displayWatcher?.remove();
  displayWatcher = watcher;
}

export const expoLocationService: LocationService = {
  getAccess: async () => determineAccess(await Location.getForegroundPermissionsAsync()),
  requestAccess: async () => determineAccess(await Location.requestForegroundPermissionsAsync()),

  openSettings(access) {
    const isSystemSwitch = access === "servicesOff" && Platform.OS === "android";
    return isSystemSwitch
      ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
      : Linking.openSettings();
  },

  setFixHandler(handler) {
    // iOS also runs the task for transient errors, which carry no locations.
    TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(LOCATION_TASK_NAME, ({ data }) =>
      handler((data?.locations ?? []).map(convertLocation)),
    );
  },

  setDisplayFixHandler(handler) {
    displayFixHandler = handler;
  },

  async startTracking({ title, body }) {
    // Android refuses to start a foreground service from the background.
    await waitForForeground();
    await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      ...TRACKING_OPTIONS,
      foregroundService: { notificationTitle: title, notificationBody: body, killServiceOnDestroy: false },
    });
    if (Platform.OS === "android") await startDisplayWatcher();
  },

  async stopTracking() {
    displayWatcher?.remove();
    displayWatcher = null;
    if (await TaskManager.isTaskRegisteredAsync(LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
  },
};
