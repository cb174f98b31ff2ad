/** The path of the link that opens a rider's profile, without a leading slash. A handle needs no URL encoding. */
export function createProfileLinkPath(handle: string): string {
  return `link/rider?handle=${handle}`;
}
