import type { RiderProfile } from "@kickwatt/core/schemas/rider";
import Trophy from "lucide-react-native/icons/trophy";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "../../../components/Chip";
import { useFormatters } from "../../../services/useFormatters";

/** The season rank and "Follows you". children are further chips. */
export function ProfileChips({
  rider: { seasonRank, followerState },
  children,
}: PropsWithChildren<{ rider: RiderProfile }>) {
  const { t } = useTranslation("profiles");
  const { formatNumber } = useFormatters();
  return (
    <View className="flex-row flex-wrap justify-center gap-2">
      {seasonRank === null ? (
        <Chip icon={Trophy} tone="onSurfaceVariant" label={t("profile.unranked")} />
      ) : (
        <Chip icon={Trophy} label={t("profile.rank", { rank: formatNumber(seasonRank) })} />
      )}
      {followerState === "accepted" && <Chip tone="onSurfaceVariant" label={t("followsYou")} />}
      {children}
    </View>
  );
}
