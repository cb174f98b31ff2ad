import { territoryKeys } from "@kickwatt/client/src/features/territory/api/territory";
import type { MapViewProps } from "@kickwatt/client/src/ports/MapView";
import type { Profile } from "@kickwatt/core/schemas/profile";
import type { Territory } from "@kickwatt/core/schemas/territory";
import { h3 } from "@kickwatt/core/territory/h3";
import { act, screen } from "expo-router/testing-library";
import { advanceTime, pressControl } from "./support/interactions";
import { TestPhone } from "./support/TestPhone";

const BERLIN_CENTRE = { lat: 52.52, lon: 13.41 };
const PARIS_CELL_IDS = h3.gridDisk(h3.latLngToCell(48.86, 2.35, 9), 1);
const TERRITORY: Territory = {
  cellCount: 7,
  worldRank: 120,
  cityRank: 9,
  cellIds: PARIS_CELL_IDS,
  weekCellIds: PARIS_CELL_IDS.slice(0, 2),
  latestCellIds: PARIS_CELL_IDS.slice(0, 1),
  cityCentre: BERLIN_CENTRE,
};
const EMPTY_TERRITORY = {
  cellCount: 0,
  worldRank: null,
  cityRank: null,
  cellIds: [],
  cityCentre: BERLIN_CENTRE,
};

const LOCKED_STYLE = { fillColor: "#94a3b800", strokeColor: "#94a3b833" };

async function openTerritory(profile: Partial<Profile> = {}, territory: Partial<Territory> = TERRITORY) {
  const phone = new TestPhone();
  await phone.createSignedInRider(profile);
  phone.fakes.location.store.setState({ access: "undetermined" });
  phone.server.stubResponse("GET /territory", territory);
  phone.server.stubResponse("GET /territory/heat-map", {
    cells: PARIS_CELL_IDS.map((cellId) => ({ cellId, level: 1 })),
  });
  await phone.launchApp("/territory");
  await advanceTime(0);
  return phone;
}

function getMapProps(phone: TestPhone): MapViewProps {
  return screen.UNSAFE_getByType(phone.fakes.MapView).props;
}

function findPolygons(phone: TestPhone, cellIds: string[]) {
  return cellIds.map((cellId) => getMapProps(phone).polygons.find((polygon) => polygon.id === cellId));
}

async function moveMap(phone: TestPhone, lon: number, span: number) {
  act(() => getMapProps(phone).onRegionChange({ centre: { lat: 48.86, lon }, latSpan: span, lonSpan: span }));
  await advanceTime(0);
}

test("shows the count, this week's cells and the city rank", async () => {
  await openTerritory();

  expect(await screen.findByLabelText("Hexagons: 7")).toBeOnTheScreen();
  expect(screen.getByLabelText("New this week: +2")).toBeOnTheScreen();
  expect(screen.getByText("#9 in Berlin by hexagons, all time")).toBeOnTheScreen();
});

test("opens on the latest cells without asking for location", async () => {
  const phone = await openTerritory();

  expect(getMapProps(phone).initialRegion.centre).toEqual({
    lat: expect.closeTo(48.86),
    lon: expect.closeTo(2.35),
  });
  expect(phone.fakes.location.store.getState().access).toBe("undetermined");
});

test("draws this week's cells in the volt colour", async () => {
  const phone = await openTerritory();

  const fillColors = findPolygons(phone, PARIS_CELL_IDS).map((polygon) => polygon.fillColor.slice(0, 7));

  expect(fillColors).toEqual(["#facc15", "#facc15", ...Array(5).fill("#4ade80")]);
});

test("outlines the locked cells around the rider's own", async () => {
  const phone = await openTerritory();

  expect(findPolygons(phone, h3.gridRing(PARIS_CELL_IDS[0], 2))).toMatchObject(Array(12).fill(LOCKED_STYLE));
});

test("labels a single cell in the singular", async () => {
  await openTerritory({}, { ...TERRITORY, cellCount: 1 });

  expect(await screen.findByLabelText("Hexagon: 1")).toBeOnTheScreen();
});

test("shows the stored territory after a restart without signal", async () => {
  const phone = await openTerritory();
  act(() => phone.fakes.network.store.setState({ isOnline: false }));

  await phone.restartApp("/territory");

  expect(await screen.findByLabelText("Hexagons: 7")).toBeOnTheScreen();
  expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
});

test("shows a fetched territory that cannot be stored", async () => {
  const phone = await openTerritory();
  jest.spyOn(phone.rider.responseCache, "writeResponse").mockRejectedValue(new Error("disk is full"));
  jest.spyOn(phone.fakes.crashReporter, "reportError").mockImplementation();
  phone.server.stubResponse("GET /territory", { ...TERRITORY, cityRank: 8 });
  act(() => void phone.rider.queryClient.refetchQueries({ queryKey: territoryKeys.all }));
  expect(await screen.findByText("#8 in Berlin")).toBeOnTheScreen();
});

test("shows a territory that release 1.0.0 stored without cityCentre", async () => {
  const phone = await openTerritory();
  await phone.rider.responseCache.writeResponse("territory", {
    ...TERRITORY,
    cityRank: 3,
    cityCentre: undefined,
  });
  act(() => phone.fakes.network.store.setState({ isOnline: false }));

  await phone.restartApp("/territory");

  expect(await screen.findByText("#3 in Berlin")).toBeOnTheScreen();
});

test("invites a rider without cells to ride", async () => {
  await openTerritory({}, EMPTY_TERRITORY);

  expect(await screen.findByText("Claim your first hexagon")).toBeOnTheScreen();
});

test("shows a rider without cells the locked cells of their city", async () => {
  const phone = await openTerritory({}, EMPTY_TERRITORY);

  const centreCellId = h3.latLngToCell(BERLIN_CENTRE.lat, BERLIN_CENTRE.lon, 9);
  expect(findPolygons(phone, [centreCellId])).toMatchObject([LOCKED_STYLE]);
});

test("names and marks the city of a rider without cells", async () => {
  const phone = await openTerritory({}, EMPTY_TERRITORY);

  expect(await screen.findByText("Berlin: 0 hexagons")).toBeOnTheScreen();
  expect(getMapProps(phone).markers).toMatchObject([{ title: "Berlin" }]);
});

describe("heat map", () => {
  test("opens the Paywall for a free rider, without a request", async () => {
    const phone = await openTerritory();

    await pressControl("switch", "Heat map");

    expect(screen).toHavePathnameWithParams("/paywall?feature=heatMap");
    expect(phone.server.listRequests("GET /territory/heat-map")).toEqual([]);
  });

  test("adds one merged polygon while it is on", async () => {
    const phone = await openTerritory({ isPro: true });
    const cellCount = getMapProps(phone).polygons.length;

    await pressControl("switch", "Heat map");
    expect(getMapProps(phone).polygons).toHaveLength(cellCount + 1);

    await pressControl("switch", "Heat map");
    expect(getMapProps(phone).polygons).toHaveLength(cellCount);
  });

  test("lies beneath opaque outlines of the rider's own cells", async () => {
    const phone = await openTerritory({ isPro: true });

    await pressControl("switch", "Heat map");

    expect(findPolygons(phone, PARIS_CELL_IDS)).toMatchObject(
      Array(7).fill({ strokeColor: "#4ade80", strokeWidth: 2, zIndex: 2 }),
    );
  });

  test("opens on the city of a rider without cells", async () => {
    const phone = await openTerritory({ isPro: true }, EMPTY_TERRITORY);

    await pressControl("switch", "Heat map");

    expect(phone.server.listRequests("GET /territory/heat-map").at(-1).query).toMatchObject(BERLIN_CENTRE);
  });

  test("loads the area that the map was moved to", async () => {
    const phone = await openTerritory({ isPro: true });
    await pressControl("switch", "Heat map");

    await moveMap(phone, 2.5, 0.04);

    expect(phone.server.listRequests("GET /territory/heat-map").at(-1).query).toEqual({
      lat: 48.86,
      lon: 2.5,
      radiusM: 6000,
    });
  });

  test("asks the rider to zoom in on a whole country", async () => {
    const phone = await openTerritory({ isPro: true });
    await pressControl("switch", "Heat map");

    await moveMap(phone, 2.35, 8);

    expect(screen.getByText("Zoom in to see the heat map.")).toBeOnTheScreen();
  });
});
