import type { RideTotals } from "@kickwatt/core/schemas/rider";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../../components/Card";
import { Stat } from "../../../components/Stat";
import { useFormatters } from "../../../services/useFormatters";

export function TotalsCard({ totals }: { totals: RideTotals }) {
  const { t } = useTranslation(["profiles", "common"]);
  const { formatDistance, formatNumber } = useFormatters();
  const hours = totals.movingSeconds / 3600;
  const ridingTime =
    hours < 1
      ? { value: formatNumber(hours * 60), unit: "min" }
      : { value: formatNumber(hours, 1), unit: "h" };

  return (
    <Card className="gap-3">
      <View className="flex-row gap-2">
        <Stat className="flex-1" label={t("common:metrics.distance")} {...formatDistance(totals.distanceM)} />
        <Stat
          className="flex-1"
          label={t("totals.rides", { count: totals.rideCount })}
          value={formatNumber(totals.rideCount)}
        />
        <Stat
          className="flex-1"
          label={t("totals.volts", { count: totals.receivedVoltCount })}
          value={formatNumber(totals.receivedVoltCount)}
          color="volt"
        />
      </View>
      <View className="flex-row gap-2">
        <Stat className="flex-1" label={t("totals.ridingTime")} {...ridingTime} />
        <Stat
          className="flex-1"
          label={t("totals.hexagons", { count: totals.cellCount })}
          value={formatNumber(totals.cellCount)}
        />
        <Stat className="flex-1" label={t("totals.longestRide")} {...formatDistance(totals.longestRideM)} />
      </View>
    </Card>
  );
}
