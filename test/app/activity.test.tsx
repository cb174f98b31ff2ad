import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { screen as routerScreen } from "expo-router/testing-library";
import { launchRideOwnerApp, RIDE_TITLE, waitForPoll } from "./support/activityFixtures";
import { advanceTime, pressButton } from "./support/interactions";
import { finishRide, startRide } from "./support/rideControls";

const VOLT_MESSAGE = "mara gave you a volt";

describe("a new volt", () => {
  test("shows on the bell", async () => {
    const { receiveVolt } = await launchRideOwnerApp();

    await receiveVolt();

    expect(screen.getByRole("button", { name: "Activity, 1 new" })).toBeOnTheScreen();
  });

  test("shows a toast that opens the ride", async () => {
    const { ride, receiveVolt } = await launchRideOwnerApp();
    await receiveVolt();

    fireEvent.press(screen.getByText(VOLT_MESSAGE));
    await advanceTime(0);

    expect(routerScreen).toHavePathname(`/rides/${ride.id}`);
  });

  test("names the ride, with its title as text", async () => {
    const { receiveVolt } = await launchRideOwnerApp();

    await receiveVolt();

    expect(screen.getByText(`${RIDE_TITLE} · 8.4 km`)).toBeOnTheScreen();
  });

  test("is returned from the toast to the ride that it names", async () => {
    const { phone, latestRide, receiveVolt } = await launchRideOwnerApp();
    await receiveVolt();

    await pressButton("Volt back to mara: Around the lake");

    expect(phone.server.state.rides.get(latestRide.id)?.voltCount).toBe(1);
  });

  test("loses its toast when a ride starts", async () => {
    const { receiveVolt } = await launchRideOwnerApp();
    await receiveVolt();

    await startRide();

    expect(screen.queryByText(VOLT_MESSAGE)).toBeNull();
  });

  test("is announced once across a take-back, a restart and a second giving", async () => {
    const { phone, volts, receiveVolt, listToastMessages } = await launchRideOwnerApp();
    await receiveVolt();

    const [takenBackVolt] = volts.splice(0);
    await waitForPoll();
    await phone.restartApp();
    volts.push(takenBackVolt);
    await waitForPoll();

    expect(listToastMessages()).toEqual([VOLT_MESSAGE]);
  });

  test("is announced only after the running ride, even when a push message reports it", async () => {
    const { phone, ride, receiveVolt, listToastMessages } = await launchRideOwnerApp();
    await startRide();
    await receiveVolt();
    await act(async () =>
      phone.fakes.push.messages.emitEvent({ path: `/rides/${ride.id}`, isOpened: false }),
    );
    await phone.rideLegs({ seconds: 60, speedKmh: 18 });
    expect(listToastMessages()).not.toContain(VOLT_MESSAGE);

    await finishRide();

    expect(await screen.findByText(VOLT_MESSAGE)).toBeOnTheScreen();
  });

  test("shows on the bell alone when volts are muted", async () => {
    const { phone, receiveVolt, listToastMessages } = await launchRideOwnerApp();
    await act(async () => phone.rider.settingsStore.setState({ mutedNotifications: ["volts"] }));

    await receiveVolt();

    expect(screen.getByRole("button", { name: "Activity, 1 new" })).toBeOnTheScreen();
    expect(listToastMessages()).toEqual([]);
  });

  test("joins the open Activity screen without a toast", async () => {
    const { receiveVolt, listToastMessages } = await launchRideOwnerApp({ hasEarlierVolt: true });
    await pressButton("Activity, 1 new");

    await receiveVolt("jonas");

    expect(await screen.findByRole("button", { name: /^jonas and mara gave/ })).toBeOnTheScreen();
    expect(listToastMessages()).toEqual([]);
  });
});

test("the app does not poll in the background", async () => {
  const { phone } = await launchRideOwnerApp();
  const requestCount = phone.server.listRequests("GET /activity/unread").length;

  await act(async () => focusManager.setFocused(false));
  await waitForPoll();
  const backgroundRequests = phone.server.listRequests("GET /activity/unread").slice(requestCount);
  await act(async () => focusManager.setFocused(true));

  expect(backgroundRequests).toEqual([]);
});

describe("the Activity screen", () => {
  test("shows a title with markup as text", async () => {
    await launchRideOwnerApp({ hasEarlierVolt: true });

    await pressButton("Activity, 1 new");

    expect(await screen.findByText(`${RIDE_TITLE} · `, { exact: false })).toBeOnTheScreen();
  });

  test("gives a volt back from a row", async () => {
    const { phone, latestRide } = await launchRideOwnerApp({ hasEarlierVolt: true });
    await pressButton("Activity, 1 new");

    await pressButton("Volt back to mara: Around the lake");

    expect(phone.server.state.rides.get(latestRide.id)?.voltCount).toBe(1);
  });

  test("keeps an item under New after marking it read", async () => {
    const { phone } = await launchRideOwnerApp({ hasEarlierVolt: true });

    await pressButton("Activity, 1 new");
    await waitForPoll();

    expect(phone.server.listRequests("PUT /activity/read")).toHaveLength(1);
    expect(screen.getByRole("heading", { name: "New" })).toBeOnTheScreen();
  });

  test("clears the bell and lists the item under Earlier on the next visit", async () => {
    await launchRideOwnerApp({ hasEarlierVolt: true });
    await pressButton("Activity, 1 new");
    await screen.findByRole("heading", { name: "New" });
    await pressButton("Back");

    await pressButton("Activity");

    expect(await screen.findByRole("heading", { name: "Earlier" })).toBeOnTheScreen();
  });

  test("registers the phone once the rider turns notifications on", async () => {
    const { phone } = await launchRideOwnerApp({ hasEarlierVolt: true });
    await pressButton("Activity, 1 new");
    expect(phone.fakes.push.store.getState()).toMatchObject({ permission: "undetermined", tokens: [] });

    await pressButton("Turn on notifications");
    await advanceTime(100);

    expect(phone.fakes.push.store.getState().tokens).toHaveLength(1);
  });

  test("does not offer notifications again after Not now", async () => {
    const { phone } = await launchRideOwnerApp({ hasEarlierVolt: true });
    await pressButton("Activity, 1 new");
    await pressButton("Not now");

    await phone.restartApp("/activity");

    await screen.findByRole("button", { name: /^mara gave/ });
    expect(screen.queryByText("Turn on notifications")).toBeNull();
  });
});

describe("a push message", () => {
  test.each([
    { path: "/achievements", isOpened: true, expectedPathname: "/achievements" },
    { path: "/achievements", isOpened: false, expectedPathname: "/" },
  ])("with isOpened $isOpened leads to $expectedPathname", async ({ expectedPathname, ...message }) => {
    const { phone } = await launchRideOwnerApp();

    await act(async () => phone.fakes.push.messages.emitEvent(message));

    expect(routerScreen).toHavePathname(expectedPathname);
  });

  test("refreshes the open ride", async () => {
    const { phone, ride } = await launchRideOwnerApp();
    await phone.restartApp(`/rides/${ride.id}`);
    await screen.findByText("Verified");
    const requestCount = phone.server.listRequests("GET /rides/:id").length;

    await act(async () =>
      phone.fakes.push.messages.emitEvent({ path: `/rides/${ride.id}`, isOpened: false }),
    );
    await advanceTime(0);

    expect(phone.server.listRequests("GET /rides/:id")).toHaveLength(requestCount + 1);
  });
});
