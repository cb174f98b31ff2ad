import type { RideVolts } from "@kickwatt/core/schemas/volt";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { deriveRideVolts } from "../core/voltState";
import { useStoredVolts } from "./useStoredVolts";

export interface DisplayedVolts extends RideVolts {
  /** "queued" while the rider's volt waits for a connection or a retry. During its first request it is "given". */
  ownVoltStatus: "none" | "queued" | "given";
}

export function useRideVolts(ride: RideVolts): DisplayedVolts {
  const { snapshot, intent } = useStoredVolts(ride.id);
  const isOnline = useIsOnline();
  const volts = deriveRideVolts(ride, { snapshot, intent });
  if (!volts.hasVolted) return { ...volts, ownVoltStatus: "none" };
  const isQueued = intent && (intent.hasFailed || !isOnline);
  return { ...volts, ownVoltStatus: isQueued ? "queued" : "given" };
}
