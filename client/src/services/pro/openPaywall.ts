import type { ProFeature } from "@kickwatt/core/entitlement/proFeatures";
import { router } from "expo-router";

/** The Paywall's headline names feature. After a purchase it returns to the screen that opened it. */
export function openPaywall(feature?: ProFeature): void {
  router.push({ pathname: "/paywall", params: { feature } });
}
