import { randomUUID } from "node:crypto";
import { test, type Page } from "@playwright/test";
import {
  clickButton,
  createUniqueHandle,
  getVisibleText,
  openRoute,
  setOnline,
  signInAs,
} from "../browser/support/preview";
import { openRiderProfile } from "../browser/support/riderSearch";
import { captureScreen } from "./captureScreen";

function scrollToText(page: Page, text: string) {
  return getVisibleText(page, text).evaluate((element) => element.scrollIntoView({ block: "center" }));
}

test("own profile and its lists", async ({ page }) => {
  await signInAs(page, "alex");
  await page.getByRole("tab", { name: "Profile" }).click();
  await getVisibleText(page, "Volts received").waitFor();
  await captureScreen(page, "profile-own");

  await scrollToText(page, "Achievements");
  await captureScreen(page, "profile-own-badges");

  await clickButton(page, "Invite a friend");
  await captureScreen(page, "invite");
  await clickButton(page, "Back");

  await clickButton(page, /^Who sees your rides/);
  await captureScreen(page, "profile-visibility");

  await page.getByRole("radio", { name: /^Public/ }).click();
  await captureScreen(page, "profile-make-public");
  await clickButton(page, "Cancel");
  await clickButton(page, "Done");

  await clickButton(page, /^\d+ Followers$/);
  await getVisibleText(page, "Follow back").first().waitFor();
  await captureScreen(page, "followers");

  await page.getByRole("radio", { name: /^Following/ }).click();
  await clickButton(page, "Following jonas");
  await captureScreen(page, "following");

  await openRoute(page, "/follow-requests");
  await getVisibleText(page, "emil").waitFor();
  await captureScreen(page, "follow-requests");

  const ownId = await page.evaluate(() => kickwattDev.services.session.store.getState().rider.profileId);
  await openRoute(page, `/riders/${ownId}`);
  await page.getByRole("heading", { name: "Recent rides" }).waitFor();
  await captureScreen(page, "rider-own");
});

test("find riders and their profiles", async ({ page }) => {
  await signInAs(page, "alex");
  await openRoute(page, "/find-riders");
  await getVisibleText(page, "Suggested riders").waitFor();
  await captureScreen(page, "find-riders");

  await page.getByLabel("Search by handle").fill("@L");
  await getVisibleText(page, "Follows you").first().waitFor();
  await captureScreen(page, "find-riders-results");

  await page.getByLabel("Search by handle").fill("zzyzx");
  await getVisibleText(page, "No rider found").waitFor();
  await captureScreen(page, "find-riders-no-results");

  await openRiderProfile(page, "yasmin_on_two_wheels");
  await captureScreen(page, "rider-visible");

  await scrollToText(page, "Recent rides");
  await captureScreen(page, "rider-recent-rides");

  await clickButton(page, "All rides");
  await captureScreen(page, "rider-rides");

  await openRiderProfile(page, "emil");
  await captureScreen(page, "rider-private");

  await setOnline(page, false);
  await captureScreen(page, "rider-offline");
  await setOnline(page, true);

  await openRoute(page, `/riders/${randomUUID()}`);
  await getVisibleText(page, "This rider isn't here").waitFor();
  await captureScreen(page, "rider-missing");

  await openRoute(page, "/link/rider?handle=zzyzx");
  await getVisibleText(page, /^We found nobody/).waitFor();
  await captureScreen(page, "profile-link-unknown");
});

test("report and block", async ({ page }) => {
  await signInAs(page, createUniqueHandle());
  await openRiderProfile(page, "luca");
  await clickButton(page, "More options for luca");
  await captureScreen(page, "rider-actions");

  await clickButton(page, "Report");
  await page.getByRole("radio", { name: /^Faked rides/ }).click();
  await captureScreen(page, "rider-report");

  await clickButton(page, "Send report");
  await getVisibleText(page, "Thanks for your report").waitFor();
  await captureScreen(page, "rider-report-sent");

  await clickButton(page, "Block");
  await captureScreen(page, "rider-block");

  await clickButton(page, "Block");
  await getVisibleText(page, "You blocked this rider").waitFor();
  await captureScreen(page, "rider-blocked");

  await openRoute(page, "/blocked-riders");
  await getVisibleText(page, /^Since/).waitFor();
  await captureScreen(page, "blocked-riders");

  await clickButton(page, "Unblock luca");
  await getVisibleText(page, "Nobody is blocked").waitFor();
  await captureScreen(page, "blocked-riders-empty");
});

test("a new private rider", async ({ page }) => {
  await signInAs(page, createUniqueHandle("robin"));
  await page.getByRole("tab", { name: "Profile" }).click();
  await getVisibleText(page, "Volts received").waitFor();
  await captureScreen(page, "profile-own-new");

  await clickButton(page, "0 Followers");
  await getVisibleText(page, "No followers yet").waitFor();
  await captureScreen(page, "followers-empty");

  await openRiderProfile(page, "jonas");
  await clickButton(page, "Request to follow");
  await clickButton(page, "Accept jonas");
  await captureScreen(page, "accept-and-share");
});
