import { METRES_PER_UNIT } from "@kickwatt/core/units/conversions";
import type { Scooter } from "@kickwatt/core/schemas/scooter";
import ScooterIcon from "lucide-react-native/icons/scooter";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Figure } from "../../../components/Figure";
import { useFormatters } from "../../../services/useFormatters";
import { useTheme } from "../../../theme/useTheme";

interface ScooterSummaryProps {
  scooter: Scooter;
  title: string;
  subtitle: string;
}

/** A scooter's icon, names and total distance. children go below the distance. */
export function ScooterSummary({
  scooter,
  title,
  subtitle,
  children,
}: PropsWithChildren<ScooterSummaryProps>) {
  const { t } = useTranslation("garage");
  const { colors } = useTheme();
  const { formatDistance } = useFormatters();
  const { value, unit } = formatDistance(scooter.totalDistanceKm * METRES_PER_UNIT.km);
  return (
    <View className="flex-1 flex-row items-center gap-5">
      <ScooterIcon
        size={72}
        strokeWidth={1.8}
        color={scooter.active ? colors.primary : colors.onSurfaceVariant}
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
