import type { VoltGiver } from "@kickwatt/core/schemas/volt";
import { useFormatters } from "../../../services/useFormatters";
import { FollowButton } from "../../follows/components/FollowButton";
import { RiderRow } from "../../follows/components/RiderRow";
import { VoltBackButton } from "./VoltBackButton";

export function VoltGiverRow({ giver }: { giver: VoltGiver }) {
  const { formatTimeAgo } = useFormatters();
  const { id, handle, givenAt, followState, latestRide } = giver;

  return (
    <RiderRow rider={giver} subtitle={formatTimeAgo(givenAt)}>
      {latestRide ? (
        <VoltBackButton ride={latestRide} />
      ) : (
        <FollowButton profileId={id} handle={handle} followState={followState} />
      )}
    </RiderRow>
  );
}
