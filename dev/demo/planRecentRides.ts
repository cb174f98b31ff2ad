import type { Coordinate } from "@kickwatt/core/geo/coordinates";
import { HOUR_MS } from "@kickwatt/core/units/conversions";
import type { SeededRandom } from "../simulator/SeededRandom";
import type { DemoRiderOptions } from "./demoRiders";
import { getCyclicItem } from "./getCyclicItem";
import type { TripLeg } from "./routes/createDemoRecording";
import { createStreetPath } from "./routes/createStreetPath";
import { MIXED_TRIP, type TitledRoute } from "./routes/demoCities";

/** The earliest and latest local start hour, and an upper bound of the duration in hours. */
const SCHEDULE = {
  toWork: { minHour: 7.2, maxHour: 8.8, maxDurationHours: 0.6 },
  toHome: { minHour: 16.5, maxHour: 18.5, maxDurationHours: 0.8 },
  weekend: { minHour: 10, maxHour: 14.5, maxDurationHours: 2 },
};
const ERRAND_PROBABILITY = 0.4;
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

/** From home to one of the places along the city's loops. */
export function drawErrandPath(random: SeededRandom, { city, commute }: DemoRiderOptions): Coordinate[] {
  const places = city.loops.flatMap((loop) => loop.waypoints);
  return createStreetPath([...commute.slice(0, 3), drawItem(random, places)]);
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

  function createShortTrip(kind: TimeSlot["kind"]): Trip {
    if (kind === "toWork") return { title: "To work", legs: [createLeg(createStreetPath(commute))] };
    const path = random.drawChance(ERRAND_PROBABILITY)
      ? drawErrandPath(random, rider)
      : createStreetPath(commute);
    return { title: null, legs: [createLeg(path.reverse())] };
  }

  // latestLoop takes longer than the commute whose slot it may get.
  const slots = listTimeSlots(random, days, latestLoop ? nowMs - HOUR_MS : nowMs);
  const mixedTripSlot = hasMixedTrip && slots.filter((slot) => slot.kind === "weekend").at(-1);
  return slots.map((slot) => {
    if (latestLoop && slot === slots.at(-1)) return { ...slot, ...createLoop(latestLoop) };
    if (slot === mixedTripSlot) return { ...slot, ...createMixedTrip() };
    // Another loop could be longer than latestLoop.
    if (slot.kind !== "weekend" || latestLoop) return { ...slot, ...createShortTrip(slot.kind) };
    return { ...slot, ...createLoop(drawItem(random, city.loops)) };
  });
}
