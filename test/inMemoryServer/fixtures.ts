import { randomUUID } from "node:crypto";
import type { City } from "@kickwatt/core/schemas/city";
import type { Page } from "@kickwatt/core/schemas/common";
import type { Profile } from "@kickwatt/core/schemas/profile";
import type { Ride } from "@kickwatt/core/schemas/ride";
import type { Scooter, ScooterModel } from "@kickwatt/core/schemas/scooter";

export const BERLIN: City = {
  id: 2950159,
  name: "Berlin",
  region: "Berlin",
  countryCode: "DE",
  timeZone: "Europe/Berlin",
};

export const MAX_G30: ScooterModel = {
  id: randomUUID(),
  brand: "Segway-Ninebot",
  model: "Max G30",
  ratedTopSpeedKmh: 30,
};
export const XIAOMI_PRO_2: ScooterModel = {
  id: randomUUID(),
  brand: "Xiaomi",
  model: "Mi Electric Scooter Pro 2",
  ratedTopSpeedKmh: 25,
};

export function createTestPage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

export function createTestProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: randomUUID(),
    email: `${overrides.handle ?? "robin"}@example.com`,
    hasPassword: false,
    handle: "robin",
    cityId: BERLIN.id,
    city: BERLIN.name,
    countryCode: BERLIN.countryCode,
    timeZone: BERLIN.timeZone,
    units: "km",
    visibility: "private",
    isPro: false,
    proUntil: overrides.isPro ? "2099-01-01T00:00:00.000Z" : null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function createTestScooter(overrides: Partial<Scooter> = {}): Scooter {
  return {
    id: randomUUID(),
    ownerId: randomUUID(),
    modelId: MAX_G30.id,
    model: MAX_G30,
    nickname: "Commuter",
    maxSpeedKmh: (overrides.model ?? MAX_G30).ratedTopSpeedKmh,
    odometerStartKm: 0,
    totalDistanceKm: overrides.odometerStartKm ?? 0,
    active: true,
    warrantyEnd: null,
    nfcTagId: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

/** A verified 5 km ride that ended 45 minutes ago. */
export function createTestRide(overrides: Partial<Ride> = {}): Ride {
  return {
    id: randomUUID(),
    ownerId: randomUUID(),
    ownerHandle: "mara",
    scooterId: randomUUID(),
    scooterModelName: "Segway-Ninebot Max G30",
    title: null,
    city: BERLIN.name,
    isHiddenFromOthers: false,
    excludedRanges: [],
    startedAt: new Date(Date.now() - 3_600_000).toISOString(),
    endedAt: new Date(Date.now() - 2_700_000).toISOString(),
    status: "verified",
    rejectReason: null,
    distanceM: 5000,
    movingSeconds: 900,
    topSpeedKmh: 25,
    avgSpeedKmh: 20,
    elevGainM: 12,
    isTopSpeedRanked: true,
    unrankedReason: null,
    isSeasonRanked: true,
    isSeasonClosed: false,
    newCellCount: 0,
    highlights: null,
    weather: null,
    trimmedPolyline: null,
    isRouteHidden: false,
    voltCount: 0,
    hasVolted: false,
    recentVoltGivers: [],
    deleted: false,
    ...overrides,
  };
}
