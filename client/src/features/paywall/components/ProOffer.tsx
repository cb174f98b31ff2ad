import { HISTORY_DAYS, type ProFeature } from "@kickwatt/core/entitlement/proFeatures";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Store from "lucide-react-native/icons/store";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { Notice } from "../../../components/Notice";
import { Skeleton } from "../../../components/Skeleton";
import { useProducts, type Checkout } from "../api/checkout";
import { BenefitList } from "./BenefitList";
import { CheckoutNotice } from "./CheckoutNotice";
import { PaywallHero } from "./PaywallHero";
import { PaywallLayout } from "./PaywallLayout";
import { PaywallLinks } from "./PaywallLinks";
import { PlanPicker } from "./PlanPicker";
import { PurchaseButton } from "./PurchaseButton";

/** In a shorter window the benefits would push the plans out of view, so the plans come first. */
const MIN_FULL_LAYOUT_HEIGHT = 740;
const PLAN_CARD_HEIGHT = 104;

export function ProOffer({ feature, checkout }: { feature?: ProFeature; checkout: Checkout }) {
  const { t } = useTranslation(["billing", "common"]);
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
  const { data: products, isPending, isLoadingError, refetch } = useProducts();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const product = products?.find(({ id }) => id === selectedId) ?? products?.[0];
  const headline = feature ?? "general";

  return (
    <PaywallLayout
      hasDivider={isCompact}
      footer={
        <>
          <CheckoutNotice checkout={checkout} />
          {product && <PurchaseButton product={product} checkout={checkout} />}
          <PaywallLinks checkout={checkout} />
        </>
      }
    >
      <PaywallHero
        title={t(`headlines.${headline}.title`, { days: HISTORY_DAYS.pro })}
        message={t(`headlines.${headline}.message`)}
      />
      {!isCompact && <BenefitList omittedFeature={feature} />}
      {isPending && <Skeleton heights={[PLAN_CARD_HEIGHT]} />}
      {isLoadingError && (
        <Notice
          icon={CloudOff}
          tone="warning"
          message={t("pricesFailed")}
          action={{ label: t("common:retry"), onPress: refetch }}
        />
      )}
      {products?.length === 0 && (
        <Notice
          icon={Store}
          tone="warning"
          title={t("unavailable.title")}
          message={t("unavailable.message")}
        />
      )}
      {products && product && (
        <PlanPicker
          products={products}
          selectedId={product.id}
          onSelect={setSelectedId}
          isDisabled={checkout.isPending}
        />
      )}
      {isCompact && <BenefitList omittedFeature={feature} />}
    </PaywallLayout>
  );
}
