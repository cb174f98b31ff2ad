import { ridePageSchema } from "@kickwatt/core/schemas/ride";
import { expect, test } from "vitest";
import { expectError } from "./contractClient";

export function defineVoltTests({ createRider }) {
  /** A public rider with one verified ride, and a follower. The in-memory server needs no follow and answers it with 404. */
  async function createFollowedRide() {
    const owner = await createRider();
    const follower = await createRider();
    const ridePath = `/rides/${owner.ride.id}`;
    await owner.sendRequest("PATCH", "/profile", { visibility: "public" });
    await follower.sendRequest("PUT", `/follows/${owner.profile.id}`);
    await owner.sendRequest("POST", "/rides", owner.ride);
    await owner.sendRequest("POST", `${ridePath}/points`, { startIndex: 0, points: owner.points });
    await expect.poll(async () => (await owner.sendRequest("GET", ridePath)).body.status).toBe("verified");
    return { owner, follower, voltPath: `${ridePath}/volt` };
  }

  test("lists a followed rider's ride in the feed", async () => {
    const { owner, follower } = await createFollowedRide();

    const { items } = ridePageSchema.parse((await follower.sendRequest("GET", "/feed")).body);

    expect(items.map(({ id }) => id)).toContain(owner.ride.id);
  });

  test("leaves an own ride out of the feed", async () => {
    const { owner } = await createFollowedRide();

    const { items } = (await owner.sendRequest("GET", "/feed")).body;

    expect(items.map(({ id }) => id)).not.toContain(owner.ride.id);
  });

  test("counts a repeated volt once", async () => {
    const { follower, voltPath } = await createFollowedRide();
    await follower.sendRequest("POST", voltPath);

    expect((await follower.sendRequest("POST", voltPath)).body).toEqual({ voltCount: 1, hasVolted: true });
  });

  test("deletes a volt", async () => {
    const { follower, voltPath } = await createFollowedRide();
    await follower.sendRequest("POST", voltPath);

    expect((await follower.sendRequest("DELETE", voltPath)).body).toEqual({ voltCount: 0, hasVolted: false });
  });

  test("refuses a volt for an own ride", async () => {
    const { owner, voltPath } = await createFollowedRide();

    expectError(await owner.sendRequest("POST", voltPath), 403, "own_ride");
  });
}
