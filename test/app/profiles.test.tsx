import { ownProfileKeys } from "@kickwatt/client/src/features/profiles/api/ownProfile";
import type { Visibility } from "@kickwatt/core/schemas/profile";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { simulateTimeout } from "../inMemoryServer/InMemoryServer";
import { createResponse } from "../inMemoryServer/state";
import { advanceTime, enterText, pressButton, pressControl } from "./support/interactions";
import { launchWithRider, PROFILE_DETAILS } from "./support/riderFixtures";

describe("a rider's profile", () => {
  test("shows only the handle and rank when it is not visible", async () => {
    await launchWithRider("/riders/:id");

    expect(await screen.findByText("mara")).toBeOnTheScreen();
    expect(screen.getByText("World #12 by distance this season")).toBeOnTheScreen();
    expect(screen.queryByText(/Distance|Followers|Recent rides/)).toBeNull();
  });

  test("shows the city, the scooter, the totals and the volts received when it is visible", async () => {
    await launchWithRider("/riders/:id", { profileDetails: PROFILE_DETAILS });

    expect(await screen.findByText("Hamburg")).toBeOnTheScreen();
    expect(screen.getByText("NIU KQi3 Pro")).toBeOnTheScreen();
    expect(screen.getByLabelText("Distance: 28.2 km")).toBeOnTheScreen();
    expect(screen.getByLabelText("Volts received: 17")).toBeOnTheScreen();
  });

  test("labels a total of 1 in the singular", async () => {
    const totals = { ...PROFILE_DETAILS.totals, rideCount: 1 };
    await launchWithRider("/riders/:id", { profileDetails: { ...PROFILE_DETAILS, totals } });

    expect(await screen.findByLabelText("Ride: 1")).toBeOnTheScreen();
  });

  test("has no follow button and no menu for the own id", async () => {
    const { phone, rider } = await launchWithRider("/feed", { profileDetails: PROFILE_DETAILS });
    rider.id = phone.rider.profileId;

    act(() => router.push(`/riders/${rider.id}`));

    expect(await screen.findByText("Hamburg")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Follow$|^More options/ })).toBeNull();
  });

  test("says that the rider is missing for an unknown id", async () => {
    await launchWithRider("/riders/unknown");

    expect(await screen.findByText("This rider isn't here")).toBeOnTheScreen();
  });

  test("shows the block after a confirmation", async () => {
    await launchWithRider("/riders/:id", { profileDetails: PROFILE_DETAILS });
    await pressButton("More options for mara");
    await pressButton("Block");

    await pressButton("Block");

    expect(await screen.findByText("You blocked this rider")).toBeOnTheScreen();
  });
});

test("Blocked riders drops a rider who is unblocked", async () => {
  await launchWithRider("/blocked-riders", { isBlocked: true });

  await pressButton("Unblock mara");

  expect(await screen.findByText("Nobody is blocked")).toBeOnTheScreen();
});

describe("a report", () => {
  async function enterReportNote() {
    const { server } = await launchWithRider("/riders/:id");
    await pressButton("More options for mara");
    await pressButton("Report");
    await enterText("Details (optional)", "On the motorway");
    return server;
  }

  test("is sent with its reason and note", async () => {
    const server = await enterReportNote();
    await pressControl("radio", /^Faked rides/);

    await pressButton("Send report");

    expect(await screen.findByText("Thanks for your report")).toBeOnTheScreen();
    expect(server.listRequests("POST /profiles/:id/reports")).toMatchObject([
      { body: { reason: "cheating", note: "On the motorway" } },
    ]);
  });

  test("needs a reason", async () => {
    await enterReportNote();

    await pressButton("Send report");

    expect(await screen.findByText("Choose a reason.")).toBeOnTheScreen();
  });

  test("keeps its note when closing the sheet is not confirmed", async () => {
    await enterReportNote();
    await pressButton("Close");

    await pressButton("Keep editing");

    expect(screen.getByDisplayValue("On the motorway")).toBeOnTheScreen();
  });
});

describe("the visibility control", () => {
  async function openVisibilitySheet(visibility: Visibility) {
    const app = await launchWithRider("/profile", {}, visibility);
    await pressButton(/^Who sees your rides/);
    return app;
  }

  test("tells a public rider that followers can become requests", async () => {
    await openVisibilitySheet("public");

    expect(screen.getByText(/^When you leave Public, followers/)).toBeOnTheScreen();
  });

  test("saves Followers in one tap", async () => {
    const { phone } = await openVisibilitySheet("private");

    await pressControl("radio", /^Followers/);

    expect(phone.rider.profileStore.getState().visibility).toBe("followers");
  });

  test("keeps the saved value when an earlier profile request answers late", async () => {
    const latencyMs = 8000;
    const { phone, server } = await openVisibilitySheet("private");
    const staleResponse = createResponse(phone.rider.profileStore.getState());
    server.overrideRoute("GET /profile", () => {
      server.restoreRoute("GET /profile");
      return new Promise((resolve) => setTimeout(() => resolve(staleResponse), latencyMs));
    });
    act(() => void phone.rider.queryClient.refetchQueries({ queryKey: ownProfileKeys.profile }));
    await pressControl("radio", /^Followers/);
    await advanceTime(latencyMs);
    expect(screen.getByRole("radio", { name: /^Followers/ })).toBeChecked();
  });

  test("saves Public only after a confirmation", async () => {
    const { server } = await openVisibilitySheet("private");
    await pressControl("radio", /^Public/);
    expect(server.listRequests("PATCH /profile")).toEqual([]);

    await pressButton("Make public");

    expect(server.listRequests("PATCH /profile")).toMatchObject([{ body: { visibility: "public" } }]);
  });

  test("returns to the saved value and shows the cause when saving fails", async () => {
    const { server } = await openVisibilitySheet("public");
    server.overrideRoute("PATCH /profile", simulateTimeout);

    await pressControl("radio", /^Private/);

    expect(await screen.findByText(/can't be reached/)).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: /^Public/ })).toBeChecked();
  });
});
