import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Figure } from "../../../components/Figure";
import type { BillingProduct } from "../../../ports/Billing";
import { useTheme } from "../../../theme/useTheme";
import { computeAnnualSavingPercent, formatPrice } from "../core/pricing";

interface PlanPickerProps {
  products: BillingProduct[];
  selectedId: string;
  onSelect: (productId: string) => void;
  isDisabled: boolean;
}

export function PlanPicker({ products, selectedId, onSelect, isDisabled }: PlanPickerProps) {
  const { t, i18n } = useTranslation("billing");
  const { colors } = useTheme();
  const savingPercent = computeAnnualSavingPercent(products);

  function getPlanNote({ period, trialDays }: BillingProduct): string {
    if (trialDays > 0) return t("plans.trial", { days: trialDays });
    if (period === "year" && savingPercent > 0) return t("plans.saving", { percent: savingPercent });
    return t("plans.cancelAnyTime");
  }

  return (
    <View role="radiogroup" aria-label={t("plans.label")} className="flex-row gap-3">
      {products.map((product) => {
        const isSelected = product.id === selectedId;
        const name = t(`plans.${product.period}.name`);
        const price = formatPrice(product, i18n.language);
        const note = getPlanNote(product);
        return (
          <Pressable
            key={product.id}
            role="radio"
            aria-label={`${name}, ${price}, ${note}`}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(product.id)}
            className={`flex-1 rounded-card border-2 bg-surface p-3.5 active:opacity-70 ${isSelected ? "border-primary" : "border-outline"}`}
          >
            <View className="flex-row items-center gap-1">
              <AppText variant="strong" maxFontSizeMultiplier={1.3} className="flex-1">
                {name}
              </AppText>
              {isSelected ? (
                <CircleCheck size={20} color={colors.primary} />
              ) : (
                <Circle size={20} color={colors.onSurfaceVariant} />
              )}
            </View>
            <View className="flex-row flex-wrap items-baseline gap-x-1">
              <Figure value={price} />
              <AppText variant="label" color="onSurfaceVariant">
                {t(`plans.${product.period}.unit`)}
              </AppText>
            </View>
            <AppText variant="caption">{note}</AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
