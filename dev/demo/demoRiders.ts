import type { Coordinate } from "@kickwatt/core/geo/coordinates";
import { BERLIN_CENTRE } from "../simulator/SimulatedScooter";
import { CITY_IDS, type RiderOptions } from "./demoAccounts";
import { TEST_LOGIN_HANDLES } from "./testLogins";

const BERLIN = { cityId: CITY_IDS.berlin, cityCentre: BERLIN_CENTRE };
const HAMBURG = { cityId: CITY_IDS.hamburg, cityCentre: { lat: 53.556, lon: 10.0 } };
const PARIS = { cityId: CITY_IDS.paris, cityCentre: { lat: 48.857, lon: 2.352 } };

const NINEBOT = "Segway-Ninebot Max G2";
const NIU = "NIU KQi3 Pro";
const XIAOMI = "Xiaomi Mi Electric Scooter Pro 2";

export interface DemoRiderOptions extends RiderOptions {
  cityCentre: Coordinate;
}

export const DEMO_RIDERS: DemoRiderOptions[] = [
  {
    ...BERLIN,
    handle: TEST_LOGIN_HANDLES.free,
    visibility: "followers",
    modelName: XIAOMI,
    nickname: "Daily",
    odometerStartKm: 420,
  },
  { ...BERLIN, handle: TEST_LOGIN_HANDLES.pro, visibility: "followers", isPro: true, odometerStartKm: 950 },
  { ...BERLIN, handle: "mara", visibility: "public", modelName: NIU, isPro: true },
  { ...BERLIN, handle: "jonas", visibility: "followers", modelName: XIAOMI },
  { ...BERLIN, handle: "ines", visibility: "public" },
  { ...BERLIN, handle: "kai", visibility: "followers", isPro: true },
  { ...BERLIN, handle: "theo", visibility: "followers", modelName: NIU },
  { ...BERLIN, handle: "noor", visibility: "private" },
  { ...BERLIN, handle: "luca", visibility: "public", modelName: XIAOMI },
  { ...BERLIN, handle: "emil", visibility: "private", modelName: NIU },
  { ...BERLIN, handle: "yasmin_on_two_wheels", visibility: "followers" },
  { ...HAMBURG, handle: "finn", visibility: "public" },
  { ...HAMBURG, handle: "greta", visibility: "followers", modelName: XIAOMI },
  { ...PARIS, handle: "camille", visibility: "public", modelName: NIU },
];

function createCommunityRiders(city: typeof BERLIN, handles: string): DemoRiderOptions[] {
  const modelNames = [NINEBOT, NIU, XIAOMI];
  return handles.split(" ").map((handle, index) => ({
    ...city,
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
