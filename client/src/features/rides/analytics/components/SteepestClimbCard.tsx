import {
  findSteepestClimb,
  MIN_CLIMB_LENGTH_M,
  MIN_CLIMB_RISE_M,
} from "@kickwatt/core/ride/analytics/steepestClimb";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Stat } from "../../../../components/Stat";
import { joinQuantity } from "../../../../format/quantities";
import { useFormatters } from "../../../../services/useFormatters";
import type { RideTrack } from "../../api/rideTrack";
import { ProfileChart } from "../../components/charts/ProfileChart";
import { ReportCard } from "../../components/ReportCard";
import { useElevationChart } from "../../hooks/useElevationChart";

export function SteepestClimbCard({ track }: { track: RideTrack }) {
  const { t } = useTranslation(["analytics", "rides"]);
  const { formatNumber, formatElevation } = useFormatters();
  const elevation = useElevationChart(track);
  const climb = useMemo(() => findSteepestClimb(track), [track]);
  const title = t("climb.title");

  if (!elevation) return <ReportCard title={title} caption={t("rides:elevation.missing")} />;
  if (!climb) {
    return (
      <ReportCard
        title={title}
        caption={t("climb.flat", { minRise: joinQuantity(formatElevation(MIN_CLIMB_RISE_M)) })}
      />
    );
  }
  return (
    <ReportCard
      title={title}
      caption={t("climb.explanation", { minLength: joinQuantity(formatElevation(MIN_CLIMB_LENGTH_M)) })}
    >
      <View className="flex-row gap-2">
        <Stat
          className="flex-1"
          color="volt"
          label={t("climb.grade")}
          value={formatNumber(climb.gradePercent, 1)}
          unit="%"
        />
        <Stat className="flex-1" label={t("climb.length")} {...formatElevation(climb.lengthM)} />
        <Stat className="flex-1" label={t("climb.rise")} {...formatElevation(climb.riseM)} />
      </View>
      <ProfileChart {...elevation.chartProps} height={96} highlight={climb} />
    </ReportCard>
  );
}
