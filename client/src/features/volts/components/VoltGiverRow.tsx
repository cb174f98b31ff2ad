import type { VoltGiver } from "@kickwatt/core/schemas/volt";
import { Avatar } from "../../../components/Avatar";
import { ListRow } from "../../../components/ListRow";
import { useFormatters } from "../../../format/useFormatters";
import { FollowButton } from "../../profiles/components/FollowButton";
import { VoltBackButton } from "./VoltBackButton";

export function VoltGiverRow({ giver, onPress }: { giver: VoltGiver; onPress: () => void }) {
  const { formatTimeAgo } = useFormatters();
  const { id, handle, givenAt, followState, latestRide } = giver;
  return (
    <ListRow
      title={handle}
      subtitle={formatTimeAgo(givenAt)}
      leading={<Avatar handle={handle} />}
      trailing={
        latestRide ? (
          <VoltBackButton ride={latestRide} />
        ) : (
          <FollowButton profileId={id} handle={handle} followState={followState} />
        )
      }
      onPress={onPress}
    />
  );
}
