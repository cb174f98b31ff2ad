// SCAFFOLD(activity)
import type { EarnedBadge } from "@kickwatt/core/schemas/badge";
/** A wrapping row of badge artwork with names. */
export function BadgeList(_props: { badges: EarnedBadge[] }) {
  return null;
}
