import { HISTORY_DAYS } from "@kickwatt/core/entitlement/proFeatures";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { ProUpsell } from "../../../services/pro/ProUpsell";
import { useIsPro } from "../../../services/pro/useIsPro";
import { useHistoryDays } from "../hooks/useHistoryDays";

/** Ends the Rides list with how far back it reaches. */
export function HistoryWindowNote({ hasUpsell = true }: { hasUpsell?: boolean }) {
  const { t } = useTranslation("rides");
  const isPro = useIsPro();
  const title = t("list.historyWindow", { days: useHistoryDays() });
  if (isPro || !hasUpsell) {
    return (
      <AppText variant="caption" className="py-2 text-center">
        {title}
      </AppText>
    );
  }
  return (
    <ProUpsell
      feature="longHistory"
      icon={CalendarClock}
      title={title}
      message={t("list.historyUpsell", { days: HISTORY_DAYS.pro })}
    />
  );
}
