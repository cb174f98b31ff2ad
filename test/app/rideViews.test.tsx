import { TilelessMapView } from "@kickwatt/client/src/components/map/TilelessMapView";
import { GaugeDial } from "@kickwatt/client/src/features/recording/components/GaugeDial";
import { LimitSign } from "@kickwatt/client/src/features/recording/components/GaugeMarks";
import { getCellStyle } from "@kickwatt/client/src/features/territory/core/cellStyles";
import type { MapViewProps } from "@kickwatt/client/src/ports/MapView";
import { PALETTES } from "@kickwatt/client/src/theme/tokens";
import { computeDistanceM, computePathLengthM } from "@kickwatt/core/geo/coordinates";
import { CELL_RESOLUTION } from "@kickwatt/core/territory/cells";
import { h3 } from "@kickwatt/core/territory/h3";
import { TRACK_ORIGIN } from "@kickwatt/core/testing/syntheticTrack";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { advanceTime, pressButton, pressControl } from "./support/interactions";
import { launchRunningRide, launchRunningRideWithTerritory } from "./support/rideControls";
import type { TestPhone } from "./support/TestPhone";

const RIDING = { seconds: 11, speedKmh: 18 };
const STOP = { seconds: 7, speedKmh: 0 };
const VIEWS = ["Gauge", "Digits", "Map"];
const START_CELL_ID = h3.latLngToCell(TRACK_ORIGIN.lat, TRACK_ORIGIN.lon, CELL_RESOLUTION);

function setSpeedAlert(phone: TestPhone, speedAlertKmh: number) {
  return act(async () => phone.rider.settingsStore.setState({ speedAlertKmh }));
}

describe.each(VIEWS)("the %s view", (view) => {
  async function rideInView() {
    const phone = await launchRunningRide();
    await pressControl("radio", view);
    await phone.rideLegs(RIDING);
    return phone;
  }

  test.each([
    { width: 390, height: 844 },
    { width: 844, height: 390 },
  ])("shows the state, the speed and the distance at $width x $height", async (layout) => {
    await rideInView();
    fireEvent(screen.getByText("Recording"), "layout", { nativeEvent: { layout } });
    expect(screen.getByText("Recording")).toBeOnTheScreen();
    expect(screen.getByLabelText("Speed: 18 km/h")).toBeOnTheScreen();
    expect(screen.getByLabelText("Distance: 0.05 km")).toBeOnTheScreen();
  });

  test("names an auto-pause and frames the screen in its colour", async () => {
    const phone = await rideInView();
    await phone.rideLegs(STOP);
    expect(screen.getByText("Auto-paused")).toBeOnTheScreen();
    expect(screen.getByTestId("state-frame")).toHaveStyle({ borderColor: PALETTES.dark.warning });
  });

  test("names an exceeded limit and frames the screen in red", async () => {
    await setSpeedAlert(await rideInView(), 15);
    expect(screen.getByText("Above 15 km/h")).toBeOnTheScreen();
    expect(screen.getByTestId("state-frame")).toHaveStyle({ borderColor: PALETTES.dark.error });
  });
});

test("there is no frame while recording", async () => {
  await launchRunningRide();
  expect(screen.queryByTestId("state-frame")).toBeNull();
});

test("a manual pause frames the screen in its colour", async () => {
  await launchRunningRide();
  await pressButton("Pause");
  expect(screen.getByTestId("state-frame")).toHaveStyle({ borderColor: PALETTES.dark.silver });
});

test("a free rider's view is kept across a restart", async () => {
  const phone = await launchRunningRide();
  await pressControl("radio", "Digits");
  await phone.restartApp();
  expect(screen.getByRole("radio", { name: "Digits" })).toBeChecked();
});

describe("the gauge", () => {
  test("draws the alert limit on a scale that reaches it", async () => {
    await setSpeedAlert(await launchRunningRide(), 45);
    expect(screen.UNSAFE_getByType(LimitSign).props).toEqual({ limit: 45, maxSpeed: 50 });
  });

  test("returns to the scooter's scale once a train is detected", async () => {
    const phone = await launchRunningRide();
    await phone.rideLegs(...[10, 30, 50].map((speedKmh) => ({ seconds: 1, speedKmh })), {
      seconds: 20,
      speedKmh: 70,
    });
    expect(screen.UNSAFE_getByType(GaugeDial.type).props.maxSpeed).toBe(40);
  });
});

describe("the map", () => {
  const getMapProps = (): MapViewProps => screen.UNSAFE_getByType(TilelessMapView).props;
  const getStartCellFill = () => getMapProps().polygons.find(({ id }) => id === START_CELL_ID).fillColor;

  /** Rides 35 m, offline. */
  async function rideOnMap(unlockedCellIds: string[] = []) {
    const phone = await launchRunningRideWithTerritory(unlockedCellIds);
    await pressControl("radio", "Map");
    act(() => phone.fakes.network.store.setState({ isOnline: false }));
    await phone.rideLegs({ ...RIDING, seconds: 1 });
    await phone.rideLegs({ ...RIDING, seconds: 6 });
    return phone;
  }

  test("says that it waits for GPS before the first fix", async () => {
    await launchRunningRide();
    await pressControl("radio", "Map");
    expect(screen.getByText("The map appears as soon as GPS has found you.")).toBeOnTheScreen();
  });

  test("follows the rider", async () => {
    await rideOnMap();
    expect(computeDistanceM(TRACK_ORIGIN, getMapProps().targetRegion.centre)).toBeCloseTo(35, 0);
  });

  test("draws the trail", async () => {
    await rideOnMap();
    expect(computePathLengthM(getMapProps().polylines[0].coordinates)).toBeCloseTo(30, 0);
  });

  test("fills an unlocked hexagon", async () => {
    await rideOnMap([START_CELL_ID]);
    expect(getStartCellFill()).toBe(getCellStyle(PALETTES.dark, "unlocked").fillColor);
  });

  test("outlines the locked hexagons nearby", async () => {
    await rideOnMap();
    const { fillColor } = getCellStyle(PALETTES.dark, "locked");
    const lockedCellIds = getMapProps().polygons.flatMap((cell) =>
      cell.fillColor === fillColor ? cell.id : [],
    );
    expect(lockedCellIds).toEqual(expect.arrayContaining(h3.gridRing(START_CELL_ID, 3)));
  });

  test("lights up a new hexagon", async () => {
    await rideOnMap();
    expect(getStartCellFill()).toBe(PALETTES.dark.volt);
    expect(screen.getByLabelText("1 new hexagon so far")).toBeOnTheScreen();
  });

  test("dims a new hexagon after 3 s", async () => {
    await rideOnMap();
    await advanceTime(3000);
    expect(getStartCellFill()).toBe(`${PALETTES.dark.volt}66`);
  });
});
