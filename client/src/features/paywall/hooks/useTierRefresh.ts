import { useEffect } from "react";
import { useProfile, useRider } from "../../../services/useRider";

/** A longer setTimeout delay overflows and fires at once. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** Locks Pro features at proUntil, offline too, and refetches every query when the tier changes. */
export function useTierRefresh(): void {
  const { profileStore, queryClient } = useRider();
  const { proUntil } = useProfile();

  useEffect(
    () =>
      profileStore.subscribe((profile, previousProfile) => {
        if (profile.isPro !== previousProfile.isPro) void queryClient.invalidateQueries();
      }),
    [profileStore, queryClient],
  );

  useEffect(() => {
    if (proUntil === null) return;
    const remainingMs = Date.parse(proUntil) - Date.now();
    if (remainingMs > MAX_TIMEOUT_MS) return;
    const timer = setTimeout(() => profileStore.setState({ isPro: false }), remainingMs);
    return () => clearTimeout(timer);
  }, [profileStore, proUntil]);
}
