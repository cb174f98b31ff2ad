import type { Page } from "@playwright/test";
import { clickButton } from "./preview";

export async function startRide(page: Page) {
  await clickButton(page, "Start ride");
  await page.getByRole("button", { name: "Finish" }).waitFor();
}

export async function finishRide(page: Page) {
  await clickButton(page, "Finish");
  await clickButton(page, "Save ride");
}
