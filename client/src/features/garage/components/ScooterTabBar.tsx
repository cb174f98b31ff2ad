import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { AppText } from "../../../components/AppText";
import { getTintedColors } from "../../../theme/colors";
import { useTheme } from "../../../theme/useTheme";
import { SCOOTER_TABS, type ScooterTab } from "../core/scooterTabs";

/** The space before the selected tab, in which the previous tab stays partly visible. */
const LEADING_SPACE = 72;

interface ScooterTabBarProps {
  selectedTab: ScooterTab;
  onSelect: (tab: ScooterTab) => void;
}

export function ScooterTabBar({ selectedTab, onSelect }: ScooterTabBarProps) {
  const { t } = useTranslation("garage");
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsByTab, setOffsetsByTab] = useState<Partial<Record<ScooterTab, number>>>({});
  const selectedOffset = offsetsByTab[selectedTab] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - LEADING_SPACE),
      animated: !isMotionReduced,
    });
  }, [selectedOffset, isMotionReduced]);

  return (
    <View role="tablist">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: 16, gap: 8 }}
      >
        {SCOOTER_TABS.map((tab) => {
          const isSelected = tab === selectedTab;
          const { background, foreground } = isSelected
            ? { background: colors.primary, foreground: colors.onPrimary }
            : getTintedColors(colors, colors.onSurfaceVariant);
          return (
            <Pressable
              key={tab}
              role="tab"
              aria-label={t(`tabs.${tab}`)}
              aria-selected={isSelected}
              onPress={() => onSelect(tab)}
              onLayout={({ nativeEvent: { layout } }) =>
                setOffsetsByTab((offsets) => ({ ...offsets, [tab]: layout.x }))
              }
              className="py-1 active:opacity-70"
            >
              <View
                className="min-h-10 justify-center rounded-full px-3.5 py-1"
                style={{ backgroundColor: background }}
              >
                <AppText variant="strong" style={{ color: foreground, fontSize: 14 }}>
                  {t(`tabs.${tab}`)}
                </AppText>
              </View>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}
