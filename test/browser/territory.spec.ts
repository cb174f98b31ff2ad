import { expect, test } from "@playwright/test";
import { clickButton, openRoute, signInAs } from "./support/preview";

test("the territory follows a drag and returns to the latest hexagons", async ({ page }) => {
  await signInAs(page, "alex");
  await openRoute(page, "/territory");
  const hexagons = page.getByRole("img", { name: "Map of your hexagons" }).locator("g path").last();
  await clickButton(page, "Show your latest hexagons");
  const focusedPath = await hexagons.getAttribute("d");

  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(150, 300, { steps: 10 });
  await page.mouse.up();
  await expect(hexagons).not.toHaveAttribute("d", focusedPath);

  await clickButton(page, "Show your latest hexagons");
  await expect(hexagons).toHaveAttribute("d", focusedPath);
});
