import { router } from "expo-router";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../../components/EmptyState";
import { useFormatters } from "../../../../services/useFormatters";
import { useCurrentSeason } from "../api/seasons";
import { useSeasonNameFormatter } from "../hooks/useSeasonNameFormatter";

/** Replaces the season board while no season runs. */
export function BetweenSeasonsState() {
  const { t } = useTranslation("seasons");
  const { formatDateAndTime } = useFormatters();
  const formatSeasonName = useSeasonNameFormatter();
  const { nextSeason, previousSeason } = useCurrentSeason().data ?? {};
  return (
    <EmptyState
      icon={Hourglass}
      title={t("betweenSeasons.title")}
      message={
        nextSeason
          ? t("betweenSeasons.scheduled", {
              name: formatSeasonName(nextSeason),
              date: formatDateAndTime(nextSeason.startsAt),
            })
          : t("betweenSeasons.unscheduled")
      }
      action={
        previousSeason
          ? {
              label: t("openRecap", { name: formatSeasonName(previousSeason) }),
              onPress: () => router.push("/season-recap"),
            }
          : undefined
      }
    />
  );
}
