import { listCachedRides } from "@kickwatt/client/src/features/rides/api/rideCache";
import { act, screen } from "@testing-library/react-native";
import { simulateTimeout } from "../inMemoryServer/InMemoryServer";
import { createErrorResponse } from "../inMemoryServer/state";
import { advanceTime } from "./support/interactions";
import { openRoute, setOnline, storeLocalRide, updateServerRide } from "./support/storedRides";
import { launchSignedInApp } from "./support/TestPhone";

async function launchWithRide({ isOnline = true } = {}) {
  const phone = await launchSignedInApp();
  await setOnline(phone, isOnline);
  const rideId = await storeLocalRide(phone);
  await advanceTime(1000);
  return {
    phone,
    rideId,
    editRide: (changes) => act(() => phone.rider.uploadQueue.enqueueRideEdit(rideId, { changes })),
    getServerRide: () => phone.server.state.rides.get(rideId),
    getLocalRide: () => phone.services.localRides.findRide(phone.rider.profileId, rideId),
  };
}

test("a ride that was hidden before its upload is hidden from its first request", async () => {
  const { phone, editRide, getServerRide } = await launchWithRide({ isOnline: false });
  await editRide({ isHiddenFromOthers: true });

  await setOnline(phone, true);

  expect(phone.server.listRequests("POST /rides")[0].body.isHiddenFromOthers).toBe(true);
  expect(getServerRide()).toMatchObject({ status: "verified", isHiddenFromOthers: true });
});

test("edits arrive in their order after the first one has failed", async () => {
  const { phone, editRide, getServerRide } = await launchWithRide();
  phone.server.overrideRoute("PATCH /rides/:id", simulateTimeout);
  await editRide({ title: "First" });
  phone.server.restoreRoute("PATCH /rides/:id");

  await editRide({ title: "Second" });
  await advanceTime(60_000);

  expect(getServerRide().title).toBe("Second");
});

test("an edit is sent after a restart", async () => {
  const { phone, editRide, getServerRide } = await launchWithRide();
  await setOnline(phone, false);
  await editRide({ title: "To work" });
  await phone.restartApp();

  await setOnline(phone, true);

  expect(getServerRide().title).toBe("To work");
});

test("an edit that was made offline is sent with the time at which it was made", async () => {
  const { phone, editRide } = await launchWithRide();
  await setOnline(phone, false);
  const editedAt = new Date().toISOString();
  await editRide({ title: "To work" });
  await advanceTime(10_000);

  await setOnline(phone, true);

  expect(phone.server.listRequests("PATCH /rides/:id").at(-1).body).toEqual({ title: "To work", editedAt });
});

test("a refused edit leaves the verdict and the edits before and after it", async () => {
  const { phone, rideId, editRide, getLocalRide } = await launchWithRide();
  await setOnline(phone, false);
  for (const changes of [{ title: "To work" }, { scooterId: rideId }, { isHiddenFromOthers: true }]) {
    await editRide(changes);
  }

  await setOnline(phone, true);

  expect(await getLocalRide()).toMatchObject({
    status: "verified",
    title: "To work",
    scooterId: phone.server.state.scooters[0].id,
    isHiddenFromOthers: true,
  });
});

test("an edit uploads a ride again whose upload was refused", async () => {
  const { phone, editRide, getLocalRide } = await launchWithRide({ isOnline: false });
  phone.server.overrideRoute("POST /rides", () => createErrorResponse("not_found"));
  await setOnline(phone, true);
  phone.server.restoreRoute("POST /rides");

  await editRide({ scooterId: phone.server.state.scooters[0].id });
  await advanceTime(1000);

  expect((await getLocalRide()).status).toBe("verified");
});

test("a deletion replaces a queued edit", async () => {
  const { phone, rideId, editRide } = await launchWithRide();
  await setOnline(phone, false);
  await editRide({ title: "To work" });
  await act(() => phone.rider.uploadQueue.enqueueRideDeletion(rideId));

  await setOnline(phone, true);

  expect(phone.server.listRequests("PATCH /rides/:id")).toEqual([]);
});

test("an edit of a ride that another phone deleted deletes it here", async () => {
  const { phone, rideId, editRide, getLocalRide } = await launchWithRide();
  phone.server.state.rides.delete(rideId);
  phone.server.state.deletedRideIds.add(rideId);

  await editRide({ title: "To work" });
  await advanceTime(0);

  expect(await getLocalRide()).toBeNull();
});

test("an edit of a ride that another phone deleted removes it from a list that cannot be refreshed", async () => {
  const { phone, rideId, editRide } = await launchWithRide();
  phone.server.state.rides.delete(rideId);
  phone.server.state.deletedRideIds.add(rideId);
  phone.server.overrideRoute("GET /rides", simulateTimeout);

  await editRide({ title: "To work" });
  await advanceTime(1000);

  expect(listCachedRides(phone.rider.queryClient)).toEqual([]);
});

test("the list keeps a confirmed edit when it cannot be refreshed", async () => {
  const { phone, editRide } = await launchWithRide();
  phone.server.overrideRoute("GET /rides", simulateTimeout);

  await editRide({ title: "To work" });
  await advanceTime(1000);

  expect(screen.getByRole("button", { name: /To work/ })).toBeOnTheScreen();
});

describe("another phone's edit", () => {
  async function readOtherPhonesEdit() {
    const context = await launchWithRide();
    updateServerRide(context.phone, context.rideId, { title: "To work", isHiddenFromOthers: true });
    await openRoute(`/rides/${context.rideId}`);
    await screen.findByRole("heading", { name: "To work" });
    return context;
  }

  test("reaches the cached list from the report", async () => {
    const { phone } = await readOtherPhonesEdit();
    await setOnline(phone, false);

    await openRoute("/rides");

    expect(await screen.findByRole("button", { name: /To work/ })).toBeOnTheScreen();
  });

  test("is part of the upload after the server has lost the ride", async () => {
    const { phone, rideId, getServerRide } = await readOtherPhonesEdit();

    phone.server.state.rides.delete(rideId);
    await advanceTime(30_000);

    expect(getServerRide()).toMatchObject({ status: "verified", title: "To work", isHiddenFromOthers: true });
  });
});
