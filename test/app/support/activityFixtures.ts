import type { ActivityEvent, VoltsItem } from "@kickwatt/core/schemas/activity";
import Toast from "react-native-toast-message";
import { createTestPage, createTestRide } from "../../inMemoryServer/fixtures";
import { createResponse } from "../../inMemoryServer/state";
import { advanceTime } from "./interactions";
import { TestPhone } from "./TestPhone";

const POLL_INTERVAL_MS = 10_000;
export const RIDE_TITLE = "<b>To work</b> $t(activity:title) {{first}}";

/** Launches the app for the owner of one ride, whose volts the test controls. */
export async function launchRideOwnerApp({ hasEarlierVolt = false } = {}) {
  const phone = new TestPhone();
  const { profile } = await phone.createSignedInRider();
  const ride = createTestRide({ ownerId: profile.id, distanceM: 8400, title: RIDE_TITLE });
  const latestRide = createTestRide({ title: "Around the lake" });
  const volts: Extract<ActivityEvent, { kind: "volt" }>[] = [];
  let readUntil = new Date(0).toISOString();

  function addVolt(handle: string) {
    const occurredAt = new Date().toISOString();
    volts.unshift({ ...ride, kind: "volt", handle, rideId: ride.id, occurredAt });
  }

  function listItems(): VoltsItem[] {
    if (volts.length === 0) return [];
    const giverHandles = volts.map(({ handle }) => handle);
    return [
      {
        ...ride,
        kind: "volts",
        occurredAt: volts[0].occurredAt,
        voltCount: volts.length,
        giverHandles,
        latestRide,
      },
    ];
  }

  const giver = {
    id: latestRide.ownerId,
    handle: "mara",
    givenAt: ride.endedAt,
    followState: "none",
    latestRide,
  };
  phone.server.state.rides.set(latestRide.id, latestRide);
  phone.server.stubResponse("GET /rides/:id", ride);
  phone.server.stubResponse("GET /rides/:id/volts", { ...createTestPage([giver]), ride });
  phone.server.overrideRoute("GET /activity", () => createResponse(createTestPage(listItems())));
  phone.server.overrideRoute("GET /activity/unread", () =>
    createResponse({ readUntil, events: volts.filter(({ occurredAt }) => occurredAt > readUntil) }),
  );
  phone.server.overrideRoute("PUT /activity/read", ({ body }) => {
    readUntil = body.readUntil;
    return createResponse(null);
  });

  const showToast = jest.spyOn(Toast, "show").mockClear();
  if (hasEarlierVolt) addVolt("mara");
  await phone.launchApp();
  await waitForPoll();

  async function receiveVolt(handle = "mara") {
    addVolt(handle);
    await waitForPoll();
  }

  const listToastMessages = () => showToast.mock.calls.map(([{ text1 }]) => text1);
  return { phone, ride, latestRide, volts, addVolt, receiveVolt, listToastMessages };
}

export async function waitForPoll() {
  await advanceTime(POLL_INTERVAL_MS);
  // The response reaches the components in a later task, and the toast follows their effects.
  await advanceTime(100);
  await advanceTime(0);
}
