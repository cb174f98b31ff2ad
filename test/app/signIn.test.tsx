import { simulateReturnToForeground } from "@kickwatt/dev/fakes/simulateForeground";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { createErrorResponse } from "../inMemoryServer/state";
import { advanceTime, enterText, pressButton } from "./support/interactions";
import { startRide } from "./support/rideControls";
import { launchSignedInApp, TestPhone } from "./support/TestPhone";

const LINK_MAIL = { to: "linked@example.com", token: "link-token", code: "123456" };

async function requestMail(phone) {
  await phone.launchApp();
  await enterText("Email", " Robin@Example.com ");
  await pressButton("Email me a sign-in link");
}

async function openSignInLink(phone = new TestPhone()) {
  phone.server.state.mails.push(LINK_MAIL);
  await phone.launchApp(`/link/sign-in?token=${LINK_MAIL.token}`);
  return phone;
}

async function completeOnboarding() {
  await enterText("Handle", "robin");
  await enterText("City", "berl");
  await pressButton("Berlin, Berlin, DE");
  await pressButton("Continue");
}

test("signs a rider in with the pasted code", async () => {
  const phone = new TestPhone();
  phone.server.createRider({ handle: "robin" });
  await requestMail(phone);

  await enterText("6-digit code", ` ${phone.server.state.mails[0].code} `);

  expect(await screen.findByText("Start ride")).toBeOnTheScreen();
});

test("empties the code field when the mail is sent again", async () => {
  await requestMail(new TestPhone());
  await enterText("6-digit code", "999999");

  await pressButton("Send the mail again");

  expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("");
});

test("says that the mail could not be sent", async () => {
  const phone = new TestPhone();
  phone.server.overrideRoute("POST /auth/email-link", () => createErrorResponse("mail_unavailable"));

  await requestMail(phone);

  expect(await screen.findByText(/We couldn't send the mail/)).toBeOnTheScreen();
});

test("signs a rider in with a password", async () => {
  const phone = new TestPhone();
  phone.server.createRider({ handle: "robin" }).account.password = "correct horse";
  await phone.launchApp();

  await pressButton("Use a password");
  await enterText("Email", "robin@example.com");
  await enterText("Password", "correct horse");
  await pressButton("Sign in");

  expect(await screen.findByText("Start ride")).toBeOnTheScreen();
});

test("ignores the return key while a password sign-in is pending", async () => {
  const phone = new TestPhone();
  phone.server.overrideRoute("POST /auth/password", () => new Promise(() => undefined));
  await phone.launchApp();
  await pressButton("Use a password");
  await enterText("Email", "robin@example.com");
  await enterText("Password", "correct horse");
  await pressButton("Sign in");

  fireEvent(screen.getByLabelText("Password"), "submitEditing");
  await advanceTime(0);

  expect(phone.server.listRequests("POST /auth/password")).toHaveLength(1);
});

test("explains a link that was already used", async () => {
  await new TestPhone().launchApp("/link/sign-in?token=used");

  expect(await screen.findByText(/This link has expired or was already used/)).toBeOnTheScreen();
});

test("keeps the open session when a sign-in link arrives", async () => {
  const phone = new TestPhone();
  const { profile } = await phone.createSignedInRider();

  await openSignInLink(phone);

  await screen.findByText("Start ride");
  expect(phone.rider.profileId).toBe(profile.id);
});

test("shows that a typed handle is taken", async () => {
  const phone = await openSignInLink();
  phone.server.createRider({ handle: "mara" });

  await enterText("Handle", "@Mara");

  expect(await screen.findByText("mara is taken. Try another.")).toBeOnTheScreen();
});

test("moves from onboarding to Garage setup", async () => {
  await openSignInLink();

  await completeOnboarding();

  expect(await screen.findByLabelText("Search brand or model")).toBeOnTheScreen();
});

test("does not repeat Garage setup when the screens mount again in the same process", async () => {
  const phone = await openSignInLink();
  await completeOnboarding();
  await screen.findByLabelText("Search brand or model");
  const { store } = phone.services.session;
  const signedInState = store.getState();
  // AppProviders mounts no screen while the status is "restoring".
  act(() => store.setState({ status: "restoring" }, true));
  const pushRoute = jest.spyOn(router, "push");

  act(() => store.setState(signedInState, true));
  await advanceTime(0);

  expect(pushRoute).not.toHaveBeenCalled();
});

test("returns to Sign-in when the server has ended the session", async () => {
  const phone = await launchSignedInApp();
  phone.server.state.accountsBySessionToken.clear();

  await phone.restartApp();

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});

test("leaves a legal page for Sign-in when the server has ended the session", async () => {
  const phone = await launchSignedInApp();
  act(() => router.push("/privacy"));
  await screen.findByText("Location and motion");
  phone.server.state.accountsBySessionToken.clear();

  await act(() => phone.rider.queryClient.invalidateQueries());

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});

test("keeps a running ride on screen when the server has ended the session", async () => {
  const phone = await launchSignedInApp();
  await startRide();
  await phone.rideLegs({ seconds: 20, speedKmh: 18 });
  phone.server.state.accountsBySessionToken.clear();

  act(simulateReturnToForeground);
  await phone.rideLegs({ seconds: 2, speedKmh: 18 });

  expect(screen.getByText("Recording")).toBeOnTheScreen();
});
