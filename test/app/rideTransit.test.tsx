import { SQLITE_MIGRATIONS } from "@kickwatt/client/src/storage/sqliteMigrations";
import { createStraightTrack } from "@kickwatt/core/testing/syntheticTrack";
import { MINUTE_MS } from "@kickwatt/core/units/conversions";
import { act, screen } from "@testing-library/react-native";
import { listSavedRides, restartServices, skipHour, startHeadlessRide } from "./support/headlessRide";
import { pressButton } from "./support/interactions";
import { BUS_LEG, createDeparture, SCOOTER_LEG, WAIT } from "./support/mixedTrips";
import { finishRide, launchRunningRide } from "./support/rideControls";
import { TestPhone } from "./support/TestPhone";

const NOTICE_TITLE = "On a bus, train or in a car?";

describe("on a bus", () => {
  /** 595 m by scooter and 465 m by bus. */
  async function boardBus() {
    const phone = await launchRunningRide();
    await phone.rideLegs(SCOOTER_LEG, WAIT, ...createDeparture(30));
    return phone;
  }

  test("a notice appears and the chip stays Recording", async () => {
    await boardBus();
    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
    expect(screen.getByText("Recording")).toBeOnTheScreen();
  });

  test("the tiles leave the bus out", async () => {
    await boardBus();
    expect(screen.getByLabelText("Distance: 0.59 km")).toBeOnTheScreen();
    expect(screen.getByLabelText("Top speed: 18.0 km/h")).toBeOnTheScreen();
  });

  test("'I'm riding' is a 64 pt target", async () => {
    await boardBus();
    expect(screen.getByRole("button", { name: "I'm riding" })).toHaveStyle({ minHeight: 64, minWidth: 64 });
  });

  test("'I'm riding' counts the part, also after a restart", async () => {
    const phone = await boardBus();
    await pressButton("I'm riding");
    await phone.restartApp();
    expect(screen.getByLabelText("Distance: 1.06 km")).toBeOnTheScreen();
    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });

  test.each([
    { answer: "Raise to 55 km/h", expectedKmh: 55 },
    { answer: "Only this time", expectedKmh: 30 },
  ])("'$answer' leaves the scooter and the ride with $expectedKmh km/h", async ({ answer, expectedKmh }) => {
    const phone = await boardBus();
    for (const label of ["I'm riding", answer]) await pressButton(label);
    await phone.rideLegs({ seconds: 1, speedKmh: 54 });
    expect(phone.server.state.scooters[0].maxSpeedKmh).toBe(expectedKmh);
    expect(await phone.services.runningRides.findRunningRide()).toMatchObject({
      scooterMaxSpeedKmh: expectedKmh,
    });
  });

  test("the part counts even if the speed cannot be raised offline", async () => {
    const phone = await boardBus();
    act(() => phone.fakes.network.store.setState({ isOnline: false }));
    for (const label of ["I'm riding", "Raise to 55 km/h", "Only this time"]) await pressButton(label);
    await finishRide();
    expect(await listSavedRides(phone)).toMatchObject([{ excludedRanges: [], metrics: { distanceM: 1060 } }]);
  });
});

describe("with the screen off", () => {
  test("the bus is left out after process death", async () => {
    const phone = await startHeadlessRide();
    await phone.rideLegs(SCOOTER_LEG, WAIT, ...BUS_LEG);
    await restartServices(phone);
    expect(phone.services.recorder.store.getState().ride?.distanceM).toBe(595);
  });

  test("nothing sounds or vibrates once the vehicle is detected, even after a long halt", async () => {
    const phone = await startHeadlessRide({ speedAlertKmh: 25, areTonesEnabled: true });
    await phone.rideLegs(SCOOTER_LEG, WAIT, ...BUS_LEG, ...BUS_LEG, WAIT, ...BUS_LEG);
    expect(phone.fakes.tones.store.getState().playedTones).toEqual(["pause", "resume", "alert"]);
    expect(phone.fakes.haptics.playedEffects).toEqual(["pause", "resume", "alert"]);
  });

  test("the speed alert works again on the scooter", async () => {
    const phone = await startHeadlessRide({ speedAlertKmh: 20 });
    await phone.rideLegs(...BUS_LEG, WAIT, SCOOTER_LEG);
    phone.fakes.haptics.playedEffects.length = 0;
    await phone.rideLegs({ seconds: 5, speedKmh: 24 });
    expect(phone.fakes.haptics.playedEffects).toEqual(["alert"]);
  });

  test("a paused rider is asked to resume only until the vehicle is detected", async () => {
    const phone = await startHeadlessRide();
    await phone.services.recorder.setManuallyPaused(true);
    await phone.rideLegs(...BUS_LEG, ...BUS_LEG, WAIT, ...BUS_LEG);
    expect(phone.fakes.haptics.playedEffects).toEqual(["pause", "alert"]);
    expect(phone.fakes.push.store.getState().reminders).toEqual([]);
  });

  test("a ride that finishes itself keeps its ranges", async () => {
    const phone = await startHeadlessRide();
    await phone.rideLegs(SCOOTER_LEG, WAIT, ...BUS_LEG);
    await skipHour();
    expect(await listSavedRides(phone)).toMatchObject([
      { excludedRanges: [{ reason: "transit" }], metrics: { distanceM: 595 } },
    ]);
  });
});

test("a ride left running by release 1.1.0 is saved whole", async () => {
  const phone = new TestPhone();
  const { profile, scooter } = await phone.createSignedInRider();
  const startedAtMs = Date.now() - 10 * MINUTE_MS;
  const rideId = crypto.randomUUID();
  const pointRows = createStraightTrack([SCOOTER_LEG, WAIT, ...BUS_LEG], { startedAtMs }).map(
    ({ t, lat, lon, speedMs }) => `('${rideId}', ${t}, ${lat}, ${lon}, ${speedMs})`,
  );
  const database = await phone.database;
  await database.execAsync(`
    ${SQLITE_MIGRATIONS.slice(0, 2).join("\n")}
    PRAGMA user_version = 2;
    INSERT INTO rides (id, profile_id, scooter_id, started_at_ms, status)
    VALUES ('${rideId}', '${profile.id}', '${scooter.id}', ${startedAtMs}, 'recording');
    INSERT INTO ride_points (ride_id, t, lat, lon, speed_ms) VALUES ${pointRows.join(", ")};`);

  await phone.launchApp();
  await finishRide();

  expect(await listSavedRides(phone)).toMatchObject([{ excludedRanges: [], metrics: { distanceM: 1530 } }]);
});
