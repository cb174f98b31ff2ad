import type { RideSummary } from "../../../services/localRides/localRide";

export const rideKeys = {
  list: ["rides"],
  details: ["ride"],
  detail: (rideId: string) => ["ride", rideId] as const,
  analysis: (rideId: string) => ["rideAnalysis", rideId] as const,
  track: ({ id, excludedRanges, metrics }: RideSummary) =>
    ["rideTrack", id, excludedRanges, metrics] as const,
} as const;

export const localRideKeys = {
  all: ["localRides"],
  list: (historyDays: number) => ["localRides", historyDays] as const,
  detail: (rideId: string) => ["localRides", rideId] as const,
} as const;
