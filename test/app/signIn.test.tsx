import { MINUTE_MS } from "@kickwatt/core/units/conversions";
import { simulateReturnToForeground } from "@kickwatt/dev/fakes/simulateForeground";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { createErrorResponse, createResponse } from "../inMemoryServer/state";
import { advanceTime, enterText, pressButton } from "./support/interactions";
import { startRide } from "./support/rideControls";
import { completeOnboarding, requestSignInMail } from "./support/signInControls";
import { launchSignedInApp, TestPhone } from "./support/TestPhone";

const LINK_MAIL = { to: "linked@example.com", token: "link-token", code: "123456" };

async function requestMail(phone) {
  await phone.launchApp();
  await requestSignInMail();
}

async function openSignInLink(phone = new TestPhone()) {
  phone.server.state.mails.push(LINK_MAIL);
  await phone.launchApp(`/link/sign-in?token=${LINK_MAIL.token}`);
  return phone;
}

async function launchOnboarding() {
  const phone = await openSignInLink();
  await pressButton("Yes, sign me in");
  return phone;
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

test("says that a mail is delayed", async () => {
  const phone = new TestPhone();
  phone.server.overrideRoute("POST /auth/email-link", () => createResponse({ isDelayed: true }, 202));

  await requestMail(phone);

  expect(await screen.findByText(/^Our mail is slow right now/)).toBeOnTheScreen();
});

test.each([
  ["code_attempts_exceeded", /^Too many wrong tries for this code/],
  ["codes_locked", /^Codes are locked for up to a day/],
])("names the lock %s instead of calling the code wrong", async (errorCode, expectedMessage) => {
  const phone = new TestPhone();
  phone.server.overrideRoute("POST /auth/verify", () => createErrorResponse(errorCode));
  await requestMail(phone);

  await enterText("6-digit code", phone.server.state.mails[0].code);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("accepts the code after a restart on Check your mail", async () => {
  const phone = new TestPhone();
  phone.server.createRider({ handle: "robin" });
  await requestMail(phone);

  await phone.restartApp();
  await enterText("6-digit code", phone.server.state.mails[0].code);

  expect(await screen.findByText("Start ride")).toBeOnTheScreen();
});

test("starts at Sign-in once the mailed code has expired", async () => {
  const phone = new TestPhone();
  await requestMail(phone);
  jest.setSystemTime(Date.now() + 15 * MINUTE_MS);

  await phone.restartApp();

  expect(screen.getByLabelText("Email")).toHaveDisplayValue("");
});

describe("a link that this phone did not request", () => {
  async function openForeignLink() {
    const phone = new TestPhone();
    phone.server.createRider({ handle: "linked" });
    await requestMail(phone);
    phone.killApp();
    return openSignInLink(phone);
  }

  test("names its account and does not sign in", async () => {
    const phone = await openForeignLink();

    expect(await screen.findByText("linked@example.com")).toBeOnTheScreen();
    expect(phone.server.listRequests("POST /auth/verify")).toEqual([]);
  });

  test("signs in once the rider confirms", async () => {
    await openForeignLink();

    await pressButton("Yes, sign me in");

    expect(await screen.findByText("Start ride")).toBeOnTheScreen();
  });

  test("returns to the rider's own sign-in when the rider declines", async () => {
    await openForeignLink();

    await pressButton("No, that's not me");

    expect(await screen.findByText("robin@example.com")).toBeOnTheScreen();
  });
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

test("explains a sign-in link that arrives in an open session", async () => {
  const phone = new TestPhone();
  await phone.createSignedInRider();

  await openSignInLink(phone);

  expect(await screen.findByText(/^You're already signed in/)).toBeOnTheScreen();
});

describe("a handle that is taken after its availability check", () => {
  async function submitTakenHandle() {
    const phone = await launchOnboarding();
    await enterText("Handle", "robin");
    await screen.findByText("robin is available.");
    phone.server.createRider({ handle: "robin" });
    await completeOnboarding();
  }

  test("is no longer called available", async () => {
    await submitTakenHandle();

    expect(await screen.findByText("robin is taken. Try another.")).toBeOnTheScreen();
    expect(screen.queryByText(/is available/)).toBeNull();
  });

  test("leaves no message beside the next handle", async () => {
    await submitTakenHandle();

    await enterText("Handle", "robin_2");

    await screen.findByText("robin_2 is available.");
    expect(screen.queryByText(/is taken/)).toBeNull();
  });
});

test("shows the step of onboarding", async () => {
  await launchOnboarding();

  expect(await screen.findByLabelText("Step 2 of 3: Profile")).toBeOnTheScreen();
});

test("shows Garage setup as the last step of onboarding", async () => {
  await launchOnboarding();

  await completeOnboarding();

  expect(await screen.findByLabelText("Step 3 of 3: Scooter")).toBeOnTheScreen();
});

test("shows that a typed handle is taken", async () => {
  const phone = await launchOnboarding();
  phone.server.createRider({ handle: "mara" });

  await enterText("Handle", "@Mara");

  expect(await screen.findByText("mara is taken. Try another.")).toBeOnTheScreen();
});

test("moves from onboarding to Garage setup", async () => {
  await launchOnboarding();

  await completeOnboarding();

  expect(await screen.findByLabelText("Search brand or model")).toBeOnTheScreen();
});

test("does not repeat Garage setup when the screens mount again in the same process", async () => {
  const phone = await launchOnboarding();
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
