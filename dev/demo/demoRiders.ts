import type { Coordinate } from "@kickwatt/core/geo/coordinates";
import type { RiderOptions } from "./demoAccounts";
import { getCyclicItem } from "./getCyclicItem";
import { BERLIN, HAMBURG, PARIS, TEMPELHOF_LOOP, type DemoCity, type TitledRoute } from "./routes/demoCities";
import { TEST_LOGIN_HANDLES } from "./testLogins";

const NINEBOT = "Segway-Ninebot Max G2";
const NIU = "NIU KQi3 Pro";
const XIAOMI = "Xiaomi Mi Electric Scooter Pro 2";

export interface DemoRiderOptions extends RiderOptions {
  city: DemoCity;
  /** Waypoints from home to work. */
  commute: Coordinate[];
  /** The days with rides, counted back from today. */
  rideAgesDays: number[];
  /** The rider's latest and longest ride. */
  latestLoop?: TitledRoute;
  hasMixedTrip?: boolean;
}

function createCommuter(city: DemoCity, commuteIndex: number) {
  return {
    city,
    cityId: city.cityId,
    commute: getCyclicItem(city.commutes, commuteIndex),
    rideAgesDays: [9, 8, 5, 1, 0],
  };
}

/** Each day of the week occurs, so two of the days are on a weekend. The oldest is outside the free history window. */
const TEST_LOGIN_RIDES = { rideAgesDays: [20, 9, 8, 6, 5, 4, 3, 1, 0], hasMixedTrip: true };

export const DEMO_RIDERS: DemoRiderOptions[] = [
  {
    ...createCommuter(BERLIN, 0),
    ...TEST_LOGIN_RIDES,
    handle: TEST_LOGIN_HANDLES.free,
    visibility: "followers",
    modelName: XIAOMI,
    nickname: "Daily",
    odometerStartKm: 420,
  },
  {
    ...createCommuter(BERLIN, 1),
    ...TEST_LOGIN_RIDES,
    handle: TEST_LOGIN_HANDLES.pro,
    visibility: "followers",
    isPro: true,
    odometerStartKm: 950,
  },
  {
    ...createCommuter(BERLIN, 2),
    handle: "mara",
    visibility: "public",
    modelName: NIU,
    isPro: true,
    latestLoop: TEMPELHOF_LOOP,
    rideAgesDays: [18, 17, 16, 15, 14, 11, 10, 9, 7, 4, 3, 2, 1, 0],
  },
  { ...createCommuter(BERLIN, 3), handle: "jonas", visibility: "followers", modelName: XIAOMI },
  { ...createCommuter(BERLIN, 4), handle: "ines", visibility: "public" },
  {
    ...createCommuter(BERLIN, 5),
    handle: "kai",
    visibility: "followers",
    isPro: true,
    rideAgesDays: [7, 6, 5, 4, 3, 2, 1, 0],
  },
  { ...createCommuter(BERLIN, 0), handle: "theo", visibility: "followers", modelName: NIU },
  { ...createCommuter(BERLIN, 1), handle: "noor", visibility: "private" },
  { ...createCommuter(BERLIN, 2), handle: "luca", visibility: "public", modelName: XIAOMI },
  { ...createCommuter(BERLIN, 3), handle: "emil", visibility: "private", modelName: NIU },
  { ...createCommuter(BERLIN, 4), handle: "yasmin_on_two_wheels", visibility: "followers" },
  { ...createCommuter(HAMBURG, 1), handle: "finn", visibility: "public" },
  { ...createCommuter(HAMBURG, 0), handle: "greta", visibility: "followers", modelName: XIAOMI },
  { ...createCommuter(PARIS, 1), handle: "camille", visibility: "public", modelName: NIU },
];

function createCommunityRiders(city: DemoCity, handles: string): DemoRiderOptions[] {
  const modelNames = [NINEBOT, NIU, XIAOMI];
  return handles.split(" ").map((handle, index) => ({
    ...createCommuter(city, index),
    handle,
    visibility: index % 2 === 0 ? "public" : "followers",
    modelName: modelNames[index % modelNames.length],
  }));
}

/** Riders whom nobody follows. They fill the leaderboards and the heat map. */
export const COMMUNITY_RIDERS = [
  ...createCommunityRiders(BERLIN, "lena oskar tariq zoe matti priya bruno elif hanna nico wattson ida"),
  ...createCommunityRiders(BERLIN, "pavel romy deniz kiez_cruiser vera hugo sofia bela"),
  ...createCommunityRiders(HAMBURG, "ole wiebke piet rosa henrik"),
  ...createCommunityRiders(PARIS, "chloe remi odile pascal zelie"),
];
