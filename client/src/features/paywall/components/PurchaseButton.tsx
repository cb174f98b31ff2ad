import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { navigateBack } from "../../../components/navigateBack";
import { showErrorToast } from "../../../components/showToast";
import type { BillingProduct } from "../../../ports/Billing";
import { useRider } from "../../../services/useRider";
import type { Checkout } from "../api/checkout";
import { useUnfinishedPurchase, writePurchaseField } from "../api/unfinishedPurchase";
import { formatPrice } from "../core/pricing";

/** Buys product and states its terms. While a purchase is unfinished, it offers no second one. */
export function PurchaseButton({ product, checkout }: { product: BillingProduct; checkout: Checkout }) {
  const { t, i18n } = useTranslation(["billing", "common"]);
  const rider = useRider();
  const unfinishedPurchase = useUnfinishedPurchase();
  if (unfinishedPurchase) {
    return (
      <View className="flex-row gap-2">
        {unfinishedPurchase === "pending" && (
          <Button
            variant="text"
            label={t("declined")}
            onPress={() => writePurchaseField(rider, "purchasePendingSince", null).catch(showErrorToast)}
            className="grow"
          />
        )}
        <Button variant="secondary" label={t("common:continue")} onPress={navigateBack} className="grow" />
      </View>
    );
  }

  const hasTrial = product.trialDays > 0;
  const rate = t(`plans.${product.period}.rate`, { price: formatPrice(product, i18n.language) });
  return (
    <>
      <Button
        label={hasTrial ? t("startTrial", { days: product.trialDays }) : t("subscribe")}
        onPress={() => checkout.mutate({ action: "purchase", productId: product.id })}
        isLoading={checkout.isPending}
      />
      <AppText variant="caption" className="text-center">
        {t(hasTrial ? "renewalAfterTrial" : "renewal", { rate })}
      </AppText>
    </>
  );
}
