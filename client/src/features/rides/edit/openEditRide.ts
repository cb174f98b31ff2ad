import { router } from "expo-router";

export function openEditRide(rideId: string): void {
  router.push(`/rides/${rideId}/edit`);
}
