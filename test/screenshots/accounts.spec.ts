import { test, type Page } from "@playwright/test";
import { changeEntitlement } from "../browser/support/changeEntitlement";
import {
  clickButton,
  createUniqueHandle,
  getVisibleText,
  openRoute,
  signInAs,
} from "../browser/support/preview";
import { captureScreen } from "./captureScreen";

function openLink(page: Page, path: string) {
  return page.evaluate((path) => kickwattDev.fakes.links.openLink(`kickwatt://${path}`), path);
}

test("links before sign-in", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("heading", { name: "Kickwatt" }).waitFor();
  await openLink(page, "link/start");
  await getVisibleText(page, /^Sign in first/).waitFor();
  await captureScreen(page, "sign-in-deferred-link");

  await openLink(page, "link/sign-in?token=used");
  await getVisibleText(page, "We couldn't sign you in").waitFor();
  await captureScreen(page, "sign-in-link-invalid");
  await clickButton(page, "Back to sign-in");

  const token = await page.evaluate(async () => {
    const { http } = kickwattDev.services;
    const email = "sam@kickwatt.example";
    await http.sendRequest({ method: "POST", path: "/auth/email-link", body: { email } });
    const { body: mails } = await http.sendRequest({ method: "GET", path: "/dev/mails" });
    return mails.find(({ to }) => to === email).token;
  });
  await openLink(page, `link/sign-in?token=${token}`);
  await getVisibleText(page, "Is this you?").waitFor();
  await captureScreen(page, "sign-in-link-question");

  await clickButton(page, "Yes, sign me in");
  await getVisibleText(page, "Start the ride now").waitFor();
  await captureScreen(page, "start-link-confirmation");
});

test("onboarding steps", async ({ page }) => {
  await signInAs(page, null);
  await page.getByLabel("Handle").fill("admin");
  await getVisibleText(page, /^admin is taken/).waitFor();
  await captureScreen(page, "onboarding-profile-step");

  await page.getByLabel("Handle").fill(createUniqueHandle());
  await page.getByLabel("City").fill("Austin TX");
  await clickButton(page, /^Austin/);
  await clickButton(page, "Continue");
  await page.getByLabel("Step 3 of 3: Scooter").waitFor();
  await captureScreen(page, "onboarding-scooter-step");
});

test("a deletion without a response", async ({ page }) => {
  await signInAs(page, createUniqueHandle());
  await page.route("**/account", (route) => route.abort());
  await page.evaluate(async () => {
    const { session } = kickwattDev.services;
    await Promise.allSettled([session.deleteAccount()]);
    await session.signOut();
  });
  await getVisibleText(page, "Was your account deleted?").waitFor();
  await captureScreen(page, "delete-account-unconfirmed");
});

test("a subscription beside a grant", async ({ page }) => {
  await signInAs(page, "alex");
  await changeEntitlement(page, "active");
  await openRoute(page, "/settings/subscription");
  await getVisibleText(page, /^Pro is also on us/).waitFor();
  await captureScreen(page, "subscription-with-grant");
});
