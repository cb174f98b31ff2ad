import { DocumentRepository } from "@kickwatt/client/src/features/garage/documents/DocumentRepository";
import { MINUTE_MS } from "@kickwatt/core/units/conversions";
import { simulateReturnToForeground } from "@kickwatt/dev/fakes/simulateForeground";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { z } from "zod";
import { simulateTimeout } from "../inMemoryServer/InMemoryServer";
import { createErrorResponse, createResponse } from "../inMemoryServer/state";
import { launchRiderWithLocalData, listStoredData } from "./support/accountData";
import { advanceTime, enterText, pressButton } from "./support/interactions";
import { startRide } from "./support/rideControls";
import { launchSignedInApp, type TestPhone } from "./support/TestPhone";

const DELETED_NOTICE = "Your account and its data were deleted.";
const EXPIRED_NOTICE = /^You were signed out/;
const DELETION_QUESTION = "Was your account deleted?";
const RIDER_DATA = ["rides", "documents", "photos"];

async function openRoute(path: string) {
  act(() => router.push(path));
  await advanceTime(0);
}

async function signOut() {
  await pressButton(/^Sign out, /);
  fireEvent.press(screen.getByLabelText("Sign out"));
  await advanceTime(0);
}

async function requestDeletion() {
  await pressButton("Delete account");
  await enterText("Type robin to confirm", " @Robin ");
  await pressButton("Delete my account");
}

async function returnToForeground() {
  await advanceTime(MINUTE_MS);
  act(simulateReturnToForeground);
  await advanceTime(1000);
}

describe("sign-out", () => {
  test("says that a pending ride stays on the phone", async () => {
    await launchRiderWithLocalData();

    await pressButton(/^Sign out, /);

    expect(await screen.findByText(/^1 ride is still pending. It stays on this phone/)).toBeOnTheScreen();
  });

  test("a pending ride uploads at its rider's next sign-in", async () => {
    const { phone, account, rideId } = await launchRiderWithLocalData();
    await signOut();
    phone.server.restoreRoute("POST /rides");

    await act(() => phone.services.session.signIn(phone.server.state.createSession(account)));
    await advanceTime(5000);

    expect(phone.server.state.rides.get(rideId)?.status).toBe("verified");
  });

  test("the next account sees nothing of the previous one", async () => {
    const { phone, profile } = await launchRiderWithLocalData();
    await signOut();
    const nextRider = phone.server.createRider({ handle: "noor" });

    await act(() => phone.services.session.signIn(nextRider));
    await advanceTime(1000);

    const { queryClient, settingsStore, responseCache, uploadQueue, profileId } = phone.rider;
    expect(screen.getByRole("button", { name: "Start ride" })).toBeOnTheScreen();
    expect(screen.queryByText(/Pending|robin|1\.2 km/, { includeHiddenElements: true })).toBeNull();
    expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain(profile.id);
    expect(settingsStore.getState().theme).toBe("dark");
    expect(uploadQueue.store.getState().entries).toEqual([]);
    expect(await responseCache.readResponse("territory", z.unknown())).toBeNull();
    expect(await new DocumentRepository(phone.services, profileId).listDocuments()).toEqual([]);
    expect(phone.fakes.push.store.getState().reminders).toEqual([]);
  });
});

describe("account deletion", () => {
  function loseDeletionResponse({ server }: TestPhone) {
    server.overrideRoute("DELETE /account", ({ state }) => {
      state.accountsBySessionToken.clear();
      return simulateTimeout();
    });
  }

  test("is disabled until the handle matches", async () => {
    await launchRiderWithLocalData();
    await pressButton("Delete account");

    await enterText("Type robin to confirm", "robi");

    expect(screen.getByRole("button", { name: "Delete my account" })).toBeDisabled();
  });

  test("leaves none of the account's data on the phone", async () => {
    const { phone, profile } = await launchRiderWithLocalData();

    await requestDeletion();
    await advanceTime(5000);

    expect(screen.getByText(DELETED_NOTICE)).toBeOnTheScreen();
    expect(await listStoredData(phone, profile.id)).toEqual([]);
  });

  test("keeps another account's data", async () => {
    const { phone, profile } = await launchRiderWithLocalData();
    await signOut();
    await act(() => phone.services.session.signIn(phone.server.createRider({ handle: "noor" })));

    await act(() => phone.services.session.deleteAccount());

    expect(await listStoredData(phone, profile.id)).toEqual(
      expect.arrayContaining([
        "rides",
        "ride_points",
        "cached_responses",
        "documents",
        "photos",
        `${profile.id}/settings`,
      ]),
    );
  });

  test("keeps everything when the session ends after a 500", async () => {
    const { phone, profile } = await launchRiderWithLocalData();
    phone.server.overrideRoute("DELETE /account", () => createErrorResponse("internal_error"));
    await requestDeletion();

    phone.server.state.accountsBySessionToken.clear();
    await returnToForeground();

    expect(screen.getByText(EXPIRED_NOTICE)).toBeOnTheScreen();
    expect(await listStoredData(phone, profile.id)).toEqual(expect.arrayContaining(RIDER_DATA));
  });

  test.each([
    { event: "on a retry", continueApp: () => pressButton("Delete my account") },
    { event: "at the next launch", continueApp: (phone) => phone.restartApp() },
    { event: "at sign-out", continueApp: (phone) => act(() => phone.services.session.signOut()) },
  ])("asks before deleting anything $event after a lost response", async ({ continueApp }) => {
    const { phone, profile } = await launchRiderWithLocalData();
    loseDeletionResponse(phone);
    await requestDeletion();

    await continueApp(phone);

    expect(await screen.findByText(DELETION_QUESTION)).toBeOnTheScreen();
    expect(await listStoredData(phone, profile.id)).toEqual(expect.arrayContaining(RIDER_DATA));
  });

  test("treats a proxy's 504 as a lost response", async () => {
    const { phone } = await launchRiderWithLocalData();
    phone.server.overrideRoute("DELETE /account", () => createResponse("Gateway Timeout", 504));
    await requestDeletion();

    phone.server.state.accountsBySessionToken.clear();
    await returnToForeground();

    expect(screen.getByText(DELETION_QUESTION)).toBeOnTheScreen();
  });

  test("treats a 401 to the request itself as a lost response", async () => {
    const { phone, profile } = await launchRiderWithLocalData();
    phone.server.overrideRoute("DELETE /account", () => createErrorResponse("unauthenticated"));
    await requestDeletion();

    await pressButton("Delete them from this phone");

    await screen.findByText("The account's data was deleted from this phone.");
    expect(await listStoredData(phone, profile.id)).toEqual([]);
  });

  test("completes when another request's 401 arrives before its response", async () => {
    const { phone, profile } = await launchRiderWithLocalData();
    const { api } = phone.rider;
    phone.server.overrideRoute("DELETE /account", async ({ state }) => {
      state.accountsBySessionToken.clear();
      await Promise.allSettled([api.sendGet(z.unknown(), "/profile")]);
      return createResponse("", 204);
    });

    await requestDeletion();
    await advanceTime(5000);

    expect(screen.getByText(DELETED_NOTICE)).toBeOnTheScreen();
    expect(await listStoredData(phone, profile.id)).toEqual([]);
  });

  describe("with an unknown outcome", () => {
    async function launchDeletionQuestion() {
      const { phone, profile } = await launchRiderWithLocalData();
      loseDeletionResponse(phone);
      await requestDeletion();
      await returnToForeground();
      return { phone, profile };
    }

    test("asks again after a restart", async () => {
      const { phone } = await launchDeletionQuestion();

      await phone.restartApp();

      expect(await screen.findByText(DELETION_QUESTION)).toBeOnTheScreen();
    });

    test("deletes the phone's data when the rider says so", async () => {
      const { phone, profile } = await launchDeletionQuestion();

      await pressButton("Delete them from this phone");

      await screen.findByText("The account's data was deleted from this phone.");
      expect(await listStoredData(phone, profile.id)).toEqual([]);
    });

    test("keeps the phone's data when the rider says so", async () => {
      const { phone, profile } = await launchDeletionQuestion();

      await pressButton("Keep them");
      await phone.restartApp();

      await screen.findByText("Email me a sign-in link");
      expect(await listStoredData(phone, profile.id)).toEqual(expect.arrayContaining(RIDER_DATA));
    });
  });

  test("on another phone makes no promise that the rides come back", async () => {
    const { phone, account } = await launchRiderWithLocalData();
    const { sessionToken } = phone.server.state.createSession(account);

    await phone.server.sendRequest({ method: "DELETE", path: "/account", sessionToken });
    await returnToForeground();

    expect(screen.getByText(/unless your account was deleted\.$/)).toBeOnTheScreen();
  });

  test("continues an interrupted cleanup at the next launch", async () => {
    const { phone, profile } = await launchRiderWithLocalData();
    jest.spyOn(phone.fakes.photos, "deletePhoto").mockRejectedValueOnce(new Error("The file is locked"));
    await requestDeletion();
    expect(await listStoredData(phone, profile.id)).toContain("photos");

    await phone.restartApp();

    expect(await listStoredData(phone, profile.id)).toEqual([]);
  });

  test("keeps the rides when the session had already ended", async () => {
    const { phone, profile } = await launchRiderWithLocalData();
    await pressButton("Delete account");
    await enterText("Type robin to confirm", "robin");
    phone.server.state.accountsBySessionToken.clear();

    await pressButton("Delete my account");

    expect(await screen.findByText(EXPIRED_NOTICE)).toBeOnTheScreen();
    expect(await listStoredData(phone, profile.id)).toContain("rides");
  });

  test("keeps the rides when the session ends after a request that never arrived", async () => {
    const { phone, profile } = await launchRiderWithLocalData();
    phone.server.overrideRoute("DELETE /account", simulateTimeout);
    await requestDeletion();
    jest.setSystemTime(Date.now() + 5 * MINUTE_MS);
    await returnToForeground();

    phone.server.state.accountsBySessionToken.clear();
    await returnToForeground();

    expect(screen.getByText(EXPIRED_NOTICE)).toBeOnTheScreen();
    expect(await listStoredData(phone, profile.id)).toContain("rides");
  });
});

test.each([/^Sign out, /, "Delete account"])(
  "%s during a ride asks to finish it first",
  async (buttonName) => {
    await launchSignedInApp();
    await startRide();
    await openRoute("/settings");

    await pressButton(buttonName);

    expect(screen.getByRole("heading", { name: "Finish your ride first" })).toBeOnTheScreen();
  },
);
