import type { Badge } from "@kickwatt/core/schemas/badge";
import { test, type Page } from "@playwright/test";
import { clickButton, createUniqueHandle, getVisibleText, signInAs } from "../browser/support/preview";
import { captureScreen } from "./captureScreen";

/** Edits each badge of the server's response, for states that the demo data lacks. */
function overrideBadges(page: Page, getOverrides: (badge: Badge) => Partial<Badge>) {
  return page.route("**/achievements", async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    for (const achievement of json.items) {
      achievement.badges = achievement.badges.map((badge: Badge) => ({ ...badge, ...getOverrides(badge) }));
    }
    await route.fulfill({ response, json });
  });
}

test("achievements", async ({ page }) => {
  await signInAs(page, "alex");
  await page.getByRole("button", { name: / (Bronze|Silver|Gold),/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, "home-almost-there");

  await clickButton(page, "All badges");
  await captureScreen(page, "achievements");

  await clickButton(page, /^Explorer,/);
  await captureScreen(page, "achievement-tiers");
});

test("achievements of a new rider", async ({ page }) => {
  await signInAs(page, createUniqueHandle());
  await getVisibleText(page, "All badges").waitFor();
  await captureScreen(page, "home-new-rider");

  await clickButton(page, "All badges");
  await captureScreen(page, "achievements-locked");
});

test("achievements in every tier", async ({ page }) => {
  const earnedAt = new Date().toISOString();
  await overrideBadges(page, () => ({ earnedAt, isCelebrated: true }));
  await signInAs(page, "alex");
  await clickButton(page, "All badges");
  await getVisibleText(page, /is withdrawn/).scrollIntoViewIfNeeded();
  await captureScreen(page, "achievements-complete");
});

test("badge celebration", async ({ page }) => {
  const earnedAt = new Date().toISOString();
  await overrideBadges(page, ({ code }) => (code === "distance" ? { earnedAt, isCelebrated: false } : {}));
  await signInAs(page, "alex");
  await getVisibleText(page, "New badge").waitFor();
  await captureScreen(page, "badge-celebration");
});
