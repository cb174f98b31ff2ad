import type { FollowState } from "@kickwatt/core/schemas/follow";

/** Selects a follow button's text under "follow" in the profiles namespace. */
export function getFollowLabelKey(followState: FollowState, isFollower: boolean): FollowState | "followBack" {
  return followState === "none" && isFollower ? "followBack" : followState;
}
