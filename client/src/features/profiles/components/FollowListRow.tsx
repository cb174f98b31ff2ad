import type { FollowFilter, FollowListItem } from "@kickwatt/core/schemas/follow";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../../components/IconButton";
import { useFormatters } from "../../../services/useFormatters";
import { FollowableRiderRow } from "../../follows/components/FollowableRiderRow";
import { FollowRequestActions } from "../../follows/components/FollowRequestActions";
import { RiderRow } from "../../follows/components/RiderRow";

interface FollowListRowProps extends FollowFilter {
  rider: FollowListItem;
  onOpenActions: () => void;
}

export function FollowListRow({ direction, state, rider, onOpenActions }: FollowListRowProps) {
  const { t } = useTranslation("profiles");
  const { formatDate, formatTimeAgo } = useFormatters();
  const requestAge = state === "pending" ? formatTimeAgo(rider.createdAt) : undefined;

  if (direction === "outgoing") return <FollowableRiderRow rider={rider} subtitle={requestAge} />;
  if (state === "pending") {
    return (
      <RiderRow rider={rider} subtitle={requestAge}>
        <FollowRequestActions profileId={rider.id} handle={rider.handle} />
      </RiderRow>
    );
  }
  return (
    <FollowableRiderRow rider={rider} subtitle={t("since", { date: formatDate(rider.createdAt) })}>
      <View className="-ml-2 -mr-3">
        <IconButton
          icon={EllipsisVertical}
          accessibilityLabel={t("actions.open", { handle: rider.handle })}
          onPress={onOpenActions}
        />
      </View>
    </FollowableRiderRow>
  );
}
