import { expect, test } from "@playwright/test";
import {
  clickButton,
  createUniqueHandle,
  getVisibleText,
  openRoute,
  signInAs,
  simulateRiding,
} from "./support/preview";
import { finishRide, startRide } from "./support/rideControls";
import { openRiderProfile } from "./support/riderSearch";

test("two riders go from search to request, accept, ride, volt and the owner's Activity", async ({
  page: friendPage,
  browser,
}) => {
  const ownerPage = await browser.newPage();
  const ownerHandle = createUniqueHandle("owner");
  const friendHandle = createUniqueHandle("friend");
  await Promise.all([signInAs(ownerPage, ownerHandle), signInAs(friendPage, friendHandle)]);

  await test.step("the friend finds the owner and sends a request", async () => {
    await friendPage.getByRole("tab", { name: "Feed" }).click();
    await clickButton(friendPage, "Find riders");
    await friendPage.getByLabel("Search by handle").fill(`@${ownerHandle}`);
    await clickButton(friendPage, `Follow ${ownerHandle}`);
    await expect(getVisibleText(friendPage, "Requested")).toBeVisible();
  });

  await test.step("the private owner accepts and shares", async () => {
    await clickButton(ownerPage, /^Activity/);
    await clickButton(ownerPage, `Accept ${friendHandle}`);
    await clickButton(ownerPage, "Accept and share my rides");
    await expect(getVisibleText(friendPage, "Following")).toBeVisible();
  });

  await test.step("the owner rides", async () => {
    await clickButton(ownerPage, "Back");
    await startRide(ownerPage);
    await simulateRiding(ownerPage, { speedKmh: 20, seconds: 120 });
    await finishRide(ownerPage);
    await expect(getVisibleText(ownerPage, "Verified")).toBeVisible();
  });

  await test.step("the friend gives the ride a volt in the feed", async () => {
    const voltButton = friendPage.getByRole("button", { name: `Give ${ownerHandle} a volt` });
    await clickButton(friendPage, "Back");
    // The browser has no pull to refresh. The feed refetches when its tab is opened with stale data.
    await expect(async () => {
      await friendPage.getByRole("tab", { name: "Home" }).click();
      await friendPage.getByRole("tab", { name: "Feed" }).click();
      await expect(voltButton).toBeVisible({ timeout: 1000 });
    }).toPass({ timeout: 45_000 });
    await voltButton.click();
  });

  await test.step("the owner's Activity shows the volt", async () => {
    await openRoute(ownerPage, "/activity");
    await expect(
      ownerPage.getByRole("button", { name: new RegExp(`${friendHandle} gave you a volt`) }),
    ).toBeVisible();
  });
  await ownerPage.close();
});

test("a demo rider accepts a request and follows back, and the profile opens up", async ({ page }) => {
  await signInAs(page, createUniqueHandle());
  await openRiderProfile(page, "jonas");

  await clickButton(page, "Request to follow");

  await expect(getVisibleText(page, "Recent rides")).toBeVisible();
  await expect(page.getByRole("button", { name: "Accept jonas" })).toBeVisible();
});

test("a single tap on a card's route opens the ride", async ({ page }) => {
  await signInAs(page, "alex");
  await openRoute(page, "/feed");

  await page.getByTestId("voltTapArea").first().click();

  await expect(page.getByLabel("Map of the shared route")).toBeVisible();
});
