import type { ActivityItem, BadgeItem, FollowItem, VoltsItem } from "@kickwatt/core/schemas/activity";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { Avatar } from "../../../components/Avatar";
import { HexagonIcon } from "../../../components/HexagonIcon";
import { RouteThumbnail } from "../../../components/map/RouteThumbnail";
import { useFormatters } from "../../../services/useFormatters";
import { BadgeArtwork } from "../../achievements/components/artwork/BadgeArtwork";
import { useBadgeLabels } from "../../achievements/hooks/useBadgeLabels";
import { FollowButton } from "../../follows/components/FollowButton";
import { FollowRequestActions } from "../../follows/components/FollowRequestActions";
import { formatVoltsMarkup } from "../core/activityMessages";
import { ActivityEntry, LEADING_SIZE } from "./ActivityEntry";

interface EntryProps<Item> {
  item: Item;
  onShowVolts: (rideId: string) => void;
}

function VoltsEntry({ item, onShowVolts }: EntryProps<VoltsItem>) {
  const { t } = useTranslation("activity");
  const { formatDistanceLabel } = useFormatters();
  return (
    <ActivityEntry
      markup={formatVoltsMarkup(item, { t, formatDistanceLabel })}
      occurredAt={item.occurredAt}
      leading={<HexagonIcon tone="volt" size={LEADING_SIZE} />}
      onPress={() => onShowVolts(item.id)}
      trailing={
        <Pressable
          role="link"
          aria-label={t("openRide", { distance: formatDistanceLabel(item.distanceM) })}
          onPress={() => router.push(`/rides/${item.id}`)}
          className="w-12 active:opacity-60"
        >
          <RouteThumbnail trimmedPolyline={item.trimmedPolyline} width={84} height={84} />
        </Pressable>
      }
    />
  );
}

function FollowEntry({ item: { kind, id, handle, followState, occurredAt } }: { item: FollowItem }) {
  const { t } = useTranslation("activity");
  return (
    <ActivityEntry
      markup={t(kind, { handle })}
      occurredAt={occurredAt}
      leading={<Avatar handle={handle} />}
      onPress={() => router.push(`/riders/${id}`)}
      trailing={
        kind === "followRequest" ? (
          <FollowRequestActions profileId={id} handle={handle} />
        ) : (
          <FollowButton profileId={id} handle={handle} followState={followState} isFollower />
        )
      }
    />
  );
}

function BadgeEntry({ item }: { item: BadgeItem }) {
  const { t } = useTranslation("activity");
  const { formatTitle } = useBadgeLabels();
  return (
    <ActivityEntry
      markup={t("badge", { badge: formatTitle(item) })}
      occurredAt={item.occurredAt}
      leading={<BadgeArtwork code={item.code} tier={item.tier} size={LEADING_SIZE} />}
      onPress={() => router.push("/achievements")}
    />
  );
}

export function ActivityItemEntry({ item, onShowVolts }: EntryProps<ActivityItem>) {
  if (item.kind === "volts") return <VoltsEntry item={item} onShowVolts={onShowVolts} />;
  return item.kind === "badge" ? <BadgeEntry item={item} /> : <FollowEntry item={item} />;
}
