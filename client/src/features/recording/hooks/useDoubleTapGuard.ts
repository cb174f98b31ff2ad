import { useEffect, useState } from "react";

/** A bump in the road turns one tap into two. */
export const DOUBLE_TAP_INTERVAL_MS = 500;

/** areTapsBlocked is true for a moment after blockTaps, and after mounting if isBlockedOnMount. */
export function useDoubleTapGuard({ isBlockedOnMount = false } = {}) {
  const [areTapsBlocked, setAreTapsBlocked] = useState(isBlockedOnMount);
  useEffect(() => {
    if (!areTapsBlocked) return;
    const timer = setTimeout(() => setAreTapsBlocked(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [areTapsBlocked]);
  return { areTapsBlocked, blockTaps: () => setAreTapsBlocked(true) };
}
