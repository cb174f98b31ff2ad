import type { TFunction } from "i18next";
import moment from "moment";
import "moment/locale/de";

/** An ISO 8601 timestamp, a YYYY-MM-DD date or epoch milliseconds. */
type DateInput = string | number;

/** All results are in the phone's time zone. */
export function createDateFormatters(language: string, t: TFunction) {
  const parseDate = (date: DateInput) => moment(date).locale(language);

  /** "7 Jan 2027". */
  const formatDate = (date: DateInput) => parseDate(date).format(t("dates.datePattern"));
  /** "08:12". */
  const formatTime = (date: DateInput) => parseDate(date).format("HH:mm");

  /** "Today", "Yesterday", "Mon 4 Jan", or the date for another year. */
  function formatDay(date: DateInput): string {
    const day = parseDate(date);
    if (day.isSame(moment(), "day")) return t("dates.today");
    if (day.isSame(moment().subtract(1, "day"), "day")) return t("dates.yesterday");
    return day.isSame(moment(), "year") ? day.format(t("dates.dayPattern")) : formatDate(date);
  }

  /** "Just now", "12 min ago", "3 h ago", or the day. */
  function formatTimeAgo(date: DateInput): string {
    const minutes = moment().diff(date, "minutes");
    if (minutes < 1) return t("dates.justNow");
    if (minutes < 60) return t("dates.minutesAgo", { minutes });
    return moment().isSame(date, "day")
      ? t("dates.hoursAgo", { hours: Math.floor(minutes / 60) })
      : formatDay(date);
  }

  return {
    formatDate,
    formatTime,
    formatDay,
    formatTimeAgo,
    /** "7 Jan 2027, 08:12". */
    formatDateAndTime: (date: DateInput) => `${formatDate(date)}, ${formatTime(date)}`,
    /** "Thursday". */
    formatWeekday: (date: DateInput) => parseDate(date).format("dddd"),
    /** "Today, 08:12". */
    formatDayAndTime: (date: DateInput) => `${formatDay(date)}, ${formatTime(date)}`,
  };
}
