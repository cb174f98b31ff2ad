import { feedKeys } from "@kickwatt/client/src/features/feed/api/feed";
import type { Ride } from "@kickwatt/core/schemas/ride";
import { act, screen } from "@testing-library/react-native";
import { advanceTime } from "./interactions";
import { TestPhone } from "./TestPhone";

/** Launches the app on the Feed tab. rides are other riders' rides on the server. */
export async function launchFeed(...rides: Ride[]) {
  const phone = new TestPhone();
  await phone.createSignedInRider();
  for (const ride of rides) phone.server.state.rides.set(ride.id, ride);
  await phone.launchApp("/feed");
  await screen.findByText(rides.length > 0 ? "You're all caught up." : "Follow riders to fill your feed");
  return phone;
}

/** Starts a refetch without waiting for a response that the test delays. */
export async function refetchFeed(phone: TestPhone) {
  act(() => void phone.rider.queryClient.refetchQueries({ queryKey: feedKeys.feed }));
  await advanceTime(0);
}

export async function restartOnFeed(phone: TestPhone) {
  // The query cache is written to storage once a second.
  await advanceTime(2000);
  await phone.restartApp("/feed");
  await advanceTime(100);
}
