import { useTranslation } from "react-i18next";

/** The part of the phone's local day that names a ride. */
function getTimeOfDay(time: string | number): "morning" | "afternoon" | "evening" | "night" {
  const hour = new Date(time).getHours();
  if (hour < 5 || hour >= 22) return "night";
  if (hour < 12) return "morning";
  return hour < 17 ? "afternoon" : "evening";
}

/** Returns a function that gives a ride's own title, or a default such as "Morning ride". */
export function useRideTitleFormatter(): (title: string | null, startedAt: string | number) => string {
  const { t } = useTranslation("rides");
  return (title, startedAt) => title ?? t(`title.${getTimeOfDay(startedAt)}`);
}
