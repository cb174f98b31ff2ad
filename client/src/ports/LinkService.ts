/** The link with which the system opened the app. */
export interface LaunchLink {
  url: string | null;
  /** True when the system delivered an old link again, as Android does when it recreates an activity. */
  isReplayed: boolean;
}

export interface LinkService {
  /** Null where the router reads the launch URL itself. */
  getLaunchLink(): LaunchLink | null;
  /**
   * Reports each link that the system hands to the mounted router. The launch link and every reported link count as
   * handled, and a later mount does not open them again. Returns the unsubscribe function.
   */
  onLinkOpened(listener: (url: string) => void): () => void;
}
