// SCAFFOLD(activity)

/** A visible profile's earned badges, with their section header. */
export function ProfileBadges(_props: { profileId: string }) {
  return null;
}
