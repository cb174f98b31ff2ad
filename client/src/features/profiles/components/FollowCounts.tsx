import type { ProfileDetails } from "@kickwatt/core/schemas/rider";
import { router, type Href } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Figure } from "../../../components/Figure";
import { joinQuantity, type Quantity } from "../../../format/quantities";
import { useFormatters } from "../../../services/useFormatters";
import { useTheme } from "../../../theme/useTheme";

function FollowCount({ listPath, ...quantity }: Quantity & { listPath: Href | null }) {
  const { colors } = useTheme();
  const figure = <Figure size="small" {...quantity} />;
  if (listPath === null) return figure;
  return (
    <Pressable
      role="button"
      aria-label={joinQuantity(quantity)}
      onPress={() => router.push(listPath)}
      className="-my-2 min-h-11 flex-row items-center gap-0.5 active:opacity-60"
    >
      {figure}
      <View className="pt-1">
        <ChevronRight size={16} color={colors.onSurfaceVariant} />
      </View>
    </Pressable>
  );
}

interface FollowCountsProps {
  details: ProfileDetails;
  /** Only the owner can open the lists behind the counts. */
  isOwnProfile: boolean;
}

export function FollowCounts({
  details: { followerCount, followingCount },
  isOwnProfile,
}: FollowCountsProps) {
  const { t } = useTranslation("profiles");
  const { formatNumber } = useFormatters();
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-6 gap-y-4">
      <FollowCount
        value={formatNumber(followerCount)}
        unit={t("counts.followers", { count: followerCount })}
        listPath={isOwnProfile ? "/follows?direction=incoming" : null}
      />
      <FollowCount
        value={formatNumber(followingCount)}
        unit={t("counts.following")}
        listPath={isOwnProfile ? "/follows?direction=outgoing" : null}
      />
    </View>
  );
}
