import type { RidePoint } from "@kickwatt/core/schemas/ride";

/** Only "granted" allows a ride: precise location is permitted and switched on. "undetermined" can be requested. */
export type LocationAccess = "granted" | "undetermined" | "denied" | "approximate" | "servicesOff";

export type LocationFix = Omit<RidePoint, "accelMag">;

/** The platform keeps a background task alive until the promise settles. */
export type FixHandler = (fixes: LocationFix[]) => Promise<void>;

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system prompt when the platform still allows one. */
  requestAccess(): Promise<LocationAccess>;
  /** Opens the system page on which the rider can correct this access. */
  openSettings(access: LocationAccess): Promise<void>;
  /** Must be called while the entry module loads, because a headless start delivers fixes at once. */
  setFixHandler(handler: FixHandler): void;
  /** Receives fixes in the foreground ahead of the fix handler, on a platform that can delay its batches. */
  setDisplayFixHandler(handler: (fix: LocationFix) => void): void;
  /** notification is the text of Android's foreground service. Safe to repeat. */
  startTracking(notification: { title: string; body: string }): Promise<void>;
  /** Safe to call when nothing is tracked. */
  stopTracking(): Promise<void>;
}
