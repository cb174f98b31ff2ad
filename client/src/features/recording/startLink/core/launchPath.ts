import type { LaunchLink } from "../../../../ports/LaunchLink";

/** Matches the app's scheme and the server's https links. */
const APP_LINK_PATTERN = /^(?:https?:\/\/[^/]+|\w+:\/*)\/(link\/.+)$/;

/** The route that the app opens with. Undefined leaves the choice to the router. A replayed link opens Home. */
export function getLaunchPath(launchLink: LaunchLink | null): string | undefined {
  if (!launchLink) return undefined;
  const [, linkPath = ""] = APP_LINK_PATTERN.exec(launchLink.url ?? "") ?? [];
  return launchLink.isReplayed ? "/" : `/${linkPath}`;
}
