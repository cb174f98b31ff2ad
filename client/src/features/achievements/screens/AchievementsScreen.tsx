import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { QueryContent } from "../../../components/QueryContent";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { Skeleton } from "../../../components/Skeleton";
import { useAchievements } from "../api/achievements";
import { AchievementTile } from "../components/AchievementTile";
import { BadgeSummaryCard } from "../components/BadgeSummaryCard";

export function AchievementsScreen() {
  const { t } = useTranslation("achievements");
  const query = useAchievements();
  return (
    <Screen>
      <ScreenHeader title={t("title")} />
      <ScrollContent onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<Skeleton heights={[135, 215, 215]} />}>
          {(achievements) => (
            <>
              <BadgeSummaryCard achievements={achievements} />
              <View className="-m-1.5 flex-row flex-wrap">
                {achievements.map((achievement) => (
                  <View key={achievement.code} className="w-1/2 p-1.5">
                    <AchievementTile achievement={achievement} />
                  </View>
                ))}
              </View>
              <AppText variant="caption" className="px-4 py-2 text-center">
                {t("summary.hint")}
              </AppText>
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
