import { randomUUID } from "node:crypto";
import type { Visibility } from "@kickwatt/core/schemas/profile";
import type { ProfileDetails, RiderProfile } from "@kickwatt/core/schemas/rider";
import { createTestPage } from "../../inMemoryServer/fixtures";
import type { InMemoryServer } from "../../inMemoryServer/InMemoryServer";
import { createResponse } from "../../inMemoryServer/state";
import { TestPhone } from "./TestPhone";

export const PROFILE_DETAILS: ProfileDetails = {
  city: "Hamburg",
  countryCode: "DE",
  visibility: "followers",
  scooterModelName: "NIU KQi3 Pro",
  followerCount: 3,
  followingCount: 2,
  totals: {
    rideCount: 4,
    distanceM: 28_200,
    movingSeconds: 5400,
    longestRideM: 9000,
    cellCount: 105,
    receivedVoltCount: 17,
  },
};

/** Serves the rider "mara" on every profile, follow and block route. The routes read and change the returned object. */
function stubRiderRoutes(server: InMemoryServer, overrides: Partial<RiderProfile> = {}): RiderProfile {
  const createdAt = new Date().toISOString();
  const rider: RiderProfile = {
    id: randomUUID(),
    handle: "mara",
    seasonRank: 12,
    followState: "none",
    followerState: "none",
    isBlocked: false,
    profileDetails: null,
    ...overrides,
  };

  function createListResponse(isListed: boolean) {
    const items = isListed ? [{ ...rider, createdAt, blockedAt: createdAt }] : [];
    return createResponse({ ...createTestPage(items), totalCount: items.length });
  }

  function stubChange(routeKey: string, changes: Partial<RiderProfile>, body: unknown = null) {
    server.overrideRoute(routeKey, () => {
      Object.assign(rider, changes);
      return createResponse(body);
    });
  }

  server.stubResponse("GET /profiles/:id", rider);
  server.stubResponse("GET /profiles/:id/rides", createTestPage([]));
  server.stubResponse("GET /suggested-riders", createTestPage([]));
  server.stubResponse("POST /profiles/:id/reports", null);
  server.overrideRoute("GET /profiles", ({ query }) =>
    createListResponse(rider.handle.startsWith(String(query?.handle))),
  );
  server.overrideRoute("GET /follows", ({ query }) => createListResponse(query?.state === rider.followState));
  server.overrideRoute("GET /followers", ({ query }) =>
    createListResponse(query?.state === rider.followerState),
  );
  server.overrideRoute("GET /blocks", () => createListResponse(rider.isBlocked));
  stubChange("PUT /follows/:id", { followState: "pending" }, { followState: "pending" });
  stubChange("DELETE /follows/:id", { followState: "none" });
  stubChange("PUT /followers/:id", { followerState: "accepted" }, { followState: "accepted" });
  stubChange("DELETE /follow-requests/:id", { followerState: "none" }, { followState: "none" });
  stubChange("DELETE /followers/:id", { followerState: "none" });
  stubChange("PUT /blocks/:id", { isBlocked: true, profileDetails: null });
  stubChange("DELETE /blocks/:id", { isBlocked: false });
  return rider;
}

/** Launches the app at path, in which :id stands for mara's id. */
export async function launchWithRider(
  path: string,
  overrides: Partial<RiderProfile> = {},
  ownVisibility: Visibility = "followers",
) {
  const phone = new TestPhone();
  await phone.createSignedInRider({ visibility: ownVisibility });
  const rider = stubRiderRoutes(phone.server, overrides);
  await phone.launchApp(path.replace(":id", rider.id));
  return { phone, server: phone.server, rider };
}
