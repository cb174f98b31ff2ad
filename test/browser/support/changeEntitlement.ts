import type { Page } from "@playwright/test";

/** Changes the subscription in the fake store, and waits until the app knows. */
export async function changeEntitlement(page: Page, state: "active" | "expired") {
  await page.evaluate((state) => kickwattDev.fakes.billing.changeEntitlement(state), state);
  await page.waitForFunction(
    (isPro) => kickwattDev.services.session.store.getState().rider.profileStore.getState().isPro === isPro,
    state === "active",
  );
}
