import { achievementPageSchema, type BadgeCode } from "@kickwatt/core/schemas/badge";
import type { DemoRider } from "@kickwatt/dev/demo/demoAccounts";
import { createSteadyRecording } from "../../support/createSteadyRecording";
import type { TestServer } from "./startTestServer";

export function createBadgeHelpers({ createRider, sendRequest, uploadRide }: TestServer) {
  async function listAchievements(rider: DemoRider) {
    return achievementPageSchema.parse((await sendRequest(rider, "GET /achievements")).body).items;
  }

  async function getAchievement(rider: DemoRider, code: BadgeCode) {
    return (await listAchievements(rider)).find((achievement) => achievement.code === code);
  }

  async function listEarnedTiers(rider: DemoRider, code: BadgeCode) {
    const { badges } = await getAchievement(rider, code);
    return badges.filter(({ earnedAt }) => earnedAt !== null).map(({ tier }) => tier);
  }

  function uploadShortRide(rider: DemoRider, startedAtMs = Date.now()) {
    return uploadRide(rider, createSteadyRecording({ distanceM: 200, startedAtMs }));
  }

  /** A rider with one 10 km ride, which earns longestRide in bronze and nothing else. */
  async function createRiderWithBadge(options: Parameters<typeof createRider>[0] = {}) {
    const rider = await createRider(options);
    const ride = await uploadRide(rider, createSteadyRecording({ distanceM: 10_010, speedKmh: 36 }));
    return { rider, ride };
  }

  return { createRiderWithBadge, getAchievement, listAchievements, listEarnedTiers, uploadShortRide };
}
