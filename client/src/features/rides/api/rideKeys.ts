export const rideKeys = {
  list: ["rides"],
  details: ["ride"],
  detail: (rideId: string) => ["ride", rideId] as const,
  track: (rideId: string) => ["rideTrack", rideId] as const,
} as const;

export const localRideKeys = {
  all: ["localRides"],
  list: (historyDays: number) => ["localRides", historyDays] as const,
  detail: (rideId: string) => ["localRides", rideId] as const,
} as const;
