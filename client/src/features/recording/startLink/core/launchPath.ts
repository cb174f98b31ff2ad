import { createStartLinkPath } from "@kickwatt/core/links/startLink";
import type { LaunchLink } from "../../../../ports/LinkService";

/** Matches the app's scheme and the server's https links. */
const APP_LINK_PATTERN = /^(?:https?:\/\/[^/]+|\w+:\/*)\/(link\/.+)$/;

/** The route of a /link/ URL, or Home for any other url. */
export function getLinkPath(url: string): string {
  const [, linkPath = ""] = APP_LINK_PATTERN.exec(url) ?? [];
  return `/${linkPath}`;
}

/** The route that the app opens with. Undefined leaves the choice to the router. A replayed link opens Home. */
export function getLaunchPath(launchLink: LaunchLink | null): string | undefined {
  if (!launchLink) return undefined;
  return launchLink.isReplayed ? "/" : getLinkPath(launchLink.url ?? "");
}

export function isStartLinkPath(path: string): boolean {
  return path.split("?")[0] === `/${createStartLinkPath()}`;
}

/** Makes a start link ask before it starts the ride. Returns any other path unchanged. */
export function addStartConfirmation(path: string): string {
  if (!isStartLinkPath(path)) return path;
  return `${path}${path.includes("?") ? "&" : "?"}confirm=true`;
}
