import type { ActivityEvent } from "@kickwatt/core/schemas/activity";
import { SECOND_MS } from "@kickwatt/core/units/conversions";
import { focusManager, type QueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { useRider } from "../../../services/useRider";
import { useServices } from "../../../services/useServices";
import { achievementKeys } from "../../achievements/api/achievements";
import { riderKeys } from "../../follows/api/riders";
import { useIsRideRunning } from "../../recording/hooks/useLiveRide";
import { rideKeys } from "../../rides/api/rideKeys";
import { voltKeys } from "../../volts/api/voltGivers";
import { activityKeys, useUnreadActivity } from "../api/activity";
import { claimNewEvents } from "../claimNewEvents";
import { useAnnouncementToast } from "./useAnnouncementToast";

const POLL_INTERVAL_MS = 10 * SECOND_MS;

function invalidateAffectedQueries(queryClient: QueryClient, events: ActivityEvent[]): void {
  // An accepted request changes most responses, and so does the ride behind a badge, which another phone may have sent.
  if (events.some(({ kind }) => kind === "followAccepted" || kind === "badge")) {
    return void queryClient.invalidateQueries();
  }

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
  const { crashReporter } = useServices();
  const { profileId, queryClient } = useRider();
  const showAnnouncement = useAnnouncementToast();
  const isRideRunning = useIsRideRunning();
  const { data, dataUpdatedAt } = useUnreadActivity({
    pollIntervalMs: isRideRunning ? undefined : POLL_INTERVAL_MS,
  });

  const announceNewEvents = useEffectEvent(async (unreadEvents: ActivityEvent[]) => {
    const newEvents = await claimNewEvents(profileId, unreadEvents);
    if (newEvents.length === 0) return;
    invalidateAffectedQueries(queryClient, newEvents);
    await showAnnouncement(newEvents);
  });

  // A response that arrives in the background is left to the background task, or to the next poll.
  useEffect(() => {
    if (!data || isRideRunning || !focusManager.isFocused()) return;
    announceNewEvents(data.events).catch(crashReporter.reportError);
  }, [data, dataUpdatedAt, isRideRunning, crashReporter]);
}
