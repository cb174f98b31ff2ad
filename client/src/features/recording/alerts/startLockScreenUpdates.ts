import { SECOND_MS } from "@kickwatt/core/units/conversions";
import { getFixedT } from "i18next";
import { createQuantityFormatters, formatDurationQuantity } from "../../../format/quantities";
import type { DeviceServices } from "../../../ports/DeviceServices";
import type { LockScreenContent } from "../../../ports/LockScreen";
import type { LiveRide } from "../core/liveRide";
import type { RecorderState } from "../core/recorderState";
import { getRideStatus, STATUS_TONES, type RideStatus } from "../core/rideStatus";
import { getRiderLanguage, type AlertDependencies } from "./alertDependencies";
import { RECORDING_TIMEOUT_MS } from "./startRecordingWatchdog";

const UPDATE_INTERVAL_MS = 10 * SECOND_MS;

function createContent(
  dependencies: AlertDependencies,
  ride: LiveRide,
  status: RideStatus,
): LockScreenContent {
  const language = getRiderLanguage(dependencies);
  const t = getFixedT(language, "recording");
  const { units } = dependencies.profileStore.getState();
  const { formatDistance, formatSpeed } = createQuantityFormatters(units, language);
  const nowMs = dependencies.getNowMs();
  return {
    status: { label: t(`state.${status}`), tone: STATUS_TONES[status] },
    distance: { label: t("metrics.distance", { ns: "common" }), ...formatDistance(ride.distanceM) },
    elapsedTime: {
      label: t("metrics.elapsedTime", { ns: "common" }),
      ...formatDurationQuantity(ride.elapsedSeconds),
    },
    averageSpeed: { label: t("lockScreen.average"), ...formatSpeed(ride.avgSpeedKmh) },
    timerStartMs: nowMs - ride.elapsedSeconds * SECOND_MS,
    expiry: { timeMs: nowMs + RECORDING_TIMEOUT_MS, label: t("recordingStopped.title") },
  };
}

/** Shows the running ride on the lock screen, and removes an orphaned one. Returns the function that stops this. */
export function startLockScreenUpdates(
  dependencies: AlertDependencies & Pick<DeviceServices, "lockScreen">,
): () => void {
  const { recorder, lockScreen, getNowMs, crashReporter } = dependencies;
  let updatedAtMs = 0;

  function updateLockScreen({ ride, fault }: RecorderState): void {
    updatedAtMs = getNowMs();
    const update = ride
      ? lockScreen.showRide(createContent(dependencies, ride, getRideStatus(ride, fault)))
      : lockScreen.removeRide();
    update.catch(crashReporter.reportError);
  }

  updateLockScreen(recorder.store.getState());
  return recorder.store.subscribe((state, previous) => {
    const hasStateChanged = state.ride?.state !== previous.ride?.state || state.fault !== previous.fault;
    const isDue = state.ride !== null && Math.abs(getNowMs() - updatedAtMs) >= UPDATE_INTERVAL_MS;
    if (hasStateChanged || isDue) updateLockScreen(state);
  });
}
