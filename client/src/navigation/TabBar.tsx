import type { BottomTabBarProps } from "expo-router/js-tabs";
import Activity from "lucide-react-native/icons/activity";
import Gauge from "lucide-react-native/icons/gauge";
import Hexagon from "lucide-react-native/icons/hexagon";
import Trophy from "lucide-react-native/icons/trophy";
import User from "lucide-react-native/icons/user";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { AppText } from "../components/AppText";
import { RunningRideBar } from "../features/recording/components/RunningRideBar";
import { useTheme } from "../theme/useTheme";

const TABS = [
  { routeName: "index", icon: Gauge },
  { routeName: "feed", icon: Activity },
  { routeName: "rankings", icon: Trophy },
  { routeName: "territory", icon: Hexagon },
  { routeName: "profile", icon: User },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View className="border-t border-outline bg-surface" style={{ paddingBottom: insets.bottom }}>
      <RunningRideBar />
      <View role="tablist" className="flex-row">
        {TABS.map(({ routeName, icon: Icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? "primary" : "onSurfaceVariant";
          return (
            <Pressable
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              className="h-[60px] flex-1 items-center justify-center gap-0.5 active:opacity-60"
            >
              <Icon size={24} color={colors[color]} />
              <AppText
                variant="label"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={{ fontSize: 11 }}
              >
                {t(`tabs.${routeName}`)}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
