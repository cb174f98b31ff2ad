import { randomUUID } from "node:crypto";
import { test } from "@playwright/test";
import {
  clickButton,
  createUniqueHandle,
  getVisibleText,
  openRoute,
  signInAs,
} from "../browser/support/preview";
import { startRide } from "../browser/support/rideControls";
import { captureScreen } from "./captureScreen";

const STICKER_STATES = {
  "read-only": [{ outcome: "readOnly" }, "This sticker is read-only"],
  "too-small": [{ outcome: "tooSmall" }, "This sticker is too small"],
  off: [{ hardware: "off" }, "NFC is switched off"],
  written: [{ hardware: "on", outcome: "written" }, "Your sticker is ready"],
};

test("writing a sticker", async ({ page }) => {
  const setNfcState = (nfcState) =>
    page.evaluate((state) => kickwattDev.fakes.nfc.store.setState(state), nfcState);
  await signInAs(page, createUniqueHandle());
  await openRoute(page, "/garage");
  await setNfcState({ outcome: "cancelled" });
  await clickButton(page, /NFC sticker/);
  await captureScreen(page, "sticker-waiting");
  await getVisibleText(page, "Nothing was written").waitFor();
  await captureScreen(page, "sticker-cancelled");

  for (const [name, [nfcState, title]] of Object.entries(STICKER_STATES)) {
    await setNfcState(nfcState);
    await clickButton(page, "Try again");
    await getVisibleText(page, title).waitFor();
    await captureScreen(page, `sticker-${name}`);
  }
});

test("another rider's sticker", async ({ page }) => {
  await signInAs(page, createUniqueHandle());
  await openRoute(page, `/link/start?scooter=${randomUUID()}`);
  await getVisibleText(page, "Open garage").waitFor();
  await captureScreen(page, "start-link-unknown-scooter");
});

test("the error screen during a ride", async ({ page }) => {
  await signInAs(page, "alex");
  await startRide(page);
  await page.evaluate(() => {
    // The dev overlay would cover the screen.
    console.error = () => undefined;
    kickwattDev.services.MapView = () => {
      throw new Error("MapView failed to render");
    };
  });
  await openRoute(page, "/territory");
  await getVisibleText(page, "Something went wrong").waitFor();
  await captureScreen(page, "error-screen");
});
