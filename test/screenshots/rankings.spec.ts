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
import { captureScreen } from "./captureScreen";

/** Replaces fields of the real response, for states that the shared demo database cannot be in. */
function overrideResponseFields(page: Page, urlPattern: RegExp, fields: object) {
  return page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}

const EMPTY_BOARD = { items: [], nextCursor: null, ownEntry: null };

test("rankings and recap of a Pro rider", async ({ page }) => {
  await signInAs(page, "alex");
  await openRoute(page, "/rankings");
  await getVisibleText(page, /^Updated/).waitFor();
  await captureScreen(page, "rankings-week");

  await openRoute(page, "/rankings?period=season");
  await getVisibleText(page, /^Updated/).waitFor();
  await captureScreen(page, "rankings");

  await openRoute(page, "/rankings?period=week&scope=model&metric=explorers");
  await getVisibleText(page, /\d hex$/)
    .first()
    .waitFor();
  await setOnline(page, false);
  await captureScreen(page, "rankings-explorers-offline");
  await setOnline(page, true);

  await clickButton(page, /^Compare with/);
  await captureScreen(page, "rankings-models");
  await clickButton(page, "Close");

  await openRoute(page, "/season-recap");
  await getVisibleText(page, "Your season").waitFor();
  await captureScreen(page, "season-recap");
  await getVisibleText(page, "Riders").evaluate((element) => element.scrollIntoView());
  await captureScreen(page, "season-recap-totals");
});

test("rankings and recap of a new rider", async ({ page }) => {
  await signInAs(page, createUniqueHandle());
  await openRoute(page, "/rankings?period=day&metric=topSpeed");
  await getVisibleText(page, /^Updated/).waitFor();
  await captureScreen(page, "rankings-unranked");

  await clickButton(page, "Compare with: Berlin");
  await captureScreen(page, "rankings-scopes");
  await clickButton(page, "Close");

  await overrideResponseFields(page, /\/leaderboards\?/, EMPTY_BOARD);
  await page.getByRole("radio", { name: "Week" }).click();
  await getVisibleText(page, "See the world board").waitFor();
  await captureScreen(page, "rankings-empty");

  await openRoute(page, "/season-recap");
  await getVisibleText(page, "Your season").waitFor();
  await captureScreen(page, "season-recap-absent");
});

test("rankings with a tie, a vacant step and large figures", async ({ page }) => {
  await signInAs(page, "alex");
  const profileId = await page.evaluate(() => kickwattDev.services.session.store.getState().rider.profileId);
  await overrideResponseFields(page, /\/leaderboards\?/, {
    items: ["yasmin_on_two_wheels", "kai"].map((handle) => ({
      rank: 1,
      profileId: randomUUID(),
      handle,
      value: 1284,
    })),
    nextCursor: null,
    ownEntry: { rank: 12_480, profileId, handle: "alex", value: 112 },
    nextRank: { rank: 12_311, value: 113 },
  });
  await openRoute(page, "/rankings?period=month&scope=world&metric=explorers");
  await getVisibleText(page, /^Updated/).waitFor();
  await captureScreen(page, "rankings-large-figures");
});

test("between seasons", async ({ page }) => {
  await overrideResponseFields(page, /\/seasons\/current/, { season: null, cityRank: null });
  await overrideResponseFields(page, /\/leaderboards\?/, {
    ...EMPTY_BOARD,
    periodKey: null,
    periodEndsAt: null,
  });
  await signInAs(page, "sam");
  await captureScreen(page, "home-between-seasons");

  await openRoute(page, "/rankings?period=season");
  await getVisibleText(page, "Between seasons").waitFor();
  await captureScreen(page, "rankings-between-seasons");
});

test("rankings that did not load", async ({ page }) => {
  await signInAs(page, "sam");
  await page.getByRole("timer").waitFor();
  await setOnline(page, false);
  await openRoute(page, "/rankings");
  await getVisibleText(page, "This didn't load").waitFor();
  await captureScreen(page, "rankings-error");
});
