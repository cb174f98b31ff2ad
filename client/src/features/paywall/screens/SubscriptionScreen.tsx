import ExternalLink from "lucide-react-native/icons/external-link";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { QueryContent } from "../../../components/QueryContent";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { SectionHeader } from "../../../components/SectionHeader";
import { Skeleton } from "../../../components/Skeleton";
import { useCheckout } from "../api/checkout";
import { useEntitlements } from "../api/entitlement";
import { BenefitList } from "../components/BenefitList";
import { CheckoutNotice } from "../components/CheckoutNotice";
import { SubscriptionCard } from "../components/SubscriptionCard";
import { useIsPro } from "../../../services/pro/useIsPro";
import { openPaywall } from "../../../services/pro/openPaywall";
import { openStoreSubscriptions } from "../openStoreSubscriptions";

export function SubscriptionScreen() {
  const { t } = useTranslation("billing");
  const entitlementQuery = useEntitlements();
  const checkout = useCheckout();
  const isPro = useIsPro();

  function openPlans() {
    checkout.reset();
    openPaywall();
  }

  return (
    <Screen>
      <ScreenHeader title={t("subscription.title")} />
      <ScrollContent gap={16} onRefresh={entitlementQuery.refetch}>
        <QueryContent query={entitlementQuery} skeleton={<Skeleton heights={[144]} />}>
          {(entitlements) => <SubscriptionCard entitlements={entitlements} />}
        </QueryContent>
        {!isPro && <Button label={t("subscription.seePlans")} onPress={openPlans} />}
        {entitlementQuery.data?.subscription && (
          <Button
            variant="secondary"
            icon={ExternalLink}
            label={t("subscription.manage")}
            onPress={openStoreSubscriptions}
          />
        )}
        <SectionHeader title={t("subscription.includes")} />
        <BenefitList />
        <View className="mt-auto gap-2">
          <CheckoutNotice checkout={checkout} />
          <Button
            variant="text"
            label={t("restore")}
            onPress={() => checkout.mutate({ action: "restore" })}
            isLoading={checkout.isPending}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}
