// client/app.config.ts declares the same two values.
export const APP_ID = "app.kickwatt";
export const APP_SCHEME = "kickwatt";

/** The path of the link that starts a ride, without a leading slash. Without scooterId the ride uses the selected scooter. */
export function createStartLinkPath(scooterId?: string): string {
  return scooterId ? `link/start?scooter=${scooterId}` : "link/start";
}

/** The link of the widgets. StartRideTileService.kt holds the same value. */
export const APP_START_URL = `${APP_SCHEME}://${createStartLinkPath()}`;
