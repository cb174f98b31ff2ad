import { localRideKeys } from "@kickwatt/client/src/features/rides/api/rideKeys";
import { randomUUID } from "node:crypto";
import { uploadRide } from "@kickwatt/client/src/features/upload/uploadRide";
import { verifyRide, type RideRecording } from "@kickwatt/core/ride/verifyRide";
import type { Ride } from "@kickwatt/core/schemas/ride";
import { act } from "@testing-library/react-native";
import { router } from "expo-router";
import { createSteadyRecording } from "../../support/createSteadyRecording";
import { advanceTime } from "./interactions";
import type { TestPhone } from "./TestPhone";

/** 1 km in 200 s, with 201 points, that ended ageMs ago. */
export function createFinishedRecording(ageMs = 0) {
  return createSteadyRecording({ startedAtMs: Date.now() - ageMs - 200_000 });
}

/** Stores recording as a ride that this phone has finished, lets the queue upload it and returns its id. */
export async function storeLocalRide(phone: TestPhone, recording: RideRecording = createFinishedRecording()) {
  const { runningRides } = phone.services;
  const { profileId, queryClient, uploadQueue } = phone.rider;
  const ride = { ...recording, id: randomUUID(), profileId, scooterId: phone.server.state.scooters[0].id };
  await act(async () => {
    await runningRides.insertRunningRide(ride);
    await runningRides.insertPoints(ride.id, ride.points);
    await runningRides.finishRide(ride, ride.endedAtMs, verifyRide(recording), recording.excludedRanges);
    void queryClient.invalidateQueries({ queryKey: localRideKeys.all });
    uploadQueue.retryNow();
  });
  await advanceTime(0);
  return ride.id;
}

/** Uploads recording as the rider's other phone would, and returns its id. */
export async function uploadRemoteRide(
  phone: TestPhone,
  recording: RideRecording = createFinishedRecording(),
) {
  const id = randomUUID();
  await uploadRide(phone.rider.api, { ...recording, id, scooterId: phone.server.state.scooters[0].id });
  return id;
}

export function updateServerRide({ server: { state } }: TestPhone, rideId: string, changes: Partial<Ride>) {
  state.rides.set(rideId, { ...state.rides.get(rideId), ...changes });
}

export async function openRoute(path: string) {
  act(() => router.push(path));
  await advanceTime(0);
}

export async function setOnline(phone: TestPhone, isOnline: boolean) {
  act(() => phone.fakes.network.store.setState({ isOnline }));
  await advanceTime(0);
}
