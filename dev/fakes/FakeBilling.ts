import type { Billing, BillingProduct, PurchaseResult } from "@kickwatt/client/src/ports/Billing";
import type { EntitlementState } from "@kickwatt/core/schemas/entitlement";
import { DAY_MS } from "@kickwatt/core/units/conversions";
import type { VerifiedPurchase } from "@kickwatt/server/ports/PurchaseVerifier";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { encodeFakeReceipt } from "./fakeReceipt";

const MONTHLY: BillingProduct = {
  id: "pro.monthly",
  period: "month",
  price: 3.99,
  currency: "EUR",
  trialDays: 7,
};
const ANNUAL: BillingProduct = {
  id: "pro.annual",
  period: "year",
  price: 29.99,
  currency: "EUR",
  trialDays: 0,
};

interface FakeBillingState {
  hasProducts: boolean;
  purchaseOutcome: PurchaseResult["outcome"];
  pendingProductId: string | null;
  /** The store account's subscription. It outlives a reload, as it does in a real store. */
  subscription: VerifiedPurchase | null;
}

const INITIAL_STATE: FakeBillingState = {
  hasProducts: true,
  purchaseOutcome: "purchased",
  pendingProductId: null,
  subscription: null,
};

function getRemainingDays(state: EntitlementState, productId: string): number {
  return { trial: MONTHLY.trialDays, active: productId === ANNUAL.id ? 365 : 30, grace: 16, expired: 0 }[
    state
  ];
}

export class FakeBilling implements Billing {
  readonly store = createStore<FakeBillingState>()(
    persist(() => INITIAL_STATE, {
      name: "fakeBilling",
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ subscription }) => ({ subscription }),
    }),
  );
  private listener: ((receipt: string) => void) | null = null;
  private undeliveredReceipt: string | null = null;

  async getProducts() {
    const { hasProducts, subscription } = this.store.getState();
    if (!hasProducts) return [];
    return [subscription ? { ...MONTHLY, trialDays: 0 } : MONTHLY, ANNUAL];
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    const outcome = this.store.getState().purchaseOutcome;
    if (outcome === "purchased") return { outcome, receipt: this.completePurchase(productId) };
    if (outcome === "pending") this.store.setState({ pendingProductId: productId });
    return { outcome };
  }

  async restore() {
    const { subscription } = this.store.getState();
    return subscription && encodeFakeReceipt(subscription);
  }

  onEntitlementChange(listener: (receipt: string) => void) {
    this.listener = listener;
    if (this.undeliveredReceipt) this.reportChange(this.undeliveredReceipt);
    return () => {
      this.listener = null;
    };
  }

  approvePendingPurchase(): void {
    const { pendingProductId } = this.store.getState();
    if (pendingProductId) this.reportChange(this.completePurchase(pendingProductId));
  }

  /** Moves the subscription to state. Without a subscription, it starts a monthly one. */
  changeEntitlement(state: EntitlementState): void {
    this.reportChange(this.issueReceipt(state, this.store.getState().subscription?.productId ?? MONTHLY.id));
  }

  private completePurchase(productId: string): string {
    const isTrial = productId === MONTHLY.id && this.store.getState().subscription === null;
    this.store.setState({ pendingProductId: null });
    return this.issueReceipt(isTrial ? "trial" : "active", productId);
  }

  private issueReceipt(state: EntitlementState, productId: string): string {
    const subscription = {
      subscriptionId: this.store.getState().subscription?.subscriptionId ?? randomUUID(),
      productId,
      state,
      expiresAt: new Date(Date.now() + getRemainingDays(state, productId) * DAY_MS).toISOString(),
      issuedAt: new Date().toISOString(),
    };
    this.store.setState({ subscription });
    return encodeFakeReceipt(subscription);
  }

  private reportChange(receipt: string): void {
    this.undeliveredReceipt = this.listener ? null : receipt;
    this.listener?.(receipt);
  }
}
