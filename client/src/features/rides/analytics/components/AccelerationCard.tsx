import { analyzeAcceleration } from "@kickwatt/core/ride/analytics/acceleration";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Stat } from "../../../../components/Stat";
import { useFormatters } from "../../../../services/useFormatters";
import type { RideTrack } from "../../api/rideTrack";
import { ReportCard } from "../../components/ReportCard";
import { AccelerationChart } from "./AccelerationChart";

export function AccelerationCard({ track: { recording, metrics } }: { track: RideTrack }) {
  const { t } = useTranslation("analytics", { keyPrefix: "acceleration" });
  const { formatNumber } = useFormatters();
  const analysis = useMemo(() => analyzeAcceleration(recording, metrics.topSpeedKmh), [recording, metrics]);
  if (!analysis) return <ReportCard title={t("title")} caption={t("missing")} />;

  const formatAcceleration = (accelerationMps2: number) => ({
    value: formatNumber(accelerationMps2, 1),
    unit: "m/s²",
  });
  return (
    <ReportCard title={t("title")} caption={t("explanation")}>
      <View className="flex-row gap-2">
        <Stat
          className="flex-1"
          color="primary"
          label={t("maxAcceleration")}
          {...formatAcceleration(analysis.maxAccelerationMps2)}
        />
        <Stat
          className="flex-1"
          color="warning"
          label={t("maxBraking")}
          {...formatAcceleration(analysis.maxBrakingMps2)}
        />
        <Stat className="flex-1" label={t("hardStops")} value={formatNumber(analysis.hardStopCount)} />
      </View>
      <AccelerationChart analysis={analysis} />
    </ReportCard>
  );
}
