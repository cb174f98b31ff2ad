import Timer from "lucide-react-native/icons/timer";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChipButton } from "../../../../components/Chip";
import type { RemainingTime } from "../core/countdown";
import { useSeasonNameFormatter } from "../hooks/useSeasonNameFormatter";
import { useSeasonStatus } from "../hooks/useSeasonStatus";

function getLargestUnit({ days, hours }: RemainingTime) {
  if (days > 0) return "days";
  return hours > 0 ? "hours" : "minutes";
}

/** The season countdown in its two largest units, for a header. */
export function SeasonChip({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation("seasons");
  const formatSeasonName = useSeasonNameFormatter();
  const countdown = useSeasonStatus().status?.countdown;
  if (!countdown) return null;

  const { phase, season, remainingTime } = countdown;
  const duration = t(`shortDuration.${getLargestUnit(remainingTime)}`, { ...remainingTime });
  const label = t(`${phase}.chip`, { duration });
  return (
    <View className="pr-2">
      <ChipButton
        icon={Timer}
        tone={phase === "running" ? "primary" : "onSurfaceVariant"}
        label={label}
        accessibilityLabel={`${formatSeasonName(season)}: ${label}`}
        onPress={onPress}
      />
    </View>
  );
}
