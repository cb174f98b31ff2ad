import { trackArbitrary } from "@kickwatt/core/testing/arbitraryTrack";
import fc from "fast-check";
import { expect, test } from "vitest";
import { ActiveRide } from "./ActiveRide";
import { TestRide } from "./testing/TestRide";

const deliveryArbitrary = fc.record({
  fixCount: fc.integer({ min: 1, max: 50 }),
  isPaused: fc.constantFrom(false, false, false, false, false, true),
  confirmsRiding: fc.constantFrom(false, false, false, false, false, true),
});

/** Checks rides that are recorded from arbitrary tracks in arbitrary batches, with pauses and "I'm riding". */
function checkRecordedRides(checkRide: (ride: TestRide, replayedRide: ActiveRide) => void): void {
  const property = fc.property(
    trackArbitrary,
    fc.array(deliveryArbitrary, { minLength: 1 }),
    (track, deliveries) => {
      const ride = new TestRide();
      const remainingFixes = [...track];
      for (let index = 0; remainingFixes.length > 0; index++) {
        const { fixCount, isPaused, confirmsRiding } = deliveries[index % deliveries.length];
        ride.deliverFixes(remainingFixes.splice(0, fixCount));
        if (confirmsRiding) ride.activeRide.confirmRiding();
        ride.setPaused(isPaused);
      }
      checkRide(ride, new ActiveRide(ride.activeRide.getRow(), ride.storedPoints));
    },
  );
  fc.assert(property, { seed: 8, numRuns: 100 });
}

test("a replay of the stored points shows the live figures", () => {
  checkRecordedRides((ride, replayedRide) => {
    const { distanceM, movingSeconds, avgSpeedKmh, topSpeedKmh, elevGainM, ...snapshot } = ride.getSnapshot();
    const { elapsedSeconds, recentSplits, crossedCellIds, sections } = snapshot;
    expect(replayedRide.createSnapshot(ride.timeMs, false)).toMatchObject({
      distanceM,
      movingSeconds,
      avgSpeedKmh,
      topSpeedKmh,
      elevGainM,
      elapsedSeconds,
      recentSplits,
      crossedCellIds,
      sections,
    });
  });
});

test.each(["now", "lastMovement"] as const)(
  "the saved, replayed and server results are equal for the end %s",
  (end) => {
    checkRecordedRides((ride, replayedRide) => {
      const serverResult = ride.verifyUpload(end);
      expect(ride.activeRide.previewFinish(ride.timeMs, end).result).toEqual(serverResult);
      expect(replayedRide.previewFinish(ride.timeMs, end).result).toEqual(serverResult);
    });
  },
);
