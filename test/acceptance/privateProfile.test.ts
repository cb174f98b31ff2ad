import { expect, test } from "vitest";
import { startTestServer } from "../server/support/startTestServer";
import { createSteadyRecording } from "../support/createSteadyRecording";

const server = await startTestServer();

test("acceptance 7: a non-follower gets only the handle and rank of a private profile", async () => {
  const owner = await server.createRider({ handle: "noor" });
  await server.uploadRide(owner, createSteadyRecording());

  const { body } = await server.sendRequest(await server.createRider(), `GET /profiles/${owner.id}`);

  expect(body).toEqual({
    id: owner.id,
    handle: "noor",
    seasonRank: 1,
    profileDetails: null,
    followState: "none",
    followerState: "none",
    isBlocked: false,
  });
});
