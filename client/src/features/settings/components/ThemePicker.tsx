import Check from "lucide-react-native/icons/check";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { useTheme } from "../../../theme/useTheme";
import { useIsPro } from "../../../services/pro/useIsPro";
import { openPaywall } from "../../../services/pro/openPaywall";
import { useSetting } from "../../../services/settings/useSetting";
import { ThemePreview } from "./ThemePreview";

const THEMES = ["system", "dark", "light", "highContrast"] as const;
/** At a larger scale, "Kontrast" is wider than its tile on a 360 pt screen. */
const MAX_LABEL_SCALE = 1.2;
const BADGE_CLASSES = "absolute -right-1 -top-1 h-6 w-6 items-center justify-center rounded-full";

export function ThemePicker() {
  const { t } = useTranslation("settings");
  const { colors } = useTheme();
  const isPro = useIsPro();
  const [storedTheme, setTheme] = useSetting("theme");
  // The setting survives a downgrade, during which the app is dark.
  const selectedTheme = storedTheme === "highContrast" && !isPro ? "dark" : storedTheme;

  return (
    <View role="radiogroup" aria-label={t("theme.label")} className="flex-row gap-2">
      {THEMES.map((theme) => {
        const isSelected = theme === selectedTheme;
        const isLocked = theme === "highContrast" && !isPro;
        const label = t(`theme.${theme}`);
        return (
          <Pressable
            key={theme}
            role="radio"
            aria-label={isLocked ? t("needsPro", { label }) : label}
            aria-checked={isSelected}
            onPress={() => (isLocked ? openPaywall("highContrastTheme") : setTheme(theme))}
            className="flex-1 gap-1.5 active:opacity-70"
          >
            <View
              className={`aspect-square overflow-hidden rounded-control border-2 ${isSelected ? "border-primary" : "border-outline"}`}
            >
              <ThemePreview theme={theme} />
            </View>
            {isSelected && (
              <View className={`${BADGE_CLASSES} bg-primary`}>
                <Check size={14} strokeWidth={3} color={colors.onPrimary} />
              </View>
            )}
            {isLocked && (
              <View className={`${BADGE_CLASSES} bg-volt`}>
                <Lock size={13} strokeWidth={2.6} color={colors.onVolt} />
              </View>
            )}
            <AppText
              variant={isSelected ? "label" : "caption"}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              className="text-center"
            >
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
