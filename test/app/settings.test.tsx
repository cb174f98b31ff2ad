import type { Profile } from "@kickwatt/core/schemas/profile";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Linking, StatusBar } from "react-native";
import { BERLIN, createTestPage, createTestRide } from "../inMemoryServer/fixtures";
import { createErrorResponse, createResponse } from "../inMemoryServer/state";
import { advanceTime, enterText, pressButton, pressControl } from "./support/interactions";
import { TestPhone } from "./support/TestPhone";

jest.mock("expo-system-ui", () => ({ setBackgroundColorAsync: jest.fn() }));

async function launchRoute(initialUrl: string, profileOverrides: Partial<Profile> = {}) {
  const phone = new TestPhone();
  const rider = await phone.createSignedInRider(profileOverrides);
  await phone.launchApp(initialUrl);
  return { phone, ...rider };
}

test("a changed handle shows in Settings", async () => {
  await launchRoute("/settings");
  await pressButton(/^Handle and city/);
  await enterText("Handle", " @Robin_2 ");

  await pressButton("Save");

  expect(await screen.findByText("robin_2 · Berlin")).toBeOnTheScreen();
});

describe("a change of city", () => {
  const POTSDAM = { ...BERLIN, id: 2852458, name: "Potsdam", region: "Brandenburg" };

  async function selectPotsdam() {
    const rider = await launchRoute("/edit-profile");
    rider.phone.server.stubResponse("GET /cities", createTestPage([POTSDAM]));
    await enterText("City", "pots");
    await pressButton("Potsdam, Brandenburg, DE");
    return rider;
  }

  test("keeps a handle that another phone has changed", async () => {
    const { account } = await selectPotsdam();
    account.profile.handle = "renamed";

    await pressButton("Save");

    expect(account.profile).toMatchObject({ handle: "renamed", cityId: POTSDAM.id });
  });

  test("says that earlier rides stay in their rankings", async () => {
    await selectPotsdam();

    expect(screen.getByText(/Earlier rides stay in their old rankings/)).toBeOnTheScreen();
  });
});

test("a change of units converts the metrics on Home", async () => {
  const phone = new TestPhone();
  const { profile } = await phone.createSignedInRider();
  phone.server.stubResponse("GET /rides", createTestPage([createTestRide({ ownerId: profile.id })]));
  await phone.launchApp();
  act(() => router.push("/settings"));

  await pressControl("radio", "Miles");
  await pressButton("Back");

  expect(await screen.findByLabelText(/^3\.1 mi, /)).toBeOnTheScreen();
});

test("a change of units that fails is shown and not applied", async () => {
  const { phone } = await launchRoute("/settings");
  phone.server.overrideRoute("PATCH /profile", () => createErrorResponse("internal_error"));

  await pressControl("radio", "Miles");

  expect(await screen.findByText(/Kickwatt is having trouble/)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Kilometres" })).toBeChecked();
});

test.each([
  { theme: "Light", expectedBackground: "#f1f5f9", expectedBarStyle: "dark-content" },
  { theme: "High contrast", expectedBackground: "#000000", expectedBarStyle: "light-content" },
])(
  "the $theme theme sets the system background and the status bar",
  async ({ theme, expectedBackground, expectedBarStyle }) => {
    await launchRoute("/settings", { isPro: true });

    await pressControl("radio", theme);

    expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(expectedBackground);
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(expectedBarStyle);
  },
);

test("the language is kept across a restart", async () => {
  const { phone } = await launchRoute("/settings");
  await pressControl("radio", "Deutsch");

  await phone.restartApp("/settings");

  expect(await screen.findByRole("heading", { name: "Einstellungen" })).toBeOnTheScreen();
});

describe("notifications", () => {
  test("switching one kind off mutes only that kind", async () => {
    const { phone } = await launchRoute("/settings/notifications");

    fireEvent(screen.getByRole("switch", { name: "Maintenance" }), "valueChange", false);

    expect(phone.rider.settingsStore.getState().mutedNotifications).toEqual(["maintenance"]);
  });

  test("a denied permission leads to the system settings", async () => {
    const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
    const { phone } = await launchRoute("/settings");
    phone.fakes.push.store.setState({ permission: "denied" });
    await pressButton("Notifications");

    await pressButton("Open phone settings");

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe("password", () => {
  const ROUTE = "PUT /account/password";
  const CURRENT_PASSWORD = "current password";

  /** The app's session is too old to set a password. A later session is recent enough, and ends the others. */
  async function launchWithOldSession({ hasPassword }: { hasPassword: boolean }) {
    const { phone, sessionToken: oldToken } = await launchRoute("/settings", { hasPassword });
    phone.server.overrideRoute(ROUTE, ({ state, sessionToken, body }) => {
      if (body.currentPassword) {
        return body.currentPassword === CURRENT_PASSWORD
          ? createResponse("", 204)
          : createErrorResponse("wrong_password");
      }
      if (sessionToken === oldToken) return createErrorResponse("reauthentication_required");
      state.accountsBySessionToken.delete(oldToken);
      return createResponse("", 204);
    });
    await pressButton(hasPassword ? "Change password" : "Set a password");
    await enterText("New password", "new password");
    return phone;
  }

  async function saveWithMailedCode(phone: TestPhone) {
    await pressButton("Save password");
    await screen.findByText("We sent a code to robin@example.com.");
    await enterText("6-digit code", phone.server.state.mails[0].code);
  }

  test("a password under 8 characters is not sent", async () => {
    const phone = await launchWithOldSession({ hasPassword: false });
    await enterText("New password", "1234567");

    await pressButton("Save password");

    expect(phone.server.listRequests(ROUTE)).toEqual([]);
  });

  test.each([
    { currentPassword: CURRENT_PASSWORD, expectedText: "Password saved" },
    { currentPassword: "wrong password", expectedText: "That isn't your current password." },
  ])("a change with the $currentPassword shows: $expectedText", async ({ currentPassword, expectedText }) => {
    await launchWithOldSession({ hasPassword: true });
    await enterText("Current password", currentPassword);

    await pressButton("Save password");

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("the return key does not repeat a pending change", async () => {
    const phone = await launchWithOldSession({ hasPassword: true });
    phone.server.overrideRoute(ROUTE, () => new Promise(() => undefined));
    await enterText("Current password", CURRENT_PASSWORD);
    await pressButton("Save password");

    fireEvent(screen.getByLabelText("New password"), "submitEditing");
    await advanceTime(0);

    expect(phone.server.listRequests(ROUTE)).toHaveLength(1);
  });

  test("a mailed code replaces a forgotten password", async () => {
    const phone = await launchWithOldSession({ hasPassword: true });
    await pressButton("I forgot my current password");

    await saveWithMailedCode(phone);

    expect(await screen.findByText("Password saved")).toBeOnTheScreen();
  });

  test("the mail's link saves the new password too", async () => {
    const phone = await launchWithOldSession({ hasPassword: false });
    await pressButton("Save password");
    await screen.findByText("We sent a code to robin@example.com.");

    act(() =>
      phone.fakes.links.openLink(`kickwatt://link/sign-in?token=${phone.server.state.mails[0].token}`),
    );

    expect(await screen.findByText("Password saved")).toBeOnTheScreen();
  });

  test("says that the new password was not saved when the mail's link restarts the app", async () => {
    const phone = await launchWithOldSession({ hasPassword: false });
    await pressButton("Save password");
    await screen.findByText("We sent a code to robin@example.com.");

    await phone.restartApp(`/link/sign-in?token=${phone.server.state.mails[0].token}`);

    expect(await screen.findByText(/your new password wasn't saved/)).toBeOnTheScreen();
  });

  test("the session that the mailed code opened survives a restart", async () => {
    const phone = await launchWithOldSession({ hasPassword: false });
    await saveWithMailedCode(phone);
    await screen.findByText("Password saved");

    await phone.restartApp("/settings");
    await advanceTime(1000);

    expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
  });
});

test.each([
  { linkName: "Terms", expectedHeading: "Fair play" },
  { linkName: "Privacy", expectedHeading: "Location and motion" },
  { linkName: "Credits", expectedHeading: "Scooter catalogue" },
])("$linkName opens from Sign-in without a session", async ({ linkName, expectedHeading }) => {
  await new TestPhone().launchApp();

  await pressControl("link", linkName);

  expect(screen.getByRole("heading", { name: expectedHeading })).toBeOnTheScreen();
});

test.each(["Terms", "Privacy"])("%s names the server's operator", async (linkName) => {
  const phone = new TestPhone();
  phone.server.stubResponse("GET /operator", {
    name: "Roll GmbH",
    address: "Berlin",
    email: "roll@example.com",
  });
  await phone.launchApp();

  await pressControl("link", linkName);

  expect(await screen.findByText("Roll GmbH")).toBeOnTheScreen();
});
