import { PRO_FEATURES } from "@kickwatt/core/entitlement/proFeatures";
import { useLocalSearchParams } from "expo-router";
import { useCheckout } from "../api/checkout";
import { ProOffer } from "../components/ProOffer";
import { ProWelcome } from "../components/ProWelcome";
import { useIsPro } from "../../../services/pro/useIsPro";

export function PaywallScreen() {
  const params = useLocalSearchParams();
  const feature = PRO_FEATURES.find((name) => name === params.feature);
  const checkout = useCheckout();
  const isPro = useIsPro();
  return isPro ? (
    <ProWelcome isRestored={checkout.data === "restored"} />
  ) : (
    <ProOffer feature={feature} checkout={checkout} />
  );
}
