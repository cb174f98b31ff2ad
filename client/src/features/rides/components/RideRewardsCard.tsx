import type { Ride } from "@kickwatt/core/schemas/ride";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { useProfile } from "../../../services/useRider";
import { PrivateProfileNote } from "../../volts/components/PrivateProfileNote";
import { VoltBar } from "../../volts/components/VoltBar";
import { HighlightList } from "../highlights/components/HighlightList";

/** A verified ride's highlights, the rank that it reached and its volts, or why it gets none. */
export function RideRewardsCard({ ride }: { ride: Ride }) {
  const { t } = useTranslation("volts");
  const isPrivate = useProfile().visibility === "private";
  return (
    <Card className="py-2">
      <HighlightList ride={ride} />
      <View className="gap-2 py-2">
        <VoltBar ride={ride} />
        {ride.isHiddenFromOthers && <AppText variant="caption">{t("unseen.hidden")}</AppText>}
      </View>
      {isPrivate && !ride.isHiddenFromOthers && <PrivateProfileNote />}
    </Card>
  );
}
