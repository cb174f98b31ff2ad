import { METRES_PER_UNIT } from "@kickwatt/core/units/conversions";
import type { Scooter } from "@kickwatt/core/schemas/scooter";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Figure } from "../../../components/Figure";
import { useFormatters } from "../../../services/useFormatters";
import { ScooterArtwork } from "./artwork/ScooterArtwork";

interface ScooterSummaryProps {
  scooter: Scooter;
  title: string;
  subtitle: string;
}

/** A scooter's artwork, names and total distance. children go below the distance. */
export function ScooterSummary({
  scooter,
  title,
  subtitle,
  children,
}: PropsWithChildren<ScooterSummaryProps>) {
  const { t } = useTranslation("garage");
  const { formatDistance } = useFormatters();
  const { value, unit } = formatDistance(scooter.totalDistanceKm * METRES_PER_UNIT.km);
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <ScooterArtwork
        ratedTopSpeedKmh={scooter.model.ratedTopSpeedKmh}
        size={96}
        isLocked={!scooter.active}
      />
      <View className="flex-1">
        <AppText variant="caption">{subtitle}</AppText>
        <AppText variant="heading">{title}</AppText>
        <Figure value={value} unit={t("totalUnit", { unit })} />
        {children}
      </View>
    </View>
  );
}
