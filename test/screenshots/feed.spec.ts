import { expect, test, type Page } from "@playwright/test";
import {
  clickButton,
  createUniqueHandle,
  getVisibleText,
  openRoute,
  setOnline,
  signInAs,
  simulateRiding,
} from "../browser/support/preview";
import { finishRide, startRide } from "../browser/support/rideControls";
import { captureScreen } from "./captureScreen";

function getFirstButton(page: Page, name: RegExp) {
  return page.getByRole("button", { name }).first();
}

async function openFeed(page: Page, handle: string) {
  await signInAs(page, handle);
  await openRoute(page, "/feed");
}

function sendRequest(page: Page, method: string, path: string) {
  return page.evaluate(
    (request) =>
      kickwattDev.services.session.store.getState().rider.api.sendRequest({ parse: (body) => body }, request),
    { method, path },
  );
}

test("feed and volts sheet", async ({ page }) => {
  await openFeed(page, "alex");
  await getFirstButton(page, /^(Give .* a volt|Volt given)/).click();
  await captureScreen(page, "feed");

  // Older rides have more volts.
  const giverSummary = getFirstButton(page, /^You, .* others$/);
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await giverSummary.waitFor({ timeout: 1000 });
  }).toPass({ intervals: [0] });
  await giverSummary.click();
  await getVisibleText(page, "Take back volt").waitFor();
  await captureScreen(page, "volts-sheet");
});

test("feed offline", async ({ page }) => {
  await openFeed(page, "alex");
  await getFirstButton(page, /^Ride by/).waitFor();
  await setOnline(page, false);
  await getFirstButton(page, /^Give .* a volt/).click();
  await captureScreen(page, "feed-offline");

  await clickButton(page, "Sends when you're back online");
  await getVisibleText(page, /^The full list loads/).waitFor();
  await captureScreen(page, "volts-sheet-offline");
});

test("a friend's ride", async ({ page }) => {
  await openFeed(page, "alex");
  // camille does not follow back, so her rides have no route.
  await getFirstButton(page, /^Ride by (?!camille)/).click();
  await getVisibleText(page, "Average").waitFor();
  await captureScreen(page, "friend-ride");
});

test("volts sheet of an own ride", async ({ page }) => {
  await signInAs(page, "alex");
  const { items } = await sendRequest(page, "GET", "/rides?limit=3");
  const [ride] = items.sort((first, second) => second.voltCount - first.voltCount);
  await openRoute(page, `/rides/${ride.id}`);
  const giverSummary = page.getByRole("button", { name: /others?$/ });
  await giverSummary.evaluate((element) => element.scrollIntoView({ block: "center" }));
  await captureScreen(page, "report-highlights");

  await giverSummary.click();
  await getFirstButton(page, /^(Volt back|Volt given) to/).click();
  await captureScreen(page, "volts-sheet-own-ride");
});

test("a private rider's report", async ({ page }) => {
  await signInAs(page, createUniqueHandle());
  await startRide(page);
  await simulateRiding(page, { speedKmh: 20, seconds: 120 });
  await finishRide(page);
  await getVisibleText(page, "Share with followers").evaluate((element) =>
    element.scrollIntoView({ block: "center" }),
  );
  await captureScreen(page, "report-private");

  await clickButton(page, "Share with followers");
  await captureScreen(page, "report-share-with-followers");
});

test("empty feed and hidden routes", async ({ page }) => {
  await openFeed(page, createUniqueHandle());
  await getVisibleText(page, "Follow riders to fill your feed").waitFor();
  await captureScreen(page, "feed-empty");

  // Demo riders follow back within seconds, which shares their routes. A stranger's view of their rides stays hidden.
  const { items } = await sendRequest(page, "GET", "/profiles?handle=mara");
  const ridePage = await sendRequest(page, "GET", `/profiles/${items[0].id}/rides`);
  await page.route("**/feed", (route) => route.fulfill({ json: ridePage }));
  await page.evaluate(() =>
    kickwattDev.services.session.store.getState().rider.queryClient.invalidateQueries(),
  );
  await getFirstButton(page, /^Ride by/).waitFor();
  await captureScreen(page, "feed-hidden-routes");

  await getFirstButton(page, /^Ride by/).click();
  await getVisibleText(page, "Average").waitFor();
  await captureScreen(page, "friend-ride-hidden-route");
});

test("feed loading and error", async ({ page }) => {
  await signInAs(page, "alex");
  const feedRoute = new Promise((resolve) => page.route("**/feed", resolve));
  await openRoute(page, "/feed");
  await page.getByRole("heading", { name: "Feed" }).waitFor();
  await captureScreen(page, "feed-loading", { isLoadingState: true });

  await (await feedRoute).abort();
  await getVisibleText(page, "This didn't load").waitFor();
  await captureScreen(page, "feed-error");
});
