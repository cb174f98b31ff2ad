import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Pressable, useWindowDimensions, View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { Figure } from "../../../../components/Figure";
import { useFormatters } from "../../../../services/useFormatters";
import { useProfile } from "../../../../services/useRider";
import type { SeasonCountdown } from "../core/countdown";
import { useSeasonNameFormatter } from "../hooks/useSeasonNameFormatter";
import { TrophyArtwork } from "./TrophyArtwork";

const TIME_UNITS = ["days", "hours", "minutes", "seconds"] as const;
/** In points at a font scale of 1. On a narrower screen the texts need the trophy's width. */
const MIN_WIDTH_FOR_TROPHY = 340;

function Countdown({ phase, season, remainingTime }: SeasonCountdown) {
  const { t } = useTranslation("seasons");
  const name = useSeasonNameFormatter()(season);
  const { days, hours, minutes, seconds } = remainingTime;
  const duration = TIME_UNITS.map((unit) => {
    const count = remainingTime[unit];
    return `${count} ${t(`units.${unit}`, { count })}`;
  }).join(", ");
  return (
    <View accessible role="timer" aria-label={t(phase, { name, duration })} className="flex-row gap-1.5">
      {days > 0 && <Figure size="small" value={String(days)} unit={t("dayUnit")} />}
      <Figure
        size="small"
        value={[hours, minutes, seconds].map((count) => String(count).padStart(2, "0")).join(":")}
      />
    </View>
  );
}

/** The season, the rider's rank in it and the live countdown. It opens the season's board. */
export function SeasonCountdownRow(countdown: SeasonCountdown) {
  const { t } = useTranslation("seasons");
  const { city } = useProfile();
  const { formatNumber } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const { phase, season, cityRank } = countdown;
  const name = useSeasonNameFormatter()(season);
  const rankText = cityRank === null ? t("unranked") : t("cityRank", { rank: formatNumber(cityRank), city });
  const caption = phase === "running" ? rankText : t("nextSeason");
  return (
    <View className="flex-row items-center gap-2">
      <Pressable
        role="button"
        aria-label={`${name}, ${caption}`}
        onPress={() => router.navigate("/rankings?period=season&scope=city&metric=distance")}
        className="flex-1 flex-row items-center gap-2.5 py-3 active:opacity-60"
      >
        {width / fontScale >= MIN_WIDTH_FOR_TROPHY && <TrophyArtwork size={30} />}
        <View className="flex-1">
          <AppText variant="strong">{name}</AppText>
          <AppText variant="caption">{caption}</AppText>
        </View>
      </Pressable>
      <Countdown {...countdown} />
    </View>
  );
}
