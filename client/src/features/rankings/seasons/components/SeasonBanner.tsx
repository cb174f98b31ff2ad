import { router } from "expo-router";
import History from "lucide-react-native/icons/history";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { ChipButton } from "../../../../components/Chip";
import { useFormatters } from "../../../../services/useFormatters";
import { useSeasonNameFormatter } from "../hooks/useSeasonNameFormatter";
import { useSeasonStatus } from "../hooks/useSeasonStatus";

/** Above the season board: the season's name and end, and the way to the last season's recap. */
export function SeasonBanner() {
  const { t } = useTranslation("seasons");
  const { formatDateAndTime } = useFormatters();
  const formatSeasonName = useSeasonNameFormatter();
  const { countdown, previousSeason } = useSeasonStatus().status ?? {};
  if (countdown?.phase !== "running") return null;

  return (
    <View className="flex-row items-center gap-2 px-1">
      <View className="flex-1">
        <AppText role="heading" variant="strong">
          {formatSeasonName(countdown.season)}
        </AppText>
        <AppText variant="caption">
          {t("endsAt", { date: formatDateAndTime(countdown.season.endsAt) })}
        </AppText>
      </View>
      {previousSeason && (
        <ChipButton
          icon={History}
          tone="onSurfaceVariant"
          label={t("recap.link")}
          onPress={() => router.push("/season-recap")}
        />
      )}
    </View>
  );
}
