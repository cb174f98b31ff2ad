import { openPaywall } from "@kickwatt/client/src/services/pro/openPaywall";
import type { EntitlementState } from "@kickwatt/core/schemas/entitlement";
import { DAY_MS, MINUTE_MS } from "@kickwatt/core/units/conversions";
import { decodeFakeReceipt } from "@kickwatt/dev/fakes/fakeReceipt";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import { createErrorResponse } from "../inMemoryServer/state";
import { stubEntitlementRoutes } from "./support/entitlementRoutes";
import { advanceTime, pressButton, pressControl } from "./support/interactions";
import { TestPhone } from "./support/TestPhone";

const TRIAL_BUTTON = "Start 7-day free trial";

async function launchFreeRider(initialUrl: string, billingState = {}) {
  const phone = new TestPhone();
  const { profile } = await phone.createSignedInRider();
  stubEntitlementRoutes(phone.server, profile);
  phone.fakes.billing.store.setState(billingState);
  await phone.launchApp(initialUrl);
  return phone;
}

function createStoreSubscription(state: EntitlementState) {
  const times = { issuedAt: "2026-06-01T00:00:00.000Z", expiresAt: "2026-07-01T00:00:00.000Z" };
  return { subscriptionId: "subscription-1", productId: "pro.monthly", state, ...times };
}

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

describe("an unfinished purchase", () => {
  async function launchPendingPurchase() {
    const phone = await launchFreeRider("/paywall", { purchaseOutcome: "pending" });
    await pressButton(TRIAL_BUTTON);
    await screen.findByText("Waiting for approval");
    return phone;
  }

  async function launchUnsentPurchase() {
    const phone = await launchFreeRider("/paywall");
    phone.server.overrideRoute("POST /entitlement", () => createErrorResponse("internal_error"));
    await pressButton(TRIAL_BUTTON);
    await screen.findByText("Your purchase is saved");
    return phone;
  }

  describe.each([
    { name: "pending", launchPurchase: launchPendingPurchase, expectedTitle: "Waiting for approval" },
    { name: "unsent", launchPurchase: launchUnsentPurchase, expectedTitle: "Your purchase is saved" },
  ])("that is $name", ({ launchPurchase, expectedTitle }) => {
    test("replaces the purchase button when the Paywall opens again", async () => {
      await launchPurchase();
      await pressButton("Close");

      act(() => openPaywall());

      await screen.findByRole("button", { name: "Continue" });
      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
      expect(screen.queryByRole("button", { name: /trial|Subscribe/ })).toBeNull();
    });

    test("shows in Subscription after a restart", async () => {
      const phone = await launchPurchase();

      await phone.restartApp("/settings/subscription");

      expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    });
  });

  test("is sent again after a 500, without a restart", async () => {
    const phone = await launchUnsentPurchase();
    await advanceTime(MINUTE_MS);
    stubEntitlementRoutes(phone.server, phone.server.state.accounts[0].profile);

    await advanceTime(2 * MINUTE_MS);

    expect(screen.getByText("Welcome to Pro")).toBeOnTheScreen();
  });

  test("can be bought again when the rider says that it was declined", async () => {
    await launchPendingPurchase();

    await pressButton("It was declined");

    expect(await screen.findByRole("button", { name: TRIAL_BUTTON })).toBeOnTheScreen();
  });

  test("is no longer pending after three days", async () => {
    const phone = await launchPendingPurchase();
    jest.setSystemTime(Date.now() + 3 * DAY_MS);

    await phone.restartApp("/paywall");
    await advanceTime(1000);

    expect(screen.getByRole("button", { name: TRIAL_BUTTON })).toBeOnTheScreen();
  });

  test("names its buyer when it is approved while another account is signed in", async () => {
    const phone = await launchPendingPurchase();
    const buyerId = phone.rider.profileId;
    await act(() => phone.services.session.signOut());
    await act(() => phone.services.session.signIn(phone.server.createRider({ handle: "noor" })));
    phone.server.overrideRoute("POST /entitlement", () => createErrorResponse("receipt_in_use"));

    phone.fakes.billing.approvePendingPurchase();
    await advanceTime(MINUTE_MS);

    const requests = phone.server.listRequests("POST /entitlement");
    expect(requests.map(({ body }) => decodeFakeReceipt(body.receipt).profileId)).toEqual([buyerId]);
  });

  test("that release 1.1.0 stored is sent at launch", async () => {
    const phone = await launchFreeRider("/");
    const receipt = "fake-receipt|old-1|pro.annual|active|2027-06-01T00:00:00.000Z|2026-06-01T00:00:00.000Z";
    await AsyncStorage.setItem(`${phone.rider.profileId}/unsentReceipt`, receipt);

    await phone.restartApp("/settings/subscription");

    expect(await screen.findByText(/^Paid until 1 Jun 2027/)).toBeOnTheScreen();
  });
});

describe("a subscription that the store did not report", () => {
  test("is found at launch", async () => {
    await launchFreeRider("/settings/subscription", { subscription: createStoreSubscription("active") });

    expect(await screen.findByText(/^Paid until/)).toBeOnTheScreen();
  });

  test("is found at sign-in", async () => {
    const phone = await launchFreeRider("/");
    await act(() => phone.services.session.signOut());
    phone.fakes.billing.store.setState({ subscription: createStoreSubscription("active") });

    await act(() =>
      phone.services.session.signIn(phone.server.state.createSession(phone.server.state.accounts[0])),
    );

    await waitFor(() => expect(phone.rider.profileStore.getState().isPro).toBe(true));
  });
});

describe("a curator's grant", () => {
  const GRANT = {
    productId: "grant",
    state: "active",
    expiresAt: "2030-01-01T12:00:00.000Z",
    source: "grant",
  };
  const SUBSCRIPTION = { ...createStoreSubscription("active"), source: "store" };
  const DELETION_WARNING = /doesn't cancel your Pro subscription/;

  async function launchGrantedRider(initialUrl: string, subscription) {
    const phone = new TestPhone();
    const proStatus = { isPro: true, proUntil: GRANT.expiresAt };
    await phone.createSignedInRider(proStatus);
    phone.server.stubResponse("GET /entitlement", { ...proStatus, entitlement: GRANT, subscription });
    await phone.launchApp(initialUrl);
    await advanceTime(1000);
  }

  test("leaves a paid subscription's Manage button", async () => {
    await launchGrantedRider("/settings/subscription", SUBSCRIPTION);

    expect(screen.getByRole("button", { name: "Manage or cancel in the store" })).toBeOnTheScreen();
    expect(screen.queryByText(/nothing to pay or cancel/)).toBeNull();
  });

  test("leaves a paid subscription's warning in Delete account", async () => {
    await launchGrantedRider("/settings/delete-account", SUBSCRIPTION);

    expect(screen.getByText(DELETION_WARNING)).toBeOnTheScreen();
  });

  test("alone needs no warning in Delete account", async () => {
    await launchGrantedRider("/settings/delete-account", null);

    expect(screen.queryByText(DELETION_WARNING)).toBeNull();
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
