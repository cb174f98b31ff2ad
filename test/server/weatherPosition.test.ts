import {
  createRecording,
  createStraightTrack,
  TRACK_ORIGIN,
  TRACK_START_MS,
} from "@kickwatt/core/testing/syntheticTrack";
import { expect, test, vi } from "vitest";
import { startTestServer } from "./support/startTestServer";

const fetchWeather = vi.fn().mockResolvedValue(null);
const server = await startTestServer({ overrides: { weatherProvider: { fetchWeather } } });

test("asks for the weather where the rider rode, not on an excluded train", async () => {
  const recording = createRecording(
    createStraightTrack([
      { seconds: 200, speedKmh: 18 },
      { seconds: 1500, speedKmh: 200 },
    ]),
  );
  const train = {
    startedAtMs: TRACK_START_MS + 200_000,
    endedAtMs: recording.endedAtMs,
    reason: "transit" as const,
  };

  await server.uploadRide(await server.createRider(), { ...recording, excludedRanges: [train] });

  await expect.poll(() => fetchWeather.mock.calls[0]?.[0].lat).toBeCloseTo(TRACK_ORIGIN.lat, 1);
});
