import { t } from "i18next";
import { useTranslation } from "react-i18next";

/** The part of the phone's local day that names a ride. */
function getTimeOfDay(time: string | number): "morning" | "afternoon" | "evening" | "night" {
  const hour = new Date(time).getHours();
  if (hour < 5 || hour >= 22) return "night";
  if (hour < 12) return "morning";
  return hour < 17 ? "afternoon" : "evening";
}

/** A ride's own title, or a default such as "Morning ride". */
export function formatRideTitle(title: string | null, startedAt: string | number): string {
  return title ?? t(`title.${getTimeOfDay(startedAt)}`, { ns: "rides" });
}

/** Returns formatRideTitle, and renders the component again when the language changes. */
export function useRideTitleFormatter(): typeof formatRideTitle {
  useTranslation("rides");
  return formatRideTitle;
}
