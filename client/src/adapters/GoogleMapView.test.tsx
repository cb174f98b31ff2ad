import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import type { MapViewProps } from "../ports/MapView";
import { GoogleMapView } from "./GoogleMapView";

const mockAnimateToRegion = jest.fn();

jest.mock("react-native-maps", () => {
  const { createElement: createHostElement, useImperativeHandle } = jest.requireActual("react");
  const createHostComponent = (testID: string) => (props: object) =>
    createHostElement("View", { testID, ...props });
  function MapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return createHostComponent("map")(props);
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: createHostComponent("marker"),
    Polygon: createHostComponent("polygon"),
    Polyline: createHostComponent("polyline"),
    PROVIDER_GOOGLE: "google",
  };
});

const REGION = { centre: { lat: 52, lon: 13 }, latSpan: 0.1, lonSpan: 0.2 };
const NATIVE_REGION = { latitude: 52, longitude: 13, latitudeDelta: 0.1, longitudeDelta: 0.2 };
const PATH = [
  { lat: 1, lon: 2 },
  { lat: 3, lon: 4 },
];
const NATIVE_PATH = [
  { latitude: 1, longitude: 2 },
  { latitude: 3, longitude: 4 },
];

function renderMap(props: Partial<MapViewProps> = {}) {
  render(<GoogleMapView accessibilityLabel="Map" initialRegion={REGION} {...props} />);
  return screen.getByTestId("map");
}

beforeEach(() => mockAnimateToRegion.mockClear());

test("opens a Google map on the initial region", () => {
  expect(renderMap().props).toMatchObject({ provider: "google", initialRegion: NATIVE_REGION });
});

test.each([true, false])("sets pan and zoom to %s by isInteractive", (isInteractive) => {
  expect(renderMap({ isInteractive }).props).toMatchObject({
    scrollEnabled: isInteractive,
    zoomEnabled: isInteractive,
  });
});

test("passes a polygon with its holes and style", () => {
  const style = { fillColor: "#4ade804d", strokeColor: "#4ade80", strokeWidth: 1, zIndex: 2 };

  renderMap({ polygons: [{ id: "cell", coordinates: PATH, holes: [PATH], ...style }] });

  expect(screen.getByTestId("polygon").props).toMatchObject({
    coordinates: NATIVE_PATH,
    holes: [NATIVE_PATH],
    ...style,
  });
});

test("mounts polygons in the order of their ids", () => {
  const polygon = { coordinates: PATH, strokeColor: "black", strokeWidth: 1 };

  renderMap({ polygons: ["red", "blue"].map((color) => ({ ...polygon, id: color, fillColor: color })) });

  expect(screen.getAllByTestId("polygon").map(({ props }) => props.fillColor)).toEqual(["blue", "red"]);
});

test.each([
  { readyEventCount: 1, isRemounted: false },
  { readyEventCount: 2, isRemounted: true },
])(
  "remounts its shapes after $readyEventCount ready events: $isRemounted",
  ({ readyEventCount, isRemounted }) => {
    renderMap({ polylines: [{ id: "route", coordinates: PATH, colors: ["red", "red"], strokeWidth: 5 }] });
    const polyline = screen.getByTestId("polyline");

    for (let index = 0; index < readyEventCount; index++) fireEvent(screen.getByTestId("map"), "mapReady");

    expect(screen.getByTestId("polyline") !== polyline).toBe(isRemounted);
  },
);

test("passes a polyline with one colour for each coordinate", () => {
  const colors = ["#38bdf8", "#fb923c"];

  renderMap({ polylines: [{ id: "route", coordinates: PATH, colors, strokeWidth: 5 }] });

  expect(screen.getByTestId("polyline").props).toMatchObject({
    coordinates: NATIVE_PATH,
    strokeColors: colors,
  });
});

test("passes a dashed line with a pattern in metres on iOS and in pixels on Android", () => {
  const coordinates = [REGION.centre, { lat: 52.01, lon: 13 }];

  renderMap({ dashedLines: [{ id: "bus", coordinates, color: "#94a3b8", strokeWidth: 3 }] });

  // 5 points, on a window of 750 points at 2 pixels each that spans 13.7 km.
  const expectedLength = expect.closeTo(Platform.OS === "ios" ? 91.3 : 10, 1);
  expect(screen.getByTestId("polyline").props).toMatchObject({
    strokeColor: "#94a3b8",
    lineCap: "butt",
    lineDashPattern: [expectedLength, expectedLength],
  });
});

test("reports the region when a gesture ends", () => {
  const onRegionChange = jest.fn();

  fireEvent(renderMap({ isInteractive: true, onRegionChange }), "regionChangeComplete", NATIVE_REGION);

  expect(onRegionChange).toHaveBeenCalledWith(REGION);
});

test("moves to the target region only once the map is ready", () => {
  const map = renderMap({ isInteractive: true, targetRegion: REGION });
  expect(mockAnimateToRegion).not.toHaveBeenCalled();

  fireEvent(map, "mapReady");

  expect(mockAnimateToRegion).toHaveBeenCalledWith(NATIVE_REGION);
});

test("pads the bottom only once the map is ready", () => {
  const map = renderMap({ isInteractive: true, bottomInset: 104 });
  expect(map.props.mapPadding).toBeUndefined();

  fireEvent(map, "mapReady");

  expect(map.props.mapPadding).toEqual({ top: 0, right: 0, bottom: 104, left: 0 });
});
