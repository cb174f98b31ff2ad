import { expect, test } from "@playwright/test";
import { clickButton, createUniqueHandle, getVisibleText, openRoute, signInAs } from "./support/preview";

// Wide enough for the dev panel to stand beside the app.
test.use({ viewport: { width: 1100, height: 844 } });

test("a sticker that the app wrote starts a ride", async ({ page }) => {
  await signInAs(page, createUniqueHandle());
  await openRoute(page, "/garage");
  await clickButton(page, /NFC sticker/);
  await clickButton(page, "Done");

  await clickButton(page, "Tap written sticker");

  await expect(getVisibleText(page, "Recording")).toBeVisible();
});
