import { randomUUID } from "node:crypto";
import { createRecording, createStraightTrack, type TrackLeg } from "@kickwatt/core/testing/syntheticTrack";
import { HOUR_MS } from "@kickwatt/core/units/conversions";
import { screen } from "expo-router/testing-library";
import { createBusTripRecording } from "../support/createBusTripRecording";
import { advanceTime, pressButton, pressControl } from "./support/interactions";
import {
  openRoute,
  setOnline,
  storeLocalRide,
  updateServerRide,
  uploadRemoteRide,
} from "./support/storedRides";
import { launchSignedInApp } from "./support/TestPhone";

const WEATHER = { tempC: 4.3, condition: "cloudy", windKph: 12.2 };

/** Opens the report of a ride that was recorded offline. The default is 2.5 km at 18 km/h. */
async function openOfflineReport(profileOverrides = {}, legs: TrackLeg[] = [{ seconds: 500, speedKmh: 18 }]) {
  const phone = await launchSignedInApp(profileOverrides);
  await setOnline(phone, false);
  const recording = createRecording(createStraightTrack(legs, { startedAtMs: Date.now() - HOUR_MS }));
  await openRoute(`/rides/${await storeLocalRide(phone, recording)}`);
  return phone;
}

/** Opens the report of a 1 km ride that the rider's other phone has just finished. */
async function openRemoteReport(rideOverrides = {}) {
  const phone = await launchSignedInApp();
  const rideId = await uploadRemoteRide(phone);
  updateServerRide(phone, rideId, rideOverrides);
  await openRoute(`/rides/${rideId}`);
  return { phone, rideId };
}

async function listLabels(pattern: RegExp) {
  return (await screen.findAllByLabelText(pattern)).map(
    (element) => element.props["aria-label"] ?? element.props.accessibilityLabel,
  );
}

describe("overview", () => {
  test.each([
    ["km", ["Kilometre 1: 18.0 km/h, 3:20", "Kilometre 2: 18.0 km/h, 3:20", "Last 500 m: 18.0 km/h, 1:40"]],
    ["mi", ["Mile 1: 11.2 mph, 5:22", "Last 0.55 mi: 11.2 mph, 2:58"]],
  ])("lists the %s splits with the partial one, offline", async (units, expectedLabels) => {
    await openOfflineReport({ units });

    expect(await listLabels(/^(Kilometre|Mile|Last) \d/)).toEqual(expectedLabels);
  });

  test("names a fastest partial split by its distance", async () => {
    await openOfflineReport({}, [
      { seconds: 200, speedKmh: 18 },
      { seconds: 120, speedKmh: 24 },
    ]);

    expect(await screen.findByText("Fastest: last 800 m")).toBeOnTheScreen();
  });

  test("shows no climb for a ride without altitude", async () => {
    await openOfflineReport({}, [{ seconds: 200, speedKmh: 18, overrides: { alt: null } }]);

    expect(await screen.findByText("Your phone recorded no altitude on this ride.")).toBeOnTheScreen();
    expect(screen.queryByText(/^Climb/)).not.toBeOnTheScreen();
  });

  test("says that a ride without points has no route", async () => {
    await openOfflineReport({}, []);

    expect(await screen.findByText("No route was recorded")).toBeOnTheScreen();
  });

  test("says nothing about hexagons for a verified ride without a route", async () => {
    await openRemoteReport({ distanceM: 0, newCellCount: 0 });

    await screen.findByText("No route was recorded");

    expect(screen.queryByText(/hexagon/)).not.toBeOnTheScreen();
  });

  test("opens another phone's ride offline once it has been downloaded", async () => {
    const { phone, rideId } = await openRemoteReport();
    await screen.findByText("Splits");
    await advanceTime(2000);
    await setOnline(phone, false);

    await phone.restartApp(`/rides/${rideId}`);

    expect(await screen.findByLabelText("Elevation relative to the start, 0 m")).toBeOnTheScreen();
  });

  test("shows no metrics until another phone has finished uploading", async () => {
    const { phone, rideId } = await openRemoteReport({ status: "uploading" });
    await screen.findByText(/The report appears once/);

    updateServerRide(phone, rideId, { status: "verified" });

    expect(await screen.findByLabelText("Distance: 1.0 km")).toBeOnTheScreen();
  });

  test("shows the hexagons that the ride unlocked", async () => {
    await openRemoteReport({ newCellCount: 5 });

    expect(await screen.findByText("5 new hexagons")).toBeOnTheScreen();
  });

  test("shows the volts that the ride received", async () => {
    await openRemoteReport({ voltCount: 1, recentVoltGivers: [{ id: randomUUID(), handle: "mara" }] });

    expect(await screen.findByLabelText("1 volt")).toBeOnTheScreen();
  });

  test("labels a last split of 995 m as less than a kilometre", async () => {
    await openOfflineReport({}, [{ seconds: 399, speedKmh: 18 }]);

    expect(await screen.findByText("+990 m")).toBeOnTheScreen();
  });

  test("names the bus ride that was left out", async () => {
    const phone = await launchSignedInApp();

    await openRoute(`/rides/${await storeLocalRide(phone, createBusTripRecording(Date.now() - HOUR_MS))}`);

    expect(await screen.findByText("5.0 km left out")).toBeOnTheScreen();
  });

  test.each([
    [120, "600 m estimated"],
    [1000, "5.0 km not measured"],
  ])("names a gap of %i s as %s", async (seconds, expectedText) => {
    const leg = { seconds: 100, speedKmh: 18 };

    await openOfflineReport({}, [leg, { seconds, speedKmh: 18, isGap: true }, leg]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    [{ unrankedReason: "average_speed_too_high" }, "This ride isn't in any ranking"],
    [{ isSeasonRanked: false }, "This ride isn't in its season's rankings"],
    [{ status: "rejected", rejectReason: "distance_too_short" }, "It covers less than 50 m."],
  ])("explains %j", async (rideOverrides, expectedText) => {
    await openRemoteReport(rideOverrides);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("explains a top speed that is not ranked", async () => {
    await openRemoteReport({ topSpeedKmh: 72, isTopSpeedRanked: false });

    expect(await screen.findByText(/^72.0 km\/h is more than twice/)).toBeOnTheScreen();
  });
});

describe("weather", () => {
  test("is unavailable from 10 s after Finish", async () => {
    await openRemoteReport();
    await advanceTime(9900);
    expect(screen.getByText("Checking weather")).toBeOnTheScreen();

    await advanceTime(100);

    expect(screen.getByText("Weather unavailable")).toBeOnTheScreen();
  });

  test("appears when it arrives after the timeout", async () => {
    const { phone, rideId } = await openRemoteReport();
    await advanceTime(15_000);

    updateServerRide(phone, rideId, { weather: WEATHER });
    await advanceTime(30_000);

    expect(await screen.findByLabelText("Cloudy, 4 °C, wind 12 km/h")).toBeOnTheScreen();
  });

  test("is credited to Open-Meteo", async () => {
    await openRemoteReport({ weather: WEATHER });

    expect(await screen.findByRole("link", { name: "Weather data by Open-Meteo.com" })).toBeOnTheScreen();
  });
});

describe("sharing", () => {
  test.each([
    ["Story", 1920],
    ["Post", 1080],
  ])("shares the %s image at 1080 × %i", async (format, heightPx) => {
    const phone = await openOfflineReport();
    await pressButton("Share image");
    await pressControl("radio", format);

    await pressButton("Share");

    expect(phone.fakes.sharing.store.getState().images).toMatchObject([{ widthPx: 1080, heightPx }]);
  });

  test("offers no image of a rejected ride", async () => {
    await openRemoteReport({ status: "rejected", rejectReason: "speed_too_high" });

    await screen.findByText("Rejected");

    expect(screen.queryByRole("button", { name: "Share image" })).not.toBeOnTheScreen();
  });

  test("opens the owner's untrimmed start and end in a map app", async () => {
    const phone = await openOfflineReport();
    await screen.findByText("Splits");
    await pressButton("More actions");

    await pressButton("Open in a map app");

    expect(phone.fakes.sharing.store.getState().directions).toMatchObject([
      { origin: { lat: 52.52, lon: 13.405 }, destination: { lat: expect.closeTo(52.54248, 5), lon: 13.405 } },
    ]);
  });

  test("leads a free rider from Export GPX to the Paywall", async () => {
    await openOfflineReport();
    await pressButton("More actions");

    await pressButton("Export GPX");

    expect(screen).toHavePathnameWithParams("/paywall?feature=gpxExport");
  });
});

describe("analytics", () => {
  test("shows a Pro rider the metrics of the ride", async () => {
    await openOfflineReport({ isPro: true }, [
      { seconds: 120, speedKmh: 21.6 },
      { seconds: 1, speedKmh: 10.8 },
      { seconds: 10, speedKmh: 0 },
    ]);

    await pressControl("radio", "Analytics");

    expect(await listLabels(/^(Strongest braking|Hard stops|20–25 km\/h|\d min):/)).toEqual([
      "Strongest braking: 3.0 m/s²",
      "Hard stops: 1",
      "20–25 km/h: 99 %, 2:00",
      "1 min: 21.6 km/h",
      "5 min: No stretch was this long",
    ]);
  });

  test("says that acceleration is missing without receiver speed", async () => {
    await openOfflineReport({ isPro: true }, [{ seconds: 200, speedKmh: 18, overrides: { speedMs: null } }]);

    await pressControl("radio", "Analytics");

    expect(await screen.findByText(/didn't report its speed often enough/)).toBeOnTheScreen();
  });

  test("leads a free rider to the Paywall", async () => {
    await openOfflineReport();
    await pressControl("radio", "Analytics");

    await pressButton("Unlock with Pro");

    expect(screen).toHavePathnameWithParams("/paywall?feature=analytics");
  });
});
