import { randomBytes } from "node:crypto";
import type { Page } from "@playwright/test";

export function createUniqueHandle(prefix = "rider") {
  return `${prefix}_${randomBytes(4).toString("hex")}`;
}

/** Opens the preview as handle. An unknown handle is a new free rider with one scooter; null is an account before onboarding. */
export async function signInAs(page: Page, handle: string | null) {
  await page.goto("/");
  await page.getByRole("heading", { name: "Kickwatt" }).waitFor();
  await page.evaluate(async (handle) => {
    const { http, session } = kickwattDev.services;
    const { body } = await http.sendRequest({ method: "POST", path: "/dev/sessions", body: { handle } });
    await session.signIn(body);
  }, handle);
  if (handle !== null) await page.getByRole("tablist").waitFor();
}

/** Opens a route without reloading the page. */
export function openRoute(page: Page, path: string) {
  return page.evaluate((path) => kickwattDev.router.navigate(path), path);
}

export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).click();
}

/** Screens lower in the stack stay in the document, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Fast-forwards the running ride. */
export function simulateRiding(page: Page, leg: { speedKmh: number; seconds: number }) {
  return page.evaluate(({ speedKmh, seconds }) => {
    kickwattDev.simulator.setTargetSpeed(speedKmh);
    return kickwattDev.simulator.fastForward(seconds);
  }, leg);
}

export function setOnline(page: Page, isOnline: boolean) {
  return page.evaluate((isOnline) => kickwattDev.fakes.network.store.setState({ isOnline }), isOnline);
}
