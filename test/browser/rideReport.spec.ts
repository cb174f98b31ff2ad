import { expect, test, type Page } from "@playwright/test";
import { parseGpx } from "../support/parseGpx";
import { clickButton, getVisibleText, signInAs } from "./support/preview";

async function openLastRide(page: Page) {
  await page.getByRole("button", { name: /Verified$/ }).click();
  await getVisibleText(page, "Splits").waitFor();
}

test("the report of another phone's ride shows the weather that the worker fetched", async ({ page }) => {
  await signInAs(page, "alex");

  await openLastRide(page);

  await expect(page.getByLabel(/, \d+ °C, wind \d+ km\/h$/)).toBeVisible();
});

test("the app exports the same GPX file as the server", async ({ page }) => {
  await signInAs(page, "alex");
  const [pointsResponse] = await Promise.all([
    page.waitForResponse(
      (response) => response.url().endsWith("/points") && response.request().method() === "GET",
    ),
    openLastRide(page),
  ]);
  const serverResponse = await page.request.get(pointsResponse.url().replace(/points$/, "gpx"), {
    headers: pointsResponse.request().headers(),
  });
  await clickButton(page, "More actions");

  await clickButton(page, "Export GPX");

  const readSharedContent = () =>
    page.evaluate(() => kickwattDev.fakes.sharing.store.getState().files[0]?.content);
  await expect.poll(readSharedContent).toBe(await serverResponse.text());
  expect(parseGpx(await readSharedContent()).trackPointCount).toBe(
    (await pointsResponse.json()).points.length,
  );
});
