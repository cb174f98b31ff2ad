import type { Page } from "@playwright/test";
import { clickButton, getVisibleText, openRoute } from "./preview";

/** Searches for handle in Find riders and opens that rider's profile. */
export async function openRiderProfile(page: Page, handle: string) {
  await openRoute(page, "/find-riders");
  await page.getByRole("textbox", { name: "Search by handle" }).fill(handle);
  await getVisibleText(page, "Copy my handle").waitFor({ state: "hidden" });
  await clickButton(page, new RegExp(`^Open ${handle}\\b`));
  await page.getByRole("button", { name: `More options for ${handle}` }).waitFor();
}
