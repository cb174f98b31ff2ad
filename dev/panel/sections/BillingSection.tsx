import { ENTITLEMENT_STATES } from "@kickwatt/core/schemas/entitlement";
import { useStore } from "zustand";
import type { DevTools } from "../../entry/DevTools";
import { PanelButton, PanelChoice, PanelRow, PanelSection, PanelText } from "../controls";

export function BillingSection({ fakes: { billing } }: DevTools) {
  const { hasProducts, purchaseOutcome, pendingOrder, subscription } = useStore(billing.store);
  return (
    <PanelSection title="Billing">
      <PanelChoice
        label="Outcome of a purchase"
        options={["purchased", "cancelled", "pending", "failed"]}
        value={purchaseOutcome}
        onChange={(value) => billing.store.setState({ purchaseOutcome: value })}
      />
      <PanelText>Store subscription. The Pro rider login also has a grant, which these do not end.</PanelText>
      <PanelRow>
        {ENTITLEMENT_STATES.map((state) => (
          <PanelButton
            key={state}
            label={state}
            isSelected={subscription?.state === state}
            onPress={() => billing.changeEntitlement(state)}
          />
        ))}
      </PanelRow>
      <PanelRow>
        {pendingOrder !== null && (
          <PanelButton label="Approve pending purchase" onPress={() => billing.approvePendingPurchase()} />
        )}
        <PanelButton
          label="New store account"
          onPress={() => billing.store.setState({ subscription: null })}
        />
        <PanelButton
          label="No products"
          isSelected={!hasProducts}
          onPress={() => billing.store.setState({ hasProducts: !hasProducts })}
        />
      </PanelRow>
    </PanelSection>
  );
}
