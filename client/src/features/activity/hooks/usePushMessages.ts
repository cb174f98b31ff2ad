import { router } from "expo-router";
import { useEffect } from "react";
import { useRider } from "../../../services/useRider";
import { useServices } from "../../../services/useServices";
import { useNotificationPermission } from "../../../services/useNotificationPermission";
import { rideKeys } from "../../rides/api/rideKeys";
import { activityKeys } from "../api/activity";

/** The router opens a URL with a scheme, or one that starts with "//", in another app. */
const APP_PATH_PATTERN = /^\/(?!\/)/;
const RIDE_PATH_PATTERN = /^\/rides\/([^/?]+)/;

/**
 * While notifications are allowed, registers the phone and schedules the background check for activity.
 * Refreshes what a message is about, and opens a tapped one.
 */
export function usePushMessages(): void {
  const { push, backgroundTask, crashReporter } = useServices();
  const { queryClient } = useRider();
  const { permission } = useNotificationPermission();

  useEffect(() => {
    if (permission === "granted") push.register().catch(crashReporter.reportError);
    if (permission) backgroundTask.setIsScheduled(permission === "granted").catch(crashReporter.reportError);
  }, [permission, push, backgroundTask, crashReporter]);

  useEffect(
    () =>
      push.onMessage(({ path, isOpened }) => {
        const rideId = RIDE_PATH_PATTERN.exec(path)?.[1];
        if (rideId) void queryClient.invalidateQueries({ queryKey: rideKeys.detail(rideId) });
        void queryClient.invalidateQueries({ queryKey: activityKeys.all });
        if (isOpened && APP_PATH_PATTERN.test(path)) router.navigate(path);
      }),
    [push, queryClient],
  );
}
