import type { Page } from "@playwright/test";
import { clickButton, getVisibleText } from "./preview";

/** Starts on the sign-in screen, and returns the mail. */
export async function requestSignInMail(page: Page, email: string) {
  await page.getByLabel("Email", { exact: true }).fill(email);
  await clickButton(page, "Email me a sign-in link");
  await getVisibleText(page, "Check your mail").waitFor();
  const { body: mails } = await page.evaluate(() =>
    kickwattDev.services.http.sendRequest({ method: "GET", path: "/dev/mails" }),
  );
  return mails.find((mail) => mail.to === email);
}

/** Goes from the sign-in screen through onboarding and Garage setup. */
export async function signUp(page: Page, handle: string) {
  const { code } = await requestSignInMail(page, `${handle}@example.com`);
  await page.getByLabel("6-digit code").fill(code);

  await page.getByLabel("Handle").fill(handle);
  await page.getByLabel("City").fill("munchen");
  await clickButton(page, /^Munich/);
  await clickButton(page, "Continue");

  await page.getByLabel("Search brand or model").fill("XIAOMI pro2");
  await clickButton(page, /^Mi Electric Scooter Pro 2/);
  await page.getByLabel("Odometer start").fill("12,5");
  await clickButton(page, "Add scooter");
}
