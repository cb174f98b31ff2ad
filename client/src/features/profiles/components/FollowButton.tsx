// SCAFFOLD(friends)
import type { FollowState } from "@kickwatt/core/schemas/follow";
/** The Follow / Requested / Following chip of a list row. */
export function FollowButton(_props: { profileId: string; handle: string; followState: FollowState }) {
  return null;
}
