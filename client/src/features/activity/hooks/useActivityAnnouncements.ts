import type { ActivityEvent } from "@kickwatt/core/schemas/activity";
import { SECOND_MS } from "@kickwatt/core/units/conversions";
import type { QueryClient } from "@tanstack/react-query";
import { router, usePathname } from "expo-router";
import UserPlus from "lucide-react-native/icons/user-plus";
import Zap from "lucide-react-native/icons/zap";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { showToast, type ToastAppearance } from "../../../components/showToast";
import { useRider } from "../../../services/useRider";
import { useFormatters } from "../../../services/useFormatters";
import { useHaptics } from "../../../services/useHaptics";
import { useStoredTimeMs } from "../../../services/useStoredTimeMs";
import { useIsRideRunning } from "../../recording/hooks/useLiveRide";
import { useSetting } from "../../../services/settings/useSetting";
import { achievementKeys } from "../../achievements/api/achievements";
import { riderKeys } from "../../follows/api/riders";
import { rideKeys } from "../../rides/api/rideKeys";
import { voltKeys } from "../../volts/api/voltGivers";
import { activityKeys, useUnreadActivity } from "../api/activity";
import { createAnnouncement, type Announcement } from "../core/activityMessages";

const POLL_INTERVAL_MS = 10 * SECOND_MS;

const TOAST_APPEARANCES: Record<Announcement["kind"], ToastAppearance> = {
  volts: { icon: Zap, tone: "volt" },
  follows: { icon: UserPlus, tone: "primary" },
};

function invalidateAffectedQueries(queryClient: QueryClient, events: ActivityEvent[]): void {
  const rideIds = new Set(events.flatMap((event) => (event.kind === "volt" ? event.rideId : [])));
  const keysOfRides = [...rideIds].flatMap((rideId) => [rideKeys.detail(rideId), voltKeys.givers(rideId)]);
  for (const queryKey of [
    activityKeys.list,
    riderKeys.all,
    achievementKeys.all,
    rideKeys.list,
    ...keysOfRides,
  ]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

/** Polls for activity, and announces each new event once. During a ride it does neither. */
export function useActivityAnnouncements(): void {
  const { t } = useTranslation("activity");
  const { formatDistanceLabel } = useFormatters();
  const { queryClient } = useRider();
  const playHaptic = useHaptics();
  const [mutedKinds] = useSetting("mutedNotifications");
  const isActivityOpen = usePathname() === "/activity";
  const isRideRunning = useIsRideRunning();
  const events = useUnreadActivity({ pollIntervalMs: isRideRunning ? undefined : POLL_INTERVAL_MS }).data
    ?.events;
  const [announcedUntilMs, storeAnnouncedUntilMs] = useStoredTimeMs("activityAnnouncedUntil");

  const announceEvents = useEffectEvent((newEvents: ActivityEvent[]) => {
    storeAnnouncedUntilMs(Math.max(0, ...newEvents.map((event) => Date.parse(event.occurredAt))));
    // After the first sign-in on a phone, the bell alone shows the backlog.
    if (announcedUntilMs === null) return;
    invalidateAffectedQueries(queryClient, newEvents);

    const announcement = createAnnouncement(newEvents, mutedKinds, { t, formatDistanceLabel });
    if (!announcement || isActivityOpen) return;
    const { kind, message, path } = announcement;
    showToast(message, { ...TOAST_APPEARANCES[kind], onPress: () => router.navigate(path) });
    if (kind === "volts") playHaptic("volt");
  });

  useEffect(() => {
    if (events === undefined || announcedUntilMs === undefined || isRideRunning) return;
    const newEvents = events.filter((event) => Date.parse(event.occurredAt) > (announcedUntilMs ?? 0));
    if (newEvents.length > 0 || announcedUntilMs === null) announceEvents(newEvents);
  }, [events, announcedUntilMs, isRideRunning]);
}
