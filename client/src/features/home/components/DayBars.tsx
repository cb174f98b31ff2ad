import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { useFormatters } from "../../../services/useFormatters";
import type { WeekDistances } from "../../rides/core/weekDistances";

const BAR_HEIGHTS = { empty: 4, min: 8, max: 46 };

/** One bar for each day, relative to the week's longest. Decorative: its card's label lists the distances. */
export function DayBars({ days, todayStartMs }: { days: WeekDistances["days"]; todayStartMs: number }) {
  const { formatWeekday } = useFormatters();
  const maxDistanceM = Math.max(...days.map((day) => day.distanceM));
  const getBarHeight = (distanceM: number) =>
    distanceM > 0
      ? Math.max(BAR_HEIGHTS.min, (distanceM / maxDistanceM) * BAR_HEIGHTS.max)
      : BAR_HEIGHTS.empty;

  return (
    <View aria-hidden className="min-w-28 max-w-44 flex-1 flex-row">
      {days.map(({ startMs, distanceM }) => (
        <View key={startMs} className="flex-1 items-center gap-1">
          <View className="w-2/3 justify-end" style={{ height: BAR_HEIGHTS.max }}>
            <View
              className={`rounded-[5px] ${distanceM > 0 ? "bg-primary" : "bg-track"}`}
              style={{ height: getBarHeight(distanceM) }}
            />
          </View>
          <AppText
            variant={startMs === todayStartMs ? "label" : "caption"}
            maxFontSizeMultiplier={1.1}
            style={{ fontSize: 12 }}
          >
            {formatWeekday(startMs).charAt(0)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
