import {
  LEADERBOARD_METRICS,
  LEADERBOARD_PERIODS,
  type LeaderboardFilter,
} from "@kickwatt/core/schemas/leaderboard";
import Gauge from "lucide-react-native/icons/gauge";
import Hexagon from "lucide-react-native/icons/hexagon";
import Route from "lucide-react-native/icons/route";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { FilterSelect } from "./FilterSelect";
import { ScopeSelect } from "./ScopeSelect";

const METRIC_ICONS = { distance: Route, topSpeed: Gauge, explorers: Hexagon };

interface LeaderboardFiltersProps {
  filter: LeaderboardFilter;
  onChange: (changes: Partial<LeaderboardFilter>) => void;
}

export function LeaderboardFilters({ filter, onChange }: LeaderboardFiltersProps) {
  const { t } = useTranslation("leaderboards");
  return (
    <>
      <SegmentedControl
        accessibilityLabel={t("period")}
        options={LEADERBOARD_PERIODS.map((period) => ({ value: period, label: t(`periods.${period}`) }))}
        value={filter.period}
        onChange={(period) => onChange({ period })}
      />
      <View className="flex-row gap-2.5">
        <FilterSelect
          title={t("metric")}
          options={LEADERBOARD_METRICS.map((metric) => ({
            value: metric,
            icon: METRIC_ICONS[metric],
            label: t(`metrics.${metric}.label`),
            description: t(`metrics.${metric}.description`),
          }))}
          value={filter.metric}
          onSelect={({ value }) => onChange({ metric: value })}
        />
        <ScopeSelect selection={filter} onChange={onChange} />
      </View>
    </>
  );
}
