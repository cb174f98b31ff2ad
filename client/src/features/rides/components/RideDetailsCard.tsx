import { SECOND_MS } from "@kickwatt/core/units/conversions";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/Card";
import { formatDurationLabel } from "../../../format/quantities";
import { useFormatters } from "../../../services/useFormatters";
import { TitleRow } from "../edit/components/TitleRow";
import { createSelection } from "../edit/core/rideSelection";
import { useEditRide } from "../edit/hooks/useEditRide";
import type { OwnRide } from "../hooks/useRideLookup";
import { useRideScooterNames } from "../hooks/useRideScooterNames";
import { DetailRow } from "./DetailRow";

export function RideDetailsCard({ ride, serverRide }: OwnRide) {
  const { t } = useTranslation(["rides", "common"]);
  const { formatTime } = useFormatters();
  const editRide = useEditRide(ride.id);
  const scooterName = useRideScooterNames({ ride, serverRide }).displayName;
  const { startedAtMs, endedAtMs } = createSelection(ride, ride.excludedRanges).crop;
  return (
    <Card className="py-2">
      <TitleRow ride={ride} onChange={(title) => editRide.mutate({ changes: { title } })} />
      {scooterName !== null && <DetailRow label={t("details.scooter")} value={scooterName} />}
      <DetailRow
        label={t("details.startAndFinish")}
        value={`${formatTime(startedAtMs)}–${formatTime(endedAtMs)}`}
      />
      <DetailRow
        label={t("common:metrics.elapsedTime")}
        value={formatDurationLabel((endedAtMs - startedAtMs) / SECOND_MS)}
      />
    </Card>
  );
}
