import type { Profile } from "../schemas/profile";

/** Every paid feature. The app's locks and the server's pro_required errors both name one of these. */
export const PRO_FEATURES = [
  "multipleScooters",
  "longHistory",
  "analytics",
  "gpxExport",
  "extendedLeaderboards",
  "heatMap",
  "customMaintenance",
  "costTracking",
  "documents",
  "highContrastTheme",
  "customRideScreen",
] as const;

export type ProFeature = (typeof PRO_FEATURES)[number];

/** How long a ride stays in lists and feeds, by its owner's tier. */
export const HISTORY_DAYS = { free: 14, pro: 180 } as const;

/** Also compares proUntil with nowMs, because a profile cached on the phone can outlive its entitlement. */
export function hasProAccess(
  { isPro, proUntil }: Pick<Profile, "isPro" | "proUntil">,
  nowMs: number,
): boolean {
  return isPro && proUntil !== null && Date.parse(proUntil) > nowMs;
}
