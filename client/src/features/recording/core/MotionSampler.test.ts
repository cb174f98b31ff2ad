import { expect, test } from "vitest";
import { MotionSampler } from "./MotionSampler";

/** Readings without vibration from 0 to 5,000 ms. */
function createSamplerAtRest(): MotionSampler {
  const sampler = new MotionSampler();
  for (let timeMs = 0; timeMs <= 5000; timeMs += 200) sampler.addReading(timeMs, 9.81);
  return sampler;
}

test("is at rest after 5 s without vibration", () => {
  expect(createSamplerAtRest().isAtRest(5000)).toBe(true);
});

test("is not at rest once the readings have stopped", () => {
  expect(createSamplerAtRest().isAtRest(7000)).toBe(false);
});

test("needs a new 5 s of readings after an interruption", () => {
  const sampler = createSamplerAtRest();
  for (const timeMs of [60_000, 60_200, 60_400]) sampler.addReading(timeMs, 9.81);
  expect(sampler.isAtRest(60_400)).toBe(false);
});
