import type { VoltBackRide } from "@kickwatt/core/schemas/volt";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { useRideTitleFormatter } from "../../../services/useRideTitleFormatter";
import { VoltBackButton } from "./VoltBackButton";

/** "Volt back", beside the name of the ride that it goes to. */
export function VoltBackPanel({ ride, onOpenRide }: { ride: VoltBackRide; onOpenRide: () => void }) {
  const { t } = useTranslation("volts");
  const formatRideTitle = useRideTitleFormatter();
  return (
    <View className="flex-row items-center gap-2 rounded-control border border-outline bg-background px-3">
      <Pressable role="link" onPress={onOpenRide} className="flex-1 py-2 active:opacity-60">
        <AppText variant="caption">{t("latestRideOf", { handle: ride.ownerHandle })}</AppText>
        <AppText variant="label" numberOfLines={2}>
          {formatRideTitle(ride.title, ride.startedAt)}
        </AppText>
      </Pressable>
      <VoltBackButton key={ride.id} ride={ride} />
    </View>
  );
}
