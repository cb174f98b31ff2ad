import type { Season } from "@kickwatt/core/schemas/season";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { Card } from "../../../../components/Card";
import { HexagonIcon } from "../../../../components/HexagonIcon";
import { ListRow } from "../../../../components/ListRow";
import { Skeleton } from "../../../../components/Skeleton";
import { useProfile } from "../../../../services/useRider";
import { useTheme } from "../../../../theme/useTheme";
import { hasJoinedAfter } from "../core/hasJoinedAfter";
import { useSeasonNameFormatter } from "../hooks/useSeasonNameFormatter";
import { useSeasonStatus } from "../hooks/useSeasonStatus";
import { SeasonCountdownRow } from "./SeasonCountdownRow";

function RecapLink({ season }: { season: Season }) {
  const { t } = useTranslation("seasons");
  const { colors } = useTheme();
  const formatSeasonName = useSeasonNameFormatter();
  return (
    <Pressable
      role="button"
      onPress={() => router.push("/season-recap")}
      className="min-h-11 flex-row items-center gap-2 border-t border-outline active:opacity-60"
    >
      <AppText variant="label" color="onSurfaceVariant" className="flex-1">
        {t("openRecap", { name: formatSeasonName(season) })}
      </AppText>
      <ChevronRight size={18} color={colors.onSurfaceVariant} />
    </Pressable>
  );
}

/** Home's season countdown. It also leads to the recap of a season that the rider was there for. */
export function SeasonCard() {
  const { t } = useTranslation("seasons");
  const profile = useProfile();
  const { status, isPending } = useSeasonStatus();
  if (!status) return isPending && <Skeleton heights={[66]} />;

  const { countdown, previousSeason } = status;
  return (
    <Card className="py-0">
      {countdown ? (
        <SeasonCountdownRow {...countdown} />
      ) : (
        <View className="py-1.5">
          <ListRow
            leading={<HexagonIcon icon={Hourglass} size={40} />}
            title={t("betweenSeasons.title")}
            subtitle={t("betweenSeasons.unscheduled")}
          />
        </View>
      )}
      {previousSeason && !hasJoinedAfter(profile, previousSeason) && <RecapLink season={previousSeason} />}
    </Card>
  );
}
