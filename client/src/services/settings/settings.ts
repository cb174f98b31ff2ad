import type { Language } from "@kickwatt/core/schemas/auth";
import type { ThemeName } from "../../theme/tokens";
import { DEFAULT_RIDE_TILES, type RideTileKind } from "./rideTiles";

export const NOTIFICATION_KINDS = ["volts", "follows", "maintenance", "forgottenRide", "trial"] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const RIDE_VIEWS = ["gauge", "digits", "map"] as const;
export type RideView = (typeof RIDE_VIEWS)[number];

/** A rider's preferences on this phone. */
export interface Settings {
  theme: ThemeName | "system";
  language: Language | "system";
  isHapticsEnabled: boolean;
  areTonesEnabled: boolean;
  /** Null when the alert is off. */
  speedAlertKmh: number | null;
  mutedNotifications: NotificationKind[];
  /** The scooter for the next ride. Null selects the most recently used one. */
  selectedScooterId: string | null;
  rideTiles: RideTileKind[];
  isShortcutHintDismissed: boolean;
  rideView: RideView;
  /** Gives the Ride screen the light theme, whatever theme is. */
  isRideScreenLight: boolean;
  /** The touch lock is on while this ride runs. */
  touchLockedRideId: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  theme: "dark",
  language: "system",
  isHapticsEnabled: true,
  areTonesEnabled: false,
  speedAlertKmh: null,
  mutedNotifications: [],
  selectedScooterId: null,
  rideTiles: DEFAULT_RIDE_TILES,
  isShortcutHintDismissed: false,
  rideView: "gauge",
  isRideScreenLight: false,
  touchLockedRideId: null,
};
