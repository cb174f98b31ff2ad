import { achievementKeys } from "@kickwatt/client/src/features/achievements/api/achievements";
import { BADGE_TIERS, type Achievement } from "@kickwatt/core/schemas/badge";
import { act, screen } from "@testing-library/react-native";
import { createTestPage } from "../inMemoryServer/fixtures";
import { advanceTime, pressButton } from "./support/interactions";
import { finishRide, startRide } from "./support/rideControls";
import { launchSignedInApp, type TestPhone } from "./support/TestPhone";

const EARNED_AT = "2026-06-16T12:00:00.000Z";
const THRESHOLDS = { hexagons: [50, 250, 1000], voltsGiven: [10, 100, 500], rides: [5, 25, 150] };

/** Every tier that value has reached is earned. */
function createAchievement(
  code: keyof typeof THRESHOLDS,
  value: number,
  { isCelebrated = true } = {},
): Achievement {
  const badges = BADGE_TIERS.map((tier, index) => {
    const threshold = THRESHOLDS[code][index];
    return {
      code,
      tier,
      threshold,
      earnedAt: value >= threshold ? EARNED_AT : null,
      rideId: null,
      isCelebrated,
    };
  });
  return { code, value, badges };
}

const NEW_EXPLORER_BADGE = createAchievement("hexagons", 50, { isCelebrated: false });

async function receiveAchievements(phone: TestPhone, achievements: Achievement[]) {
  phone.server.stubResponse("GET /achievements", createTestPage(achievements));
  await act(() => phone.rider.queryClient.invalidateQueries({ queryKey: achievementKeys.all }));
  await advanceTime(100);
}

test("Home shows the two badges nearest to completion", async () => {
  const phone = await launchSignedInApp();

  await receiveAchievements(phone, [
    createAchievement("rides", 6),
    createAchievement("voltsGiven", 8),
    createAchievement("hexagons", 242),
  ]);

  const name = "Explorer, 8 hexagons to Silver, Supporter, Give 2 volts for Bronze";
  expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
});

test("an achievement's sheet shows the date earned and the progress", async () => {
  const phone = await launchSignedInApp();
  await receiveAchievements(phone, [createAchievement("hexagons", 242)]);
  await pressButton("All badges");

  await pressButton(/^Explorer, Bronze/);

  expect(screen.getByText("Earned 16 Jun 2026")).toBeOnTheScreen();
  expect(screen.getByText("242 hexagons unlocked so far")).toBeOnTheScreen();
});

describe("the celebration", () => {
  test("shows each new badge in turn", async () => {
    const phone = await launchSignedInApp();
    await receiveAchievements(phone, [
      NEW_EXPLORER_BADGE,
      createAchievement("rides", 5, { isCelebrated: false }),
    ]);
    expect(await screen.findByText("You've unlocked 50 hexagons.")).toBeOnTheScreen();

    await pressButton("Next badge");

    expect(screen.getByText("You've finished 5 rides.")).toBeOnTheScreen();
  });

  test("waits until the running ride is finished", async () => {
    const phone = await launchSignedInApp();
    await startRide();
    await receiveAchievements(phone, [NEW_EXPLORER_BADGE]);
    await phone.rideLegs({ seconds: 60, speedKmh: 18 });
    expect(screen.queryByText("New badge")).toBeNull();

    await finishRide();

    expect(await screen.findByText("New badge")).toBeOnTheScreen();
  });

  async function dismissCelebrationOffline() {
    const phone = await launchSignedInApp();
    await receiveAchievements(phone, [NEW_EXPLORER_BADGE]);
    await act(async () => phone.fakes.network.store.setState({ isOnline: false }));
    await pressButton("Nice!");
    await advanceTime(60_000);
    return phone;
  }

  test("does not return after an offline dismissal and a restart", async () => {
    const phone = await dismissCelebrationOffline();

    await phone.restartApp();

    await screen.findByText("Almost there");
    expect(screen.queryByText("New badge")).toBeNull();
  });

  test("reports an offline dismissal on reconnect", async () => {
    const phone = await dismissCelebrationOffline();

    await act(async () => phone.fakes.network.store.setState({ isOnline: true }));
    await advanceTime(100);

    expect(phone.server.listRequests("PUT /achievements/celebrated")).toMatchObject([
      { body: { celebratedUntil: EARNED_AT } },
    ]);
  });
});
