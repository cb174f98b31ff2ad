import { DAY_MS } from "@kickwatt/core/units/conversions";
import { act, screen } from "@testing-library/react-native";
import { createTestScooter } from "../inMemoryServer/fixtures";
import { advanceTime, pressButton } from "./support/interactions";
import { completeOnboarding, requestSignInMail, signInByCode } from "./support/signInControls";
import { TestPhone } from "./support/TestPhone";

const START_URL = "kickwatt://link/start";
const SIGN_IN_NOTICE = "Sign in first, then you can start your ride.";
const START_QUESTION = "You asked to start a ride before you signed in.";

let phone;

beforeEach(() => {
  phone = new TestPhone();
});

async function openLink(url) {
  act(() => phone.fakes.links.openLink(url));
  await advanceTime(0);
}

test("explains a link that launches the signed-out app", async () => {
  await phone.launchApp("/link/start");

  expect(await screen.findByText(SIGN_IN_NOTICE)).toBeOnTheScreen();
});

test("explains a link that arrives on Sign-in", async () => {
  await phone.launchApp();

  await openLink(START_URL);

  expect(screen.getByText(SIGN_IN_NOTICE)).toBeOnTheScreen();
});

test("explains a link that arrives during onboarding", async () => {
  await phone.launchApp();
  await signInByCode(phone);

  await openLink(START_URL);

  expect(screen.getByText("Finish your profile first, then you can start your ride.")).toBeOnTheScreen();
});

test("asks after sign-in instead of starting the ride", async () => {
  phone.server.createRider({ handle: "robin" });
  await phone.launchApp("/link/start");

  await signInByCode(phone);

  await screen.findByText(START_QUESTION);
  expect(phone.services.recorder.store.getState().ride).toBeNull();
});

test("starts the confirmed ride on the sticker's scooter", async () => {
  const scooter = createTestScooter({ ownerId: phone.server.createRider({ handle: "robin" }).profile.id });
  phone.server.state.scooters.push(scooter);
  await phone.launchApp(`/link/start?scooter=${scooter.id}`);
  await signInByCode(phone);

  await pressButton("Start the ride now");

  await screen.findByText("Finish");
  expect(phone.services.recorder.store.getState().ride.scooterId).toBe(scooter.id);
});

test("keeps the link when the mail's link restarts the app", async () => {
  phone.server.createRider({ handle: "robin" });
  await phone.launchApp("/link/start");
  await requestSignInMail();

  await phone.restartApp(`/link/sign-in?token=${phone.server.state.mails[0].token}`);

  expect(await screen.findByText(START_QUESTION)).toBeOnTheScreen();
});

test("opens a new rider's link after Garage setup", async () => {
  await phone.launchApp("/link/start");
  await signInByCode(phone);
  await completeOnboarding();
  await screen.findByLabelText("Search brand or model");

  await pressButton("Close");

  expect(await screen.findByText(START_QUESTION)).toBeOnTheScreen();
});

test("opens a profile link after sign-in", async () => {
  phone.server.createRider({ handle: "robin" });
  await phone.launchApp("/link/rider?handle=mara");

  await signInByCode(phone);
  await advanceTime(1000);

  expect(phone.server.listRequests("GET /profiles")).toMatchObject([{ query: { handle: "mara" } }]);
});

test("opens the link only once", async () => {
  phone.server.createRider({ handle: "robin" });
  await phone.launchApp("/link/start");
  await signInByCode(phone);
  await screen.findByText(START_QUESTION);

  await phone.restartApp();

  expect(await screen.findByText("Start ride")).toBeOnTheScreen();
});

test("discards the link after a day", async () => {
  await phone.launchApp("/link/start");
  jest.setSystemTime(Date.now() + DAY_MS);

  await phone.restartApp();

  await screen.findByText("Email me a sign-in link");
  expect(screen.queryByText(SIGN_IN_NOTICE)).toBeNull();
});
