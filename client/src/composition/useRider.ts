import type { Profile } from "@kickwatt/core/schemas/profile";
import { createContext, useContext } from "react";
import { useStore } from "zustand";
import type { RiderServices } from "./createRiderServices";

export const RiderContext = createContext<RiderServices | null>(null);

export function useRider(): RiderServices {
  const rider = useContext(RiderContext);
  if (!rider) throw new Error("useRider was called outside the (rider) route group");
  return rider;
}

/** The signed-in rider's profile. It is available offline. */
export function useProfile(): Profile {
  return useStore(useRider().profileStore);
}
