import type { Season } from "@kickwatt/core/schemas/season";
import { AppText } from "../../../../components/AppText";
import { useFormatters } from "../../../../services/useFormatters";

const NO_BREAK_SPACE = "\u00a0";

/** A season starts and ends at the same instant worldwide, so its dates need the rider's time of day. */
export function SeasonDates({ season, className }: { season: Season; className?: string }) {
  const { formatDateAndTime } = useFormatters();
  const dates = [season.startsAt, season.endsAt].map((date) =>
    formatDateAndTime(date).replaceAll(" ", NO_BREAK_SPACE),
  );
  return (
    <AppText variant="caption" className={className}>
      {dates.join(" – ")}
    </AppText>
  );
}
