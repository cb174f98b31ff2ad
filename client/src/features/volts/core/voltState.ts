import type { RideVolts, VoltState } from "@kickwatt/core/schemas/volt";

/** What the rider last asked for, until the server has answered it. */
export interface VoltIntent {
  hasVolted: boolean;
  /** Names the ride in a refusal, which can arrive long after the tap. */
  ownerHandle: string;
  /** Set once a request has failed, while the intent waits for a retry. */
  hasFailed?: boolean;
}

export interface VoltSnapshot {
  /** A higher version is a later state of the server. */
  version: number;
  /** The response to a volt has no recentVoltGivers. */
  volts: VoltState & Partial<Pick<RideVolts, "recentVoltGivers">>;
}

/** What the phone holds about a ride's volts besides the cached copies of the ride. */
export interface StoredVolts {
  snapshot: VoltSnapshot | undefined;
  intent: VoltIntent | undefined;
}

/** The volts to display. The rider's own volt counts once, whether or not the server has counted it yet. */
export function deriveRideVolts(cachedRide: RideVolts, { snapshot, intent }: StoredVolts): RideVolts {
  const ride = { ...cachedRide, ...snapshot?.volts };
  if (!intent || intent.hasVolted === ride.hasVolted) return ride;
  return { ...ride, hasVolted: intent.hasVolted, voltCount: ride.voltCount + (intent.hasVolted ? 1 : -1) };
}
