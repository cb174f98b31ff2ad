import type { Billing, BillingProduct, PurchaseResult } from "@kickwatt/client/src/ports/Billing";
import type { EntitlementState } from "@kickwatt/core/schemas/entitlement";
import { DAY_MS } from "@kickwatt/core/units/conversions";
import type { VerifiedPurchase } from "@kickwatt/server/ports/PurchaseVerifier";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { Emitter } from "./Emitter";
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

type Order = Pick<VerifiedPurchase, "productId" | "profileId">;

interface FakeBillingState {
  hasProducts: boolean;
  purchaseOutcome: PurchaseResult["outcome"];
  pendingOrder: Order | null;
  /** The store account's subscription. It outlives a reload, as it does in a real store. */
  subscription: VerifiedPurchase | null;
}

const INITIAL_STATE: FakeBillingState = {
  hasProducts: true,
  purchaseOutcome: "purchased",
  pendingOrder: null,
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
      partialize: ({ pendingOrder, subscription }) => ({ pendingOrder, subscription }),
    }),
  );
  private readonly changes = new Emitter<void>();

  async getProducts() {
    const { hasProducts, subscription } = this.store.getState();
    if (!hasProducts) return [];
    return [subscription ? { ...MONTHLY, trialDays: 0 } : MONTHLY, ANNUAL];
  }

  async purchase(productId: string, profileId: string): Promise<PurchaseResult> {
    const outcome = this.store.getState().purchaseOutcome;
    if (outcome === "purchased") return { outcome, receipt: this.completeOrder({ productId, profileId }) };
    if (outcome === "pending") this.store.setState({ pendingOrder: { productId, profileId } });
    return { outcome };
  }

  async getLatestReceipt() {
    const { subscription } = this.store.getState();
    return subscription && encodeFakeReceipt(subscription);
  }

  restore() {
    return this.getLatestReceipt();
  }

  onEntitlementChange(listener: () => void) {
    return this.changes.addListener(listener);
  }

  approvePendingPurchase(): void {
    const { pendingOrder } = this.store.getState();
    if (!pendingOrder) return;
    this.completeOrder(pendingOrder);
    this.changes.emitEvent();
  }

  /** Moves the subscription to state. Without a subscription, it starts a monthly one, as if bought outside the app. */
  changeEntitlement(state: EntitlementState): void {
    this.issueReceipt(
      state,
      this.store.getState().subscription ?? { productId: MONTHLY.id, profileId: null },
    );
    this.changes.emitEvent();
  }

  private completeOrder(order: Order): string {
    const isTrial = order.productId === MONTHLY.id && this.store.getState().subscription === null;
    this.store.setState({ pendingOrder: null });
    return this.issueReceipt(isTrial ? "trial" : "active", order);
  }

  private issueReceipt(state: EntitlementState, { productId, profileId }: Order): string {
    const subscription = {
      subscriptionId: this.store.getState().subscription?.subscriptionId ?? randomUUID(),
      profileId,
      productId,
      state,
      expiresAt: new Date(Date.now() + getRemainingDays(state, productId) * DAY_MS).toISOString(),
      issuedAt: new Date().toISOString(),
    };
    this.store.setState({ subscription });
    return encodeFakeReceipt(subscription);
  }
}
