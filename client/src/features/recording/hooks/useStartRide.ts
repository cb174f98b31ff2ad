import type { Scooter } from "@kickwatt/core/schemas/scooter";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { showErrorToast } from "../../../components/showToast";
import { useRider } from "../../../services/useRider";
import { useServices } from "../../../services/useServices";
import { scooterKeys } from "../../garage/api/scooters";
import { useRecorder } from "./useRecorder";

/**
 * Starts a ride on a scooter and opens the Ride screen. Opens the running ride if there is one, Garage setup for a
 * null scooterId, and the location explanation without access. "replace" leaves the calling screen.
 */
export function useStartRide(navigationMethod: "navigate" | "replace" = "navigate") {
  const { location, push, crashReporter } = useServices();
  const recorder = useRecorder();
  const { profileId, queryClient } = useRider();

  /** Android's recording notification and the forgotten-ride reminder both need the permission. */
  async function requestNotificationPermission(): Promise<void> {
    if ((await push.getPermission()) === "undetermined") await push.requestPermission();
  }

  return useMutation({
    mutationFn: async (scooterId: string | null) => {
      if (recorder.store.getState().ride) return "/ride";
      if (scooterId === null) return "/add-scooter";
      if ((await location.getAccess()) !== "granted") return `/location-access?scooterId=${scooterId}`;
      const scooter = queryClient
        .getQueryData<Scooter[]>(scooterKeys.list)
        ?.find(({ id }) => id === scooterId);
      await recorder.startRide(profileId, scooterId, scooter?.maxSpeedKmh);
      requestNotificationPermission().catch(crashReporter.reportError);
      return "/ride";
    },
    onSuccess: (path) => router[navigationMethod](path),
    onError: showErrorToast,
  });
}
