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

const PLAN_CARD_HEIGHT = 104;

export function ProOffer({ feature, checkout }: { feature?: ProFeature; checkout: Checkout }) {
  const { t } = useTranslation(["billing", "common"]);
  const { fontScale } = useWindowDimensions();
  const { data: products, isPending, isLoadingError, refetch } = useProducts();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const product = products?.find(({ id }) => id === selectedId) ?? products?.[0];
  const headline = feature ?? "general";
  // With large text the links wrap, and the footer would then cover the plans.
  const areLinksInFooter = fontScale <= 1 || !product;

  return (
    <PaywallLayout
      footer={
        <>
          <CheckoutNotice checkout={checkout} />
          {product && <PurchaseButton product={product} checkout={checkout} />}
          {areLinksInFooter && <PaywallLinks checkout={checkout} />}
        </>
      }
    >
      <PaywallHero
        feature={feature}
        title={t(`headlines.${headline}.title`, { days: HISTORY_DAYS.pro })}
        message={t(`headlines.${headline}.message`)}
      />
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
      <BenefitList omittedFeature={feature} />
      {!areLinksInFooter && <PaywallLinks checkout={checkout} />}
    </PaywallLayout>
  );
}
