import type { RideVolts } from "@kickwatt/core/schemas/volt";
import { useState, type ReactNode } from "react";
import { VoltsSheet } from "../components/VoltsSheet";

/**
 * Render voltsSheet outside any virtualized list. Following a giver adds rides to the feed, which can recycle the
 * row that opened the sheet.
 */
export function useVoltsSheet(): { voltsSheet: ReactNode; openVoltsSheet: (ride: RideVolts) => void } {
  const [ride, setRide] = useState<RideVolts | null>(null);
  return {
    voltsSheet: ride && <VoltsSheet rideId={ride.id} cachedRide={ride} onClose={() => setRide(null)} />,
    openVoltsSheet: setRide,
  };
}
