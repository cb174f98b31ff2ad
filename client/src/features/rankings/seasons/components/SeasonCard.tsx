import type { Season } from "@kickwatt/core/schemas/season";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Hourglass from "lucide-react-native/icons/hourglass";
import Trophy from "lucide-react-native/icons/trophy";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { Card } from "../../../../components/Card";
import { ChipButton } from "../../../../components/Chip";
import { Figure } from "../../../../components/Figure";
import { HexagonIcon } from "../../../../components/HexagonIcon";
import { ListRow } from "../../../../components/ListRow";
import { Skeleton } from "../../../../components/Skeleton";
import { useProfile } from "../../../../services/useRider";
import { useFormatters } from "../../../../services/useFormatters";
import { useTheme } from "../../../../theme/useTheme";
import type { SeasonCountdown } from "../core/countdown";
import { useSeasonNameFormatter } from "../hooks/useSeasonNameFormatter";
import { useSeasonStatus } from "../hooks/useSeasonStatus";

const TIME_UNITS = ["days", "hours", "minutes", "seconds"] as const;

function RankChip({ cityRank }: { cityRank: number | null }) {
  const { t } = useTranslation("seasons");
  const { city } = useProfile();
  const { formatNumber } = useFormatters();
  return (
    <View className="-my-2 max-w-[50%]">
      <ChipButton
        tone={cityRank === null ? "onSurfaceVariant" : "primary"}
        label={cityRank === null ? t("unranked") : t("cityRank", { rank: formatNumber(cityRank), city })}
        onPress={() => router.navigate("/rankings?period=season&scope=city&metric=distance")}
      />
    </View>
  );
}

function Countdown({ phase, season, remainingTime, cityRank }: SeasonCountdown) {
  const { t } = useTranslation("seasons");
  const formatSeasonName = useSeasonNameFormatter();
  const parts = TIME_UNITS.map((unit) => {
    const count = remainingTime[unit];
    return { unit, count, label: t(`units.${unit}`, { count }) };
  });
  return (
    <>
      <View className="flex-row items-center gap-2">
        <AppText role="heading" variant="strong" className="flex-1">
          {t(`${phase}.title`, { name: formatSeasonName(season) })}
        </AppText>
        {phase === "running" && <RankChip cityRank={cityRank} />}
      </View>
      <View
        accessible
        role="timer"
        aria-label={parts.map(({ count, label }) => `${count} ${label}`).join(", ")}
        className="mt-1 flex-row"
      >
        {parts.map(({ unit, count, label }) => (
          <View key={unit} className="flex-1">
            <Figure value={String(count).padStart(2, "0")} size="large" />
            <AppText variant="caption">{label}</AppText>
          </View>
        ))}
      </View>
    </>
  );
}

function RecapLink({ season }: { season: Season }) {
  const { t } = useTranslation("seasons");
  const { colors } = useTheme();
  const formatSeasonName = useSeasonNameFormatter();
  return (
    <Pressable
      role="button"
      onPress={() => router.push("/season-recap")}
      className="-mb-4 mt-3 min-h-11 flex-row items-center gap-2 border-t border-outline active:opacity-60"
    >
      <Trophy size={16} color={colors.volt} />
      <AppText variant="label" className="flex-1">
        {t("openRecap", { name: formatSeasonName(season) })}
      </AppText>
      <ChevronRight size={18} color={colors.onSurfaceVariant} />
    </Pressable>
  );
}

/** Home's season countdown with the rider's rank. It leads to the Season recap. */
export function SeasonCard() {
  const { t } = useTranslation("seasons");
  const { status, isPending } = useSeasonStatus();
  if (!status) return isPending && <Skeleton heights={[164]} />;

  return (
    <Card>
      {status.countdown ? (
        <Countdown {...status.countdown} />
      ) : (
        <ListRow
          leading={<HexagonIcon icon={Hourglass} size={48} />}
          title={t("betweenSeasons.title")}
          subtitle={t("betweenSeasons.unscheduled")}
        />
      )}
      {status.previousSeason && <RecapLink season={status.previousSeason} />}
    </Card>
  );
}
