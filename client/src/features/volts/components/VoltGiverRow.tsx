import type { VoltGiver } from "@kickwatt/core/schemas/volt";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../../services/useFormatters";
import { useRideTitleFormatter } from "../../../services/useRideTitleFormatter";
import { FollowButton } from "../../follows/components/FollowButton";
import { RiderRow } from "../../follows/components/RiderRow";
import { VoltBackButton } from "./VoltBackButton";

export function VoltGiverRow({ giver }: { giver: VoltGiver }) {
  const { t } = useTranslation("volts");
  const { formatTimeAgo } = useFormatters();
  const formatRideTitle = useRideTitleFormatter();
  const { id, handle, givenAt, followState, latestRide } = giver;

  return latestRide ? (
    <RiderRow
      rider={giver}
      subtitle={`${t("latestRide")}: ${formatRideTitle(latestRide.title, latestRide.startedAt)}`}
    >
      <VoltBackButton ride={latestRide} />
    </RiderRow>
  ) : (
    <RiderRow rider={giver} subtitle={formatTimeAgo(givenAt)}>
      <FollowButton profileId={id} handle={handle} followState={followState} />
    </RiderRow>
  );
}
