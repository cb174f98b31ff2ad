import {
  isProScope,
  LEADERBOARD_METRICS,
  LEADERBOARD_PERIODS,
  LEADERBOARD_SCOPES,
  type LeaderboardFilter,
} from "@kickwatt/core/schemas/leaderboard";
import Flag from "lucide-react-native/icons/flag";
import Gauge from "lucide-react-native/icons/gauge";
import Globe from "lucide-react-native/icons/globe";
import Hexagon from "lucide-react-native/icons/hexagon";
import MapPin from "lucide-react-native/icons/map-pin";
import Route from "lucide-react-native/icons/route";
import Scooter from "lucide-react-native/icons/scooter";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { useProfile } from "../../../services/useRider";
import { useIsPro } from "../../../services/pro/useIsPro";
import { openPaywall } from "../../../services/pro/openPaywall";
import { useScooters } from "../../garage/api/scooters";
import { useScooterNames } from "../../garage/hooks/useScooterNames";
import { FilterSelect } from "./FilterSelect";

const METRIC_ICONS = { distance: Route, topSpeed: Gauge, explorers: Hexagon };
const SCOPE_ICONS = { city: MapPin, world: Globe, country: Flag, model: Scooter };

interface LeaderboardFiltersProps {
  filter: LeaderboardFilter;
  onChange: (changes: Partial<LeaderboardFilter>) => void;
}

export function LeaderboardFilters({ filter, onChange }: LeaderboardFiltersProps) {
  const { t } = useTranslation("leaderboards");
  const { getModelNames } = useScooterNames();
  const { city } = useProfile();
  const isPro = useIsPro();
  const lastUsedScooter = useScooters().data?.[0];
  const model = lastUsedScooter ? getModelNames(lastUsedScooter.model).title : t("unknownModel");

  return (
    <View className="mb-4 gap-2.5">
      <SegmentedControl
        accessibilityLabel={t("period")}
        options={LEADERBOARD_PERIODS.map((period) => ({ value: period, label: t(`periods.${period}`) }))}
        value={filter.period}
        onChange={(period) => onChange({ period })}
      />
      <View className="flex-row gap-3">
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
        <FilterSelect
          title={t("scope")}
          options={LEADERBOARD_SCOPES.map((scope) => ({
            value: scope,
            icon: SCOPE_ICONS[scope],
            label: t(`scopes.${scope}.label`, { city, model }),
            description: t(`scopes.${scope}.description`),
            isLocked: isProScope(scope) && !isPro,
          }))}
          value={filter.scope}
          onSelect={({ value, isLocked }) =>
            isLocked ? openPaywall("extendedLeaderboards") : onChange({ scope: value })
          }
        />
      </View>
    </View>
  );
}
