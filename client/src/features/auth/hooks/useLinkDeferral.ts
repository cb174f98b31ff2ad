import { useGlobalSearchParams, usePathname } from "expo-router";
import { useEffect, useState } from "react";
import { useServices } from "../../../services/useServices";
import { getLinkPath } from "../../recording/startLink/core/launchPath";
import { useSessionManager } from "./useSession";

/** Every link except the sign-in link needs a signed-in rider. */
const RIDER_LINK_PATTERN = /^\/link\/(?!sign-in\b)/;

/** Stores a link that the navigator's guards refuse, so that DeferredLinkRedirect opens it after sign-in. */
export function useLinkDeferral(): void {
  const { links } = useServices();
  const session = useSessionManager();
  const pathname = usePathname();
  const params = useGlobalSearchParams<Record<string, string>>();
  // The first render still has the route that the app was launched with.
  const [launchPath] = useState(() => `${pathname}?${new URLSearchParams(params)}`);

  useEffect(() => {
    function deferLink(path: string) {
      const isSignedIn = session.store.getState().status === "signedIn";
      if (!isSignedIn && RIDER_LINK_PATTERN.test(path)) session.progress.deferLink(path);
    }
    deferLink(launchPath);
    return links.onLinkOpened((url) => deferLink(getLinkPath(url)));
  }, [launchPath, links, session]);
}
