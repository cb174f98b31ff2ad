import { projectCoordinate, type Coordinate } from "@kickwatt/core/geo/coordinates";
import { HOUR_MS } from "@kickwatt/core/units/conversions";
import type { SeededRandom } from "../simulator/SeededRandom";
import type { DemoRiderOptions } from "./demoRiders";
import { getCyclicItem } from "./getCyclicItem";
import type { TripLeg } from "./routes/createDemoRecording";
import { createStreetPath, moveAlongHeading } from "./routes/createStreetPath";
import { MIXED_TRIP, type TitledRoute } from "./routes/demoCities";

/** The earliest and latest local start hour, and an upper bound of the duration in hours. */
const SCHEDULE = {
  toWork: { minHour: 7.2, maxHour: 8.8, maxDurationHours: 0.6 },
  toHome: { minHour: 16.5, maxHour: 18.5, maxDurationHours: 0.8 },
  weekend: { minHour: 10, maxHour: 14.5, maxDurationHours: 2 },
};
const ERRAND_PROBABILITY = 0.4;
const ERRAND_TITLES = [
  "Home from climbing",
  "Back from the market",
  "The long way home",
  "Beat the rain",
  "Pizza run",
  null,
  null,
  null,
];
const BUS_SPEED_KMH = 66;

export interface LocalDay {
  startMs: number;
  isWeekend: boolean;
}

interface Trip {
  title: string | null;
  legs: TripLeg[];
}

interface TimeSlot {
  kind: keyof typeof SCHEDULE;
  startedAtMs: number;
}

function drawItem<Item>(random: SeededRandom, items: Item[]): Item {
  return getCyclicItem(items, Math.floor(random.drawBetween(0, items.length)));
}

/** The slots of days whose ride has ended by nowMs. */
function listTimeSlots(random: SeededRandom, days: LocalDay[], nowMs: number): TimeSlot[] {
  return days
    .flatMap(({ startMs, isWeekend }) => {
      const kinds: TimeSlot["kind"][] = isWeekend ? ["weekend"] : ["toWork", "toHome"];
      return kinds.map((kind) => {
        const { minHour, maxHour } = SCHEDULE[kind];
        return { kind, startedAtMs: startMs + random.drawBetween(minHour, maxHour) * HOUR_MS };
      });
    })
    .filter(({ kind, startedAtMs }) => startedAtMs + SCHEDULE[kind].maxDurationHours * HOUR_MS <= nowMs);
}

/** From home to a place 3 to 6 km away, roughly towards work, where the heat map has cells. */
export function drawErrandPath(random: SeededRandom, { commute }: DemoRiderOptions): Coordinate[] {
  const home = getCyclicItem(commute, 0);
  const workOffset = projectCoordinate(home, commute.at(-1) ?? home);
  const heading = Math.atan2(workOffset.y, workOffset.x) + random.drawBetween(-1.2, 1.2);
  const drawNextWaypoint = (from: Coordinate) =>
    moveAlongHeading(from, heading + random.drawBetween(-0.9, 0.9), random.drawBetween(1100, 2000));
  const firstBend = drawNextWaypoint(home);
  const secondBend = drawNextWaypoint(firstBend);
  return createStreetPath([home, firstBend, secondBend, drawNextWaypoint(secondBend)]);
}

/** A rider's commutes and weekend loops on days, oldest first. */
export function planRecentRides(
  random: SeededRandom,
  rider: DemoRiderOptions,
  days: LocalDay[],
  nowMs: number,
): (Trip & TimeSlot)[] {
  const { city, commute, latestLoop, hasMixedTrip } = rider;
  const home = getCyclicItem(commute, 0);

  const createLeg = (path: Coordinate[]) => ({ path, cruiseSpeedKmh: random.drawBetween(22, 27) });
  const createLoop = ({ title, waypoints }: TitledRoute) => ({
    title,
    legs: [createLeg(createStreetPath([home, ...waypoints, home]))],
  });

  function createMixedTrip(): Trip {
    const { title, boardingStop, busWaypoints, alightingStop, finalWaypoints } = MIXED_TRIP;
    const legs = [
      createLeg(createStreetPath([home, boardingStop])),
      { path: [boardingStop, ...busWaypoints, alightingStop], cruiseSpeedKmh: BUS_SPEED_KMH },
      createLeg(createStreetPath([alightingStop, ...finalWaypoints])),
    ];
    return { title, legs };
  }

  function createErrand(): Trip {
    return {
      title: drawItem(random, ERRAND_TITLES),
      legs: [createLeg(drawErrandPath(random, rider).reverse())],
    };
  }

  // latestLoop takes longer than the commute whose slot it may get.
  const slots = listTimeSlots(random, days, latestLoop ? nowMs - HOUR_MS : nowMs);

  function createTrip(slot: TimeSlot): Trip {
    if (latestLoop && slot === slots.at(-1)) return createLoop(latestLoop);
    const isLatestOfKind = slot === slots.filter(({ kind }) => kind === slot.kind).at(-1);
    switch (slot.kind) {
      case "toWork":
        return { title: "To work", legs: [createLeg(createStreetPath(commute))] };
      case "toHome":
        // A recent errand gives every rider new cells.
        if (isLatestOfKind || random.drawChance(ERRAND_PROBABILITY)) return createErrand();
        return { title: null, legs: [createLeg(createStreetPath(commute).reverse())] };
      case "weekend":
        if (hasMixedTrip && isLatestOfKind) return createMixedTrip();
        // Another loop could be longer than latestLoop.
        return latestLoop ? createErrand() : createLoop(drawItem(random, city.loops));
    }
  }

  return slots.map((slot) => ({ ...slot, ...createTrip(slot) }));
}
