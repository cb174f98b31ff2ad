import { openPaywall } from "@kickwatt/client/src/services/pro/openPaywall";
import { DAY_MS, MINUTE_MS } from "@kickwatt/core/units/conversions";
import { decodeFakeReceipt } from "@kickwatt/dev/fakes/fakeReceipt";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import { createErrorResponse } from "../inMemoryServer/state";
import { stubEntitlementRoutes } from "./support/entitlementRoutes";
import { createStoreSubscription, launchFreeRider, TRIAL_BUTTON } from "./support/billingControls";
import { advanceTime, pressButton } from "./support/interactions";
import { TestPhone } from "./support/TestPhone";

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

  test("is sent while the store is unavailable", async () => {
    const phone = await launchUnsentPurchase();
    jest.spyOn(phone.fakes.billing, "getLatestReceipt").mockReturnValue(new Promise(() => {}));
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
