import { expect, test } from "@playwright/test";
import { clickButton, createUniqueHandle, signInAs } from "./support/preview";

test("an item that is marked as done appears in the service log", async ({ page }) => {
  await signInAs(page, createUniqueHandle());
  await clickButton(page, /^Commuter,/);
  await clickButton(page, /^Screws,/);

  await clickButton(page, "Mark as done");
  await page.getByRole("alert").waitFor();
  await page.getByRole("tab", { name: "Service log" }).click();

  await expect(page.getByRole("button", { name: /^Screws, \d/ })).toBeVisible();
});

test("Undo takes an item's entry out of the service log", async ({ page }) => {
  await signInAs(page, createUniqueHandle());
  await clickButton(page, /^Commuter,/);
  await clickButton(page, /^Screws,/);
  await clickButton(page, "Mark as done");

  await clickButton(page, "Undo: Screws done");
  await page.getByText("Done today").waitFor({ state: "hidden" });
  await page.getByRole("tab", { name: "Service log" }).click();

  await expect(page.getByText("No service entries yet")).toBeVisible();
});
