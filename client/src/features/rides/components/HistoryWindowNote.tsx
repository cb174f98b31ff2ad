import { HISTORY_DAYS } from "@kickwatt/core/entitlement/proFeatures";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { ProUpsell } from "../../billing/components/ProUpsell";
import { useIsPro } from "../../billing/hooks/useIsPro";

/** Ends the Rides list with how far back it reaches. */
export function HistoryWindowNote() {
  const { t } = useTranslation("rides");
  if (useIsPro()) {
    return (
      <AppText variant="caption" className="py-2 text-center">
        {t("list.historyWindow", { days: HISTORY_DAYS.pro })}
      </AppText>
    );
  }
  return (
    <ProUpsell
      feature="longHistory"
      icon={CalendarClock}
      title={t("list.historyWindow", { days: HISTORY_DAYS.free })}
      message={t("list.historyUpsell", { days: HISTORY_DAYS.pro })}
    />
  );
}
