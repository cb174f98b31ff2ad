import { RECENT_DISTANCE_DAYS, type SuggestedRider } from "@kickwatt/core/schemas/rider";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SectionHeader } from "../../../components/SectionHeader";
import { useFormatters } from "../../../services/useFormatters";
import { useSuggestedRiders } from "../api/riders";
import { FollowableRiderRow } from "./FollowableRiderRow";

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

/** Renders nothing until there are suggestions. */
export function SuggestedRiders() {
  const { t } = useTranslation("profiles");
  const { data: riders = [] } = useSuggestedRiders();
  if (riders.length === 0) return null;
  return (
    <View className="gap-3">
      <SectionHeader title={t("find.suggested")} />
      {riders.map((rider) => (
        <SuggestedRiderRow key={rider.id} rider={rider} />
      ))}
    </View>
  );
}
