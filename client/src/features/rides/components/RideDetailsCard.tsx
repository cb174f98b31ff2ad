import { SECOND_MS } from "@kickwatt/core/units/conversions";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { formatDuration } from "../../../format/quantities";
import { useFormatters } from "../../../services/useFormatters";
import { useRideScooterNames } from "../hooks/useRideScooterNames";
import type { OwnRide } from "../hooks/useRideLookup";

function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible aria-label={`${label}: ${value}`} className="flex-row justify-between gap-4">
      <AppText variant="caption">{label}</AppText>
      <AppText variant="label" className="flex-1 text-right">
        {value}
      </AppText>
    </View>
  );
}

export function RideDetailsCard(ownRide: OwnRide) {
  const { t } = useTranslation(["rides", "common"]);
  const { formatTime } = useFormatters();
  const { startedAtMs, endedAtMs } = ownRide.ride;
  const { nickname, modelName } = useRideScooterNames(ownRide);
  const scooterName = nickname ?? modelName;
  return (
    <Card className="gap-2.5">
      <DetailRow
        label={t("details.startAndFinish")}
        value={`${formatTime(startedAtMs)}–${formatTime(endedAtMs)}`}
      />
      <DetailRow
        label={t("common:metrics.elapsedTime")}
        value={formatDuration(Math.round((endedAtMs - startedAtMs) / SECOND_MS))}
      />
      {scooterName !== null && <DetailRow label={t("details.scooter")} value={scooterName} />}
    </Card>
  );
}
