import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTheme } from "../theme/useTheme";
import { AppText } from "./AppText";

const STEPS = ["account", "profile", "scooter"] as const;

/** The band below the header of each onboarding screen. */
export function OnboardingSteps({ currentStep }: { currentStep: (typeof STEPS)[number] }) {
  const { t } = useTranslation("auth", { keyPrefix: "steps" });
  const { colors } = useTheme();
  const currentIndex = STEPS.indexOf(currentStep);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("label", { number: currentIndex + 1, total: STEPS.length, name: t(currentStep) })}
      className="flex-row gap-2 px-4 pb-1 pt-3"
    >
      {STEPS.map((step, index) => (
        <View key={step} className="flex-1 gap-1.5">
          <View className={`h-1.5 rounded-full ${index <= currentIndex ? "bg-primary" : "bg-track"}`} />
          <View className="flex-row items-center gap-1">
            {index < currentIndex && <Check size={14} color={colors.primary} strokeWidth={3} />}
            <AppText variant={index === currentIndex ? "label" : "caption"} className="shrink">
              {index < currentIndex ? t(step) : `${index + 1}. ${t(step)}`}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}
