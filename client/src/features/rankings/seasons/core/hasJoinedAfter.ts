import type { Profile } from "@kickwatt/core/schemas/profile";
import type { Season } from "@kickwatt/core/schemas/season";

export function hasJoinedAfter(profile: Profile, season: Season): boolean {
  return Date.parse(profile.createdAt) >= Date.parse(season.endsAt);
}
