import { test } from "@playwright/test";
import { clickButton, createUniqueHandle, getVisibleText, signInAs } from "../browser/support/preview";
import { captureScreen } from "./captureScreen";

test("Home of a regular rider", async ({ page }) => {
  await signInAs(page, "alex");
  await page.getByRole("timer").waitFor();
  await getVisibleText(page, "Last ride").evaluate((element) => element.scrollIntoView());
  await captureScreen(page, "home-shortcut-hint");

  await clickButton(page, "Dismiss this tip");
  await getVisibleText(page, "Start ride").evaluate((element) => element.scrollIntoView({ block: "end" }));
  await captureScreen(page, "home-week");
});

test("Home of a newcomer", async ({ page }) => {
  await signInAs(page, createUniqueHandle());
  await page.getByRole("timer").waitFor();
  await captureScreen(page, "home-newcomer");
});
