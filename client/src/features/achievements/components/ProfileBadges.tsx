import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../../components/Card";
import { SectionHeader } from "../../../components/SectionHeader";
import { useProfileBadges } from "../api/achievements";
import { selectHighestTiers } from "../core/badgeProgress";
import { BadgeList } from "./BadgeList";

/** A visible profile's earned badges, with their section header. */
export function ProfileBadges({ profileId }: { profileId: string }) {
  const { t } = useTranslation("achievements");
  const { data: badges = [] } = useProfileBadges(profileId);
  if (badges.length === 0) return null;
  return (
    <View className="gap-3">
      <SectionHeader title={t("badgesSection")} />
      <Card>
        <BadgeList badges={selectHighestTiers(badges)} />
      </Card>
    </View>
  );
}
