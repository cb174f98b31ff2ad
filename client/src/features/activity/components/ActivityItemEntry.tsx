import type { BadgeItem, FollowItem, VoltsItem } from "@kickwatt/core/schemas/activity";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Avatar } from "../../../components/Avatar";
import { RouteThumbnail } from "../../../components/map/RouteThumbnail";
import { useFormatters } from "../../../services/useFormatters";
import { useRideTitleFormatter } from "../../../services/useRideTitleFormatter";
import { BadgeArtwork } from "../../achievements/components/artwork/BadgeArtwork";
import { useBadgeLabels } from "../../achievements/hooks/useBadgeLabels";
import { FollowButton } from "../../follows/components/FollowButton";
import { FollowRequestActions } from "../../follows/components/FollowRequestActions";
import { GiverAvatars } from "../../volts/components/GiverAvatars";
import { VoltBackPanel } from "../../volts/components/VoltBackPanel";
import { formatVoltsMarkup } from "../core/activityMessages";
import type { ActivityRow } from "../core/activityRows";
import { ActivityEntry, LEADING_SIZE } from "./ActivityEntry";

/** The average width of a bold character. A handle has no space at which it could wrap. */
const HANDLE_CHARACTER_WIDTH = 9;

interface VoltsEntryProps {
  item: VoltsItem;
  hasVoltBack: boolean;
  onShowVolts: (rideId: string) => void;
}

function VoltsEntry({ item, hasVoltBack, onShowVolts }: VoltsEntryProps) {
  const { t } = useTranslation("activity");
  const { formatDistanceLabel } = useFormatters();
  const formatRideTitle = useRideTitleFormatter();
  const { giverHandles, latestRide } = item;
  const [latestHandle, secondHandle] = giverHandles;
  return (
    <>
      <ActivityEntry
        markup={formatVoltsMarkup(item, t)}
        detail={formatRideTitle(item.title, item.startedAt)}
        occurredAt={item.occurredAt}
        leading={
          latestHandle && !secondHandle ? (
            <Avatar handle={latestHandle} />
          ) : (
            <GiverAvatars handles={giverHandles} />
          )
        }
        onPress={() => onShowVolts(item.id)}
        trailing={
          <Pressable
            role="link"
            aria-label={t("openRide", { distance: formatDistanceLabel(item.distanceM) })}
            onPress={() => router.push(`/rides/${item.id}`)}
            className="w-14 active:opacity-60"
          >
            <RouteThumbnail trimmedPolyline={item.trimmedPolyline} width={98} height={84} />
          </Pressable>
        }
      />
      {hasVoltBack && latestRide && (
        <View className="pb-2">
          <VoltBackPanel ride={latestRide} onOpenRide={() => router.push(`/rides/${latestRide.id}`)} />
        </View>
      )}
    </>
  );
}

function FollowEntry({ item: { kind, id, handle, followState, occurredAt } }: { item: FollowItem }) {
  const { t } = useTranslation("activity");
  const controls = {
    followRequest: <FollowRequestActions profileId={id} handle={handle} />,
    newFollower: <FollowButton profileId={id} handle={handle} followState={followState} isFollower />,
    followAccepted: null,
  };
  return (
    <ActivityEntry
      markup={`<b>${handle}</b>`}
      minSentenceWidth={handle.length * HANDLE_CHARACTER_WIDTH}
      detail={t(`${kind}.detail`)}
      occurredAt={occurredAt}
      leading={<Avatar handle={handle} />}
      onPress={() => router.push(`/riders/${id}`)}
      trailing={controls[kind]}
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

export function ActivityItemEntry({
  row: { item, hasVoltBack },
  onShowVolts,
}: { row: ActivityRow } & Pick<VoltsEntryProps, "onShowVolts">) {
  if (item.kind === "volts") {
    return <VoltsEntry item={item} hasVoltBack={hasVoltBack} onShowVolts={onShowVolts} />;
  }
  return item.kind === "badge" ? <BadgeEntry item={item} /> : <FollowEntry item={item} />;
}
