import { screen } from "@testing-library/react-native";
import { simulateTimeout } from "../inMemoryServer/InMemoryServer";
import { createErrorResponse } from "../inMemoryServer/state";
import { advanceTime, enterText, pressButton } from "./support/interactions";
import { launchWithRider, PROFILE_DETAILS } from "./support/riderFixtures";

describe("Find riders", () => {
  test("sends one search for the normalized text once typing pauses", async () => {
    const { server } = await launchWithRider("/find-riders");

    await enterText("Search by handle", "@M");
    await enterText("Search by handle", "@Ma ");

    expect(await screen.findByText("mara")).toBeOnTheScreen();
    expect(server.listRequests("GET /profiles")).toMatchObject([{ query: { handle: "ma" } }]);
  });

  test("shows Requested after a follow, also when the refetch fails", async () => {
    const { server } = await launchWithRider("/find-riders");
    await enterText("Search by handle", "ma");
    await screen.findByText("mara");
    server.overrideRoute("GET /profiles", simulateTimeout);

    await pressButton("Follow mara");

    expect(await screen.findByText("Requested")).toBeOnTheScreen();
  });
});

describe("a sent request", () => {
  test("opens the profile without a refresh when it is accepted", async () => {
    const { rider } = await launchWithRider("/riders/:id");
    await pressButton("Request to follow");
    await screen.findByText("Request sent");

    Object.assign(rider, { followState: "accepted", profileDetails: PROFILE_DETAILS });
    await advanceTime(3000);

    expect(await screen.findByText("Hamburg")).toBeOnTheScreen();
  });

  test("is no longer polled after 2 minutes", async () => {
    const { server } = await launchWithRider("/riders/:id", { followState: "pending" });
    await advanceTime(125_000);
    const requestCount = server.listRequests("GET /follows").length;

    await advanceTime(30_000);

    expect(server.listRequests("GET /follows")).toHaveLength(requestCount);
  });

  test("is cancelled after a confirmation in its row", async () => {
    await launchWithRider("/follow-requests?direction=outgoing", { followState: "pending" });
    await pressButton("Requested to follow mara");

    await pressButton("Cancel request to mara");

    expect(await screen.findByText("No pending requests")).toBeOnTheScreen();
  });
});

describe("a received request", () => {
  test("is accepted in one tap by a rider who is not private", async () => {
    await launchWithRider("/follow-requests", { followerState: "pending" });

    await pressButton("Accept mara");

    expect(await screen.findByText("mara now follows you")).toBeOnTheScreen();
  });

  test.each([
    ["Accept and share my rides", true],
    ["Accept and stay private", false],
  ])("%s sends shouldShareRides %s for a private rider", async (label, shouldShareRides) => {
    const { server } = await launchWithRider("/follow-requests", { followerState: "pending" }, "private");
    await pressButton("Accept mara");

    await pressButton(label);

    expect(server.listRequests("PUT /followers/:id")).toMatchObject([{ body: { shouldShareRides } }]);
  });

  test("leaves the list when it is declined", async () => {
    await launchWithRider("/follow-requests", { followerState: "pending" });

    await pressButton("Decline mara");

    expect(await screen.findByText("No requests waiting")).toBeOnTheScreen();
  });

  test("is reported as accepted when it is declined after another phone accepted it", async () => {
    const { server } = await launchWithRider("/follow-requests", { followerState: "pending" });
    server.stubResponse("DELETE /follow-requests/:id", { followState: "accepted" });

    await pressButton("Decline mara");

    expect(await screen.findByText(/^You already accepted mara/)).toBeOnTheScreen();
  });

  test("is reported as cancelled when accepting returns 404", async () => {
    const { server } = await launchWithRider("/follow-requests", { followerState: "pending" });
    server.overrideRoute("PUT /followers/:id", () => createErrorResponse("not_found"));

    await pressButton("Accept mara");

    expect(await screen.findByText("mara cancelled this request")).toBeOnTheScreen();
  });
});

describe("the follower list", () => {
  test("keeps Follow back and shows the cause when the follow fails", async () => {
    const { server } = await launchWithRider("/follows", { followerState: "accepted" });
    server.overrideRoute("PUT /follows/:id", simulateTimeout);

    await pressButton("Follow back mara");

    expect(await screen.findByText(/can't be reached/)).toBeOnTheScreen();
    expect(
      await screen.findByRole("button", { name: "Follow back mara", disabled: false }),
    ).toBeOnTheScreen();
  });

  test("approves a follower after a confirmation", async () => {
    const { server } = await launchWithRider("/follows", { followerState: "accepted" }, "public");
    await pressButton("More options for mara");
    await pressButton("Approve follower");

    await pressButton("Approve follower");

    expect(server.listRequests("PUT /followers/:id")).toHaveLength(1);
  });

  test("removes a follower after a confirmation", async () => {
    await launchWithRider("/follows", { followerState: "accepted" });
    await pressButton("More options for mara");
    await pressButton("Remove follower");

    await pressButton("Remove follower");

    expect(await screen.findByText("No followers yet")).toBeOnTheScreen();
  });
});
