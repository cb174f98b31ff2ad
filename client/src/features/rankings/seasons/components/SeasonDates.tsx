import type { Season } from "@kickwatt/core/schemas/season";
import { AppText } from "../../../../components/AppText";
import { preventLineBreaks } from "../../../../format/preventLineBreaks";
import { useFormatters } from "../../../../services/useFormatters";

/** A season starts and ends at the same instant worldwide, so its dates need the rider's time of day. */
export function SeasonDates({ season, className }: { season: Season; className?: string }) {
  const { formatDateAndTime } = useFormatters();
  const dates = [season.startsAt, season.endsAt].map((date) => preventLineBreaks(formatDateAndTime(date)));
  return (
    <AppText variant="caption" className={className}>
      {dates.join(" – ")}
    </AppText>
  );
}
