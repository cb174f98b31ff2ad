import type { LeaderboardPeriod } from "@kickwatt/core/schemas/leaderboard";
import Timer from "lucide-react-native/icons/timer";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "../../../components/Chip";
import { useFocusedNowMs } from "../hooks/useFocusedNowMs";
import { useRolloverRefetch } from "../hooks/useRolloverRefetch";
import { computeRemainingTime, type RemainingTime } from "../seasons/core/countdown";

function getLargestUnit({ days, hours }: RemainingTime) {
  if (days > 0) return "days";
  return hours > 0 ? "hours" : "minutes";
}

/** The time until endsAt in its two largest units, for a header. At endsAt it loads the next period's board. */
export function PeriodCountdown({ period, endsAt }: { period: LeaderboardPeriod; endsAt: string }) {
  const { t } = useTranslation("leaderboards");
  const nowMs = useFocusedNowMs();
  const hasEnded = Date.parse(endsAt) <= nowMs;
  useRolloverRefetch(hasEnded);

  const remainingTime = computeRemainingTime(endsAt, nowMs);
  const label = t(`countdown.${hasEnded ? "ended" : getLargestUnit(remainingTime)}`, { ...remainingTime });
  return (
    <View accessible role="timer" aria-label={`${t(`periods.${period}`)}: ${label}`} className="pr-2">
      <Chip icon={Timer} tone={hasEnded ? "onSurfaceVariant" : "primary"} label={label} />
    </View>
  );
}
