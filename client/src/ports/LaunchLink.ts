/** The link with which the system opened the app. */
export interface LaunchLink {
  url: string | null;
  /** True when the system delivered an old link again, as Android does when it recreates an activity. */
  isReplayed: boolean;
}
