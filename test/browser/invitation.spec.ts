import { expect, test, type Page } from "@playwright/test";
import {
  clickButton,
  createUniqueHandle,
  getVisibleText,
  openRoute,
  signInAs,
  simulateRiding,
} from "./support/preview";
import { finishRide, startRide } from "./support/rideControls";
import { signUp } from "./support/signUp";

/** Over two of the intervals at which the app polls for activity. */
const POLL_TIMEOUT = { timeout: 25_000 };

async function recordRide(page: Page) {
  await startRide(page);
  await simulateRiding(page, { speedKmh: 20, seconds: 120 });
  await finishRide(page);
  await expect(getVisibleText(page, "First ride")).toBeVisible();
}

test("two new riders go from an invitation to a volt and a volt back", async ({
  page: guestPage,
  browser,
}) => {
  test.slow();
  const hostPage = await browser.newPage();
  const hostHandle = createUniqueHandle("host");
  const guestHandle = createUniqueHandle("guest");

  const link = await test.step("the host shares a profile link", async () => {
    await signInAs(hostPage, hostHandle);
    await openRoute(hostPage, "/find-riders");
    await clickButton(hostPage, "Invite a friend");
    await clickButton(hostPage, "Share link");
    await clickButton(hostPage, "Back");
    await clickButton(hostPage, "Back");
    const [text] = await hostPage.evaluate(() => kickwattDev.fakes.sharing.store.getState().texts);
    return new URL(text.split(" ").at(-1));
  });

  await test.step("the guest opens it, signs up and arrives at the host's profile", async () => {
    await guestPage.goto(link.pathname + link.search);
    await signUp(guestPage, guestHandle);
    await expect(getVisibleText(guestPage, hostHandle)).toBeVisible();
    await clickButton(guestPage, "Request to follow");
  });

  await test.step("each accepts the other and shares", async () => {
    await clickButton(hostPage, /^Activity/);
    await clickButton(hostPage, `Accept ${guestHandle}`);
    await clickButton(hostPage, "Accept and share my rides");
    await getVisibleText(guestPage, `${hostHandle} accepted your request`).click(POLL_TIMEOUT);

    await clickButton(hostPage, `Follow back ${guestHandle}`);
    await clickButton(hostPage, "Back");
    await guestPage.getByRole("button", { name: `Accept ${hostHandle}` }).click(POLL_TIMEOUT);
    await clickButton(guestPage, "Accept and share my rides");
    await clickButton(guestPage, "Back");
    await clickButton(guestPage, "Back");
  });

  await test.step("both ride", () => Promise.all([recordRide(hostPage), recordRide(guestPage)]));

  await test.step("the guest double-taps the route on the host's card", async () => {
    await clickButton(guestPage, "Back");
    await guestPage.getByRole("tab", { name: "Feed" }).click();
    await guestPage.getByTestId("voltTapArea").dblclick();
    await expect(
      guestPage.getByRole("button", { name: `Volt given to ${hostHandle}, 1 volt` }),
    ).toBeVisible();
  });

  await test.step("the host volts back from the announcement", async () => {
    await expect(getVisibleText(hostPage, `${guestHandle} gave you a volt`)).toBeVisible(POLL_TIMEOUT);
    await clickButton(hostPage, new RegExp(`^Volt back to ${guestHandle}`));
    await expect(getVisibleText(guestPage, `${hostHandle} gave you a volt`)).toBeVisible(POLL_TIMEOUT);
  });
  await hostPage.close();
});
