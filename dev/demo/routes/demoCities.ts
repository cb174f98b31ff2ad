import type { Coordinate } from "@kickwatt/core/geo/coordinates";
import { CITY_IDS } from "../demoAccounts";

export interface TitledRoute {
  title: string;
  waypoints: Coordinate[];
}

export interface DemoCity {
  cityId: number;
  /** Waypoints from a home to a workplace. Few enough that each has the 5 riders that the heat map needs. */
  commutes: Coordinate[][];
  /** A weekend ride leads from home along one of these and back. */
  loops: TitledRoute[];
}

/** Parses "lat,lon lat,lon …". */
function parseWaypoints(text: string): Coordinate[] {
  return text.split(" ").map((pair) => {
    const [lat, lon] = pair.split(",");
    return { lat: Number(lat), lon: Number(lon) };
  });
}

function createLoops(waypointsByTitle: Record<string, string>): TitledRoute[] {
  return Object.entries(waypointsByTitle).map(([title, text]) => ({
    title,
    waypoints: parseWaypoints(text),
  }));
}

export const BERLIN: DemoCity = {
  cityId: CITY_IDS.berlin,
  commutes: [
    "52.511,13.462 52.516,13.454 52.519,13.428 52.522,13.413 52.517,13.402 52.517,13.389 52.522,13.387",
    "52.541,13.424 52.532,13.412 52.530,13.401 52.526,13.387 52.511,13.390 52.509,13.375",
    "52.487,13.430 52.499,13.418 52.504,13.410 52.511,13.402 52.516,13.409 52.523,13.414",
    "52.527,13.336 52.524,13.352 52.526,13.369 52.532,13.387 52.532,13.399 52.540,13.410",
    "52.491,13.352 52.499,13.362 52.507,13.370 52.510,13.377 52.511,13.399 52.514,13.419",
    "52.549,13.357 52.540,13.370 52.531,13.383 52.520,13.388 52.507,13.391",
  ].map(parseWaypoints),
  loops: createLoops({
    "Tiergarten loop": "52.516,13.377 52.519,13.360 52.514,13.337 52.509,13.351 52.511,13.373",
    "Along the Spree": "52.514,13.420 52.503,13.445 52.493,13.462 52.494,13.440 52.503,13.420",
    "Coffee at Mauerpark": "52.528,13.432 52.540,13.438 52.549,13.414 52.543,13.403 52.533,13.398",
    "Canal lap": "52.506,13.368 52.498,13.388 52.496,13.420 52.489,13.408 52.492,13.378",
  }),
};

export const HAMBURG: DemoCity = {
  cityId: CITY_IDS.hamburg,
  commutes: [
    "53.553,9.925 53.549,9.945 53.550,9.969 53.547,9.990 53.541,10.000",
    "53.596,10.000 53.583,10.013 53.569,10.027 53.553,10.008",
  ].map(parseWaypoints),
  loops: createLoops({
    "Around the Alster": "53.558,9.997 53.570,9.999 53.580,9.999 53.579,10.009 53.567,10.017 53.558,10.006",
  }),
};

export const PARIS: DemoCity = {
  cityId: CITY_IDS.paris,
  commutes: [
    "48.874,2.385 48.867,2.364 48.872,2.340 48.870,2.325 48.875,2.305",
    "48.848,2.397 48.853,2.369 48.858,2.348 48.863,2.335 48.871,2.332",
  ].map(parseWaypoints),
  loops: createLoops({
    "Les quais de la Seine": "48.853,2.360 48.859,2.338 48.864,2.320 48.860,2.314 48.853,2.338 48.849,2.357",
  }),
};

export const TEMPELHOF_LOOP: TitledRoute = {
  title: "Around Tempelhofer Feld",
  waypoints: parseWaypoints(
    "52.481,13.425 52.4765,13.419 52.472,13.4195 52.4685,13.416 52.467,13.409 52.4672,13.398 52.469,13.390 52.473,13.387 52.477,13.389 52.4795,13.395 52.4825,13.399 52.485,13.386 52.498,13.389 52.496,13.419",
  ),
};

/** Scooter, bus, scooter. It continues from a home in Berlin. */
export const MIXED_TRIP = {
  title: "Out to the lake",
  boardingStop: { lat: 52.526, lon: 13.447 },
  busWaypoints: parseWaypoints("52.533,13.475 52.535,13.497 52.535,13.520"),
  alightingStop: { lat: 52.556, lon: 13.508 },
  finalWaypoints: parseWaypoints("52.549,13.487 52.554,13.465"),
};
