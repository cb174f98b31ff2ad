// SCAFFOLD(friends)

/** The Accept chip and the decline button of a follow request. */
export function FollowRequestActions(_props: { profileId: string; handle: string }) {
  return null;
}
