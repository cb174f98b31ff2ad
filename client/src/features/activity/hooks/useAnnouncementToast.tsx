import type { ActivityEvent } from "@kickwatt/core/schemas/activity";
import type { VoltBackRide } from "@kickwatt/core/schemas/volt";
import { usePathname } from "expo-router";
import { useTranslation } from "react-i18next";
import { reportUnexpectedError } from "../../../api/backgroundRequests";
import { showCustomToast } from "../../../components/showToast";
import { useSetting } from "../../../services/settings/useSetting";
import { useFormatters } from "../../../services/useFormatters";
import { useHaptics } from "../../../services/useHaptics";
import { RiderContext, useRider } from "../../../services/useRider";
import { useRideTitleFormatter } from "../../../services/useRideTitleFormatter";
import { useServices } from "../../../services/useServices";
import { useGiverPageFetcher } from "../../volts/api/voltGivers";
import { useVoltQueue, VoltQueueContext } from "../../volts/hooks/useVoltQueue";
import { AnnouncementCard } from "../components/AnnouncementCard";
import { createAnnouncement, stripMarkup, type Announcement } from "../core/activityMessages";

/** Returns the function that shows one toast for new events. On the Activity screen it shows none. */
export function useAnnouncementToast(): (events: ActivityEvent[]) => Promise<void> {
  const { t } = useTranslation("activity");
  const { formatDistanceLabel } = useFormatters();
  const formatRideTitle = useRideTitleFormatter();
  const { crashReporter } = useServices();
  const rider = useRider();
  const voltQueue = useVoltQueue();
  const fetchGiverPage = useGiverPageFetcher();
  const playHaptic = useHaptics();
  const [mutedKinds] = useSetting("mutedNotifications");
  const isActivityOpen = usePathname() === "/activity";

  async function findVoltBackRide({ voltedRideId, handle }: Announcement): Promise<VoltBackRide | null> {
    if (voltedRideId === null) return null;
    try {
      const { items: givers } = await fetchGiverPage(voltedRideId);
      return givers.find((giver) => giver.handle === handle)?.latestRide ?? null;
    } catch (error) {
      reportUnexpectedError(crashReporter, error);
      return null;
    }
  }

  return async (events) => {
    const announcement = createAnnouncement(events, mutedKinds, { t, formatDistanceLabel, formatRideTitle });
    if (!announcement || isActivityOpen) return;
    const latestRide = await findVoltBackRide(announcement);

    // The root toast host is mounted above the rider's contexts. The key restarts the burst.
    showCustomToast(
      stripMarkup(announcement.markup),
      <RiderContext key={events[0]?.occurredAt} value={rider}>
        <VoltQueueContext value={voltQueue}>
          <AnnouncementCard
            announcement={announcement}
            voltBackRide={latestRide?.hasVolted ? null : latestRide}
          />
        </VoltQueueContext>
      </RiderContext>,
    );
    if (announcement.voltedRideId !== null) playHaptic("volt");
  };
}
