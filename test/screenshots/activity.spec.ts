import { test } from "@playwright/test";
import {
  clickButton,
  createUniqueHandle,
  getVisibleText,
  openRoute,
  setOnline,
  signInAs,
} from "../browser/support/preview";
import { captureScreen } from "./captureScreen";

test("activity", async ({ page }) => {
  // Keeps the demo rider's items unread for other screenshots.
  await page.route("**/activity/read", (route) => route.abort());
  await signInAs(page, "alex");
  await clickButton(page, /^Activity/);
  await getVisibleText(page, "Stay in the loop").waitFor();
  await captureScreen(page, "activity-notification-prompt");

  await clickButton(page, "Not now");
  await captureScreen(page, "activity");

  await page
    .getByRole("button", { name: /gave you/ })
    .first()
    .click();
  await page.getByRole("heading", { name: /^\d+ volts?$/ }).waitFor();
  await captureScreen(page, "activity-volts");
});

test("volt toast", async ({ page }) => {
  await signInAs(page, "alex");
  await page.getByRole("button", { name: /^Activity, \d+ new/ }).waitFor();
  // The toast would otherwise leave between two variants.
  await page.evaluate(() => {
    const startTimer = window.setTimeout;
    window.setTimeout = (handler, delayMs, ...values) =>
      startTimer(handler, delayMs === 8000 ? 600_000 : delayMs, ...values);
  });
  await page.evaluate(async () => {
    const { api } = kickwattDev.services.session.store.getState().rider;
    await api.sendRequest({ parse: (body) => body }, { method: "POST", path: "/dev/friends/volts" });
    kickwattDev.fakes.push.messages.emitEvent({ path: "/activity", isOpened: false });
  });
  await getVisibleText(page, /gave you a volt$/).waitFor();
  await captureScreen(page, "activity-toast");
});

test("empty activity", async ({ page }) => {
  await signInAs(page, createUniqueHandle());
  await openRoute(page, "/activity");
  await getVisibleText(page, "Nothing here yet").waitFor();
  await captureScreen(page, "activity-empty");
});

test("activity offline", async ({ page }) => {
  await signInAs(page, "alex");
  await setOnline(page, false);
  await openRoute(page, "/activity");
  await getVisibleText(page, "This didn't load").waitFor();
  await captureScreen(page, "activity-error");
});
