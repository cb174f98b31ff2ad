import ChartBar from "lucide-react-native/icons/chart-bar";
import ChartSpline from "lucide-react-native/icons/chart-spline";
import Gauge from "lucide-react-native/icons/gauge";
import Mountain from "lucide-react-native/icons/mountain";
import Timer from "lucide-react-native/icons/timer";
import TrendingUpDown from "lucide-react-native/icons/trending-up-down";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListRow } from "../../../../components/ListRow";
import { ProUpsell } from "../../../../services/pro/ProUpsell";

const CHARTS = [
  { name: "speed", icon: Gauge },
  { name: "acceleration", icon: TrendingUpDown },
  { name: "zones", icon: ChartBar },
  { name: "sustained", icon: Timer },
  { name: "climb", icon: Mountain },
] as const;

export function AnalyticsUpsell() {
  const { t } = useTranslation("analytics");
  return (
    <ProUpsell feature="analytics" icon={ChartSpline} title={t("upsell.title")} message={t("upsell.message")}>
      <View className="border-t border-outline pl-3 pt-2">
        {CHARTS.map(({ name, icon }) => (
          <ListRow key={name} icon={icon} title={t(`${name}.title`)} subtitle={t(`${name}.summary`)} />
        ))}
      </View>
    </ProUpsell>
  );
}
