import type { LucideIcon } from "lucide-react-native";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import FileText from "lucide-react-native/icons/file-text";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import TicketPercent from "lucide-react-native/icons/ticket-percent";
import Wrench from "lucide-react-native/icons/wrench";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { useTheme } from "../../../theme/useTheme";
import { SCOOTER_TABS, type ScooterTab } from "../core/scooterTabs";

const TAB_ICONS: Record<ScooterTab, LucideIcon> = {
  maintenance: Wrench,
  serviceLog: ClipboardList,
  warranty: ShieldCheck,
  discountCodes: TicketPercent,
  documents: FileText,
};

/** Up to this scale, the five labels fit a screen of 360 pt. */
const MAX_FONT_SCALE = 1.1;

interface ScooterTabBarProps {
  selectedTab: ScooterTab;
  onSelect: (tab: ScooterTab) => void;
}

export function ScooterTabBar({ selectedTab, onSelect }: ScooterTabBarProps) {
  const { t } = useTranslation("garage");
  const { colors } = useTheme();
  return (
    <View role="tablist" className="flex-row border-b border-outline bg-surface px-1">
      {SCOOTER_TABS.map((tab) => {
        const Icon = TAB_ICONS[tab];
        const isSelected = tab === selectedTab;
        const tone = isSelected ? "primary" : "onSurfaceVariant";
        return (
          <Pressable
            key={tab}
            role="tab"
            aria-label={t(`tabs.${tab}`)}
            aria-selected={isSelected}
            onPress={() => onSelect(tab)}
            className="min-w-11 grow items-center gap-0.5 pt-2.5 active:opacity-60"
          >
            <Icon size={22} color={colors[tone]} />
            <AppText
              variant="label"
              color={tone}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={{ fontSize: 11 }}
            >
              {t(tab === "discountCodes" ? "tabs.discountCodesShort" : `tabs.${tab}`)}
            </AppText>
            <View className={`mt-0.5 h-1 w-10 rounded-t-full ${isSelected ? "bg-primary" : "bg-surface"}`} />
          </Pressable>
        );
      })}
    </View>
  );
}
