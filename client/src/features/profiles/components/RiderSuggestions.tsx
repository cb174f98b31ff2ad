import { RECENT_DISTANCE_DAYS, type SuggestedRider } from "@kickwatt/core/schemas/rider";
import { useTranslation } from "react-i18next";
import { QueryContent } from "../../../components/QueryContent";
import { ScrollContent } from "../../../components/ScrollContent";
import { SectionHeader } from "../../../components/SectionHeader";
import { useFormatters } from "../../../services/useFormatters";
import { useSuggestedRiders } from "../../follows/api/riders";
import { FollowableRiderRow } from "../../follows/components/FollowableRiderRow";
import { FollowRequestsNotice } from "../../follows/components/FollowRequestsNotice";
import { OwnHandleCard } from "./OwnHandleCard";
import { RiderListSkeleton } from "../../follows/components/RiderRow";

function SuggestedRiderRow({ rider }: { rider: SuggestedRider }) {
  const { t } = useTranslation("profiles");
  const { formatDistanceLabel } = useFormatters();
  const { city, recentDistanceM } = rider;
  const subtitle =
    recentDistanceM > 0
      ? t("find.recentDistance", {
          city,
          distance: formatDistanceLabel(recentDistanceM),
          dayCount: RECENT_DISTANCE_DAYS,
        })
      : city;
  return <FollowableRiderRow rider={rider} subtitle={subtitle} />;
}

/** The content of Find riders while the search field is empty. */
export function RiderSuggestions() {
  const { t } = useTranslation("profiles");
  const query = useSuggestedRiders();
  return (
    <ScrollContent onRefresh={query.refetch}>
      <OwnHandleCard />
      <FollowRequestsNotice direction="outgoing" />
      <QueryContent query={query} skeleton={<RiderListSkeleton />}>
        {(riders) => (
          <>
            {riders.length > 0 && <SectionHeader title={t("find.suggested")} />}
            {riders.map((rider) => (
              <SuggestedRiderRow key={rider.id} rider={rider} />
            ))}
          </>
        )}
      </QueryContent>
    </ScrollContent>
  );
}
