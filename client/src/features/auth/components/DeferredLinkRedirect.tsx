import { router, usePathname } from "expo-router";
import { useEffect } from "react";
import { addStartConfirmation } from "../../recording/startLink/core/launchPath";
import { useIsNewRider, useSessionManager } from "../hooks/useSession";

/** Opens the link that arrived before sign-in, once Garage setup has closed and Home is in front. */
export function DeferredLinkRedirect() {
  const { progress } = useSessionManager();
  const isNewRider = useIsNewRider();
  const isHomeInFront = usePathname() === "/";
  useEffect(() => {
    const path = progress.getDeferredLinkPath();
    if (path === null || isNewRider || !isHomeInFront) return;
    progress.clearDeferredLink();
    router.push(addStartConfirmation(path));
  }, [progress, isNewRider, isHomeInFront]);
  return null;
}
