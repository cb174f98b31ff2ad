import { openPaywall } from "@kickwatt/client/src/services/pro/openPaywall";
import type { EntitlementState } from "@kickwatt/core/schemas/entitlement";
import { act, screen, waitFor } from "@testing-library/react-native";
import { createErrorResponse } from "../inMemoryServer/state";
import { createStoreSubscription, launchFreeRider, TRIAL_BUTTON } from "./support/billingControls";
import { advanceTime, pressButton, pressControl } from "./support/interactions";
import { TestPhone } from "./support/TestPhone";

async function changeEntitlement(phone: TestPhone, state: EntitlementState) {
  phone.fakes.billing.changeEntitlement(state);
  await advanceTime(0);
}

async function setOnline(phone: TestPhone, isOnline: boolean) {
  act(() => phone.fakes.network.store.setState({ isOnline }));
  await advanceTime(0);
}

describe("offer", () => {
  test.each([
    { feature: "gpxExport", expectedHeadline: "Your routes as GPX" },
    { feature: "unknownFeature", expectedHeadline: "More from every ride" },
  ])("the headline for $feature is $expectedHeadline", async ({ feature, expectedHeadline }) => {
    await launchFreeRider(`/paywall?feature=${feature}`);

    expect(await screen.findByRole("heading", { name: expectedHeadline })).toBeOnTheScreen();
  });

  test("says that subscriptions are unavailable when Billing has no products", async () => {
    await launchFreeRider("/paywall", { hasProducts: false });

    expect(await screen.findByText("Subscriptions are unavailable")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: TRIAL_BUTTON })).toBeNull();
  });

  test("opens the privacy policy", async () => {
    await launchFreeRider("/paywall");

    await pressControl("link", "Privacy");

    expect(screen.getByRole("heading", { name: "What other riders see" })).toBeOnTheScreen();
  });
});

describe("purchase", () => {
  test("returns to the screen that opened the Paywall, unlocked", async () => {
    await launchFreeRider("/settings");
    await pressControl("radio", "High contrast, needs Pro");

    await pressButton(TRIAL_BUTTON);
    await pressButton("Continue");

    expect(await screen.findByLabelText("High contrast")).toBeOnTheScreen();
  });

  test("buys the selected plan", async () => {
    const phone = await launchFreeRider("/paywall");
    await pressControl("radio", "Annual, €29.99, Save 37%");

    await pressButton("Subscribe to Pro");

    expect(await screen.findByText("Welcome to Pro")).toBeOnTheScreen();
    expect(phone.rider.profileStore.getState().proUntil).toMatch(/^2027-06-17/);
  });

  test.each([
    { purchaseOutcome: "cancelled", expectedTitle: "Purchase cancelled" },
    { purchaseOutcome: "pending", expectedTitle: "Waiting for approval" },
    { purchaseOutcome: "failed", expectedTitle: "The purchase didn't go through" },
  ])(
    "a $purchaseOutcome purchase shows its state and grants nothing",
    async ({ purchaseOutcome, expectedTitle }) => {
      const phone = await launchFreeRider("/paywall", { purchaseOutcome });

      await pressButton(TRIAL_BUTTON);

      expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
      expect(phone.rider.profileStore.getState().isPro).toBe(false);
    },
  );

  test("a pending purchase unlocks Pro once the store approves it", async () => {
    const phone = await launchFreeRider("/paywall", { purchaseOutcome: "pending" });
    await pressButton(TRIAL_BUTTON);

    phone.fakes.billing.approvePendingPurchase();

    expect(await screen.findByText("Welcome to Pro")).toBeOnTheScreen();
  });

  test("a receipt that the server refuses unlocks nothing", async () => {
    const phone = await launchFreeRider("/paywall");
    phone.server.overrideRoute("POST /entitlement", () => createErrorResponse("receipt_in_use"));

    await pressButton(TRIAL_BUTTON);

    expect(
      await screen.findByText("This subscription belongs to another Kickwatt account."),
    ).toBeOnTheScreen();
    expect(phone.rider.profileStore.getState().isPro).toBe(false);
  });

  test("an unsent receipt is sent on reconnect", async () => {
    const phone = await launchFreeRider("/paywall");
    await setOnline(phone, false);
    await pressButton(TRIAL_BUTTON);
    await screen.findByText("Your purchase is saved");

    await setOnline(phone, true);

    expect(await screen.findByText("Welcome to Pro")).toBeOnTheScreen();
  });

  test("an unsent receipt survives a restart", async () => {
    const phone = await launchFreeRider("/paywall");
    await setOnline(phone, false);
    await pressButton(TRIAL_BUTTON);
    phone.killApp();
    phone.fakes.network.store.setState({ isOnline: true });

    await phone.launchApp("/settings/subscription");

    expect(await screen.findByText("Free trial")).toBeOnTheScreen();
  });
});

describe("restore", () => {
  test.each([
    { name: "an active", subscription: createStoreSubscription("active"), expectedTitle: "Pro is back" },
    {
      name: "an expired",
      subscription: createStoreSubscription("expired"),
      expectedTitle: "Nothing to restore",
    },
    { name: "no", subscription: null, expectedTitle: "Nothing to restore" },
  ])("with $name subscription shows $expectedTitle", async ({ subscription, expectedTitle }) => {
    const phone = await launchFreeRider("/paywall");
    phone.fakes.billing.store.setState({ subscription });

    await pressButton("Restore purchases");

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe("expiry", () => {
  async function launchHighContrastSubscriber() {
    const phone = await launchFreeRider("/settings");
    await changeEntitlement(phone, "active");
    await pressControl("radio", "High contrast");
    return phone;
  }

  test("the grace period asks for a new payment method", async () => {
    const phone = await launchFreeRider("/settings/subscription");

    await changeEntitlement(phone, "grace");

    expect(await screen.findByText(/Update your payment method by 3 Jul 2026/)).toBeOnTheScreen();
  });

  test("Pro locks at proUntil without a connection", async () => {
    const phone = new TestPhone();
    await phone.createSignedInRider({ isPro: true, proUntil: new Date(Date.now() + 5000).toISOString() });
    await phone.launchApp("/settings");
    await setOnline(phone, false);

    await advanceTime(5000);

    expect(screen.getByLabelText("High contrast, needs Pro")).toBeOnTheScreen();
  });

  test("a downgrade falls back from high contrast to dark", async () => {
    const phone = await launchHighContrastSubscriber();

    await changeEntitlement(phone, "expired");

    expect(screen.getByRole("radio", { name: "Dark" })).toBeChecked();
  });

  test("a new purchase, which has no trial, brings high contrast back", async () => {
    const phone = await launchHighContrastSubscriber();
    await changeEntitlement(phone, "expired");
    act(() => openPaywall());

    await pressButton("Subscribe to Pro");
    await pressButton("Continue");

    expect(await screen.findByRole("radio", { name: "High contrast" })).toBeChecked();
  });
});

describe("trial reminder", () => {
  async function launchTrial() {
    const phone = await launchFreeRider("/paywall");
    await changeEntitlement(phone, "trial");
    await pressButton("Remind me");
    return phone;
  }

  test("is scheduled two days before the trial ends", async () => {
    const phone = await launchTrial();

    expect(phone.fakes.push.store.getState().reminders).toMatchObject([
      {
        title: "Your Pro trial ends in 2 days",
        fireAtMs: Date.UTC(2026, 5, 22, 10),
        path: "/settings/subscription",
      },
    ]);
  });

  test("is cancelled when the trial ends early", async () => {
    const phone = await launchTrial();

    await changeEntitlement(phone, "active");

    await waitFor(() => expect(phone.fakes.push.store.getState().reminders).toEqual([]));
  });

  test("is cancelled when the rider mutes it", async () => {
    const phone = await launchTrial();

    await act(() => phone.rider.settingsStore.setState({ mutedNotifications: ["trial"] }));

    expect(phone.fakes.push.store.getState().reminders).toEqual([]);
  });

  test("is not repeated at a launch after its time", async () => {
    const phone = await launchTrial();
    await phone.fakes.push.cancelAllReminders();
    jest.setSystemTime(Date.UTC(2026, 5, 23));

    await phone.restartApp("/settings/subscription");

    await screen.findByText("Free trial");
    expect(phone.fakes.push.store.getState().reminders).toEqual([]);
  });
});
