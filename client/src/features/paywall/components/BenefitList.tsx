import { HISTORY_DAYS, type ProFeature } from "@kickwatt/core/entitlement/proFeatures";
import ChartLine from "lucide-react-native/icons/chart-line";
import Contrast from "lucide-react-native/icons/contrast";
import Flame from "lucide-react-native/icons/flame";
import History from "lucide-react-native/icons/history";
import Scooter from "lucide-react-native/icons/scooter";
import Trophy from "lucide-react-native/icons/trophy";
import Wrench from "lucide-react-native/icons/wrench";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { useTheme } from "../../../theme/useTheme";

/** A row that covers a single ProFeature has that feature's name. */
const BENEFITS = [
  { name: "multipleScooters", icon: Scooter },
  { name: "longHistory", icon: History },
  { name: "rideData", icon: ChartLine },
  { name: "extendedLeaderboards", icon: Trophy },
  { name: "heatMap", icon: Flame },
  { name: "scooterCare", icon: Wrench },
  { name: "appearance", icon: Contrast },
] as const;

/** What Pro includes. omittedFeature is one that the screen has already named. */
export function BenefitList({ omittedFeature }: { omittedFeature?: ProFeature }) {
  const { t } = useTranslation("billing");
  const { colors } = useTheme();
  return (
    <Card className="gap-2.5">
      {BENEFITS.filter(({ name }) => name !== omittedFeature).map(({ name, icon: Icon }) => (
        <View key={name} className="flex-row items-center gap-3">
          <Icon size={20} color={colors.primary} />
          <AppText className="flex-1">{t(`benefits.${name}`, { days: HISTORY_DAYS.pro })}</AppText>
        </View>
      ))}
    </Card>
  );
}
