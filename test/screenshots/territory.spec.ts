import { test } from "@playwright/test";
import { pinchMap } from "../browser/support/mapGestures";
import {
  clickButton,
  createUniqueHandle,
  getVisibleText,
  openRoute,
  setOnline,
  signInAs,
} from "../browser/support/preview";
import { captureScreen } from "./captureScreen";

test("territory and heat map", async ({ page }) => {
  await signInAs(page, "alex");
  await openRoute(page, "/territory");
  await getVisibleText(page, "New this week").waitFor();
  await captureScreen(page, "territory");

  const heatMapSwitch = page.getByRole("switch", { name: "Heat map" });
  await heatMapSwitch.click();
  await captureScreen(page, "territory-heat-map");

  await pinchMap(page.getByRole("img", { name: "Map of your hexagons" }), 0.3);
  await captureScreen(page, "territory-heat-map-zoomed-out");

  await heatMapSwitch.click();
  await captureScreen(page, "territory-zoomed-out");
});

test("territory offline", async ({ page }) => {
  await signInAs(page, "sam");
  await openRoute(page, "/territory");
  await getVisibleText(page, "New this week").waitFor();
  await setOnline(page, false);
  await captureScreen(page, "territory-offline");
});

test("empty territory", async ({ page }) => {
  await signInAs(page, createUniqueHandle());
  await openRoute(page, "/territory");
  await getVisibleText(page, "Claim your first hexagon").waitFor();
  await captureScreen(page, "territory-empty");
});

test("heat map of a new Pro rider", async ({ page }) => {
  await signInAs(page, createUniqueHandle());
  await openRoute(page, "/territory");
  await page.getByRole("switch", { name: "Heat map" }).click();
  await clickButton(page, "Start 7-day free trial");
  await clickButton(page, "Continue");
  await getVisibleText(page, "Popular").waitFor();
  await captureScreen(page, "territory-empty-heat-map");
});
