import { randomUUID } from "node:crypto";
import { formatExcludedRanges } from "@kickwatt/core/ride/rideTransfer";
import { ridePageSchema, ridePointsSchema, rideSchema } from "@kickwatt/core/schemas/ride";
import { describe, expect, test } from "vitest";
import { expectError } from "./contractClient";

export function defineRideTests({ createRider }) {
  test("answers a new ride with 201 and its repeat with 200", async () => {
    const { sendRequest, ride } = await createRider();

    const responses = [await sendRequest("POST", "/rides", ride), await sendRequest("POST", "/rides", ride)];

    expect(responses.map(({ status }) => status)).toEqual([201, 200]);
  });

  describe("with a ride's metadata sent", () => {
    async function startUpload(overrides = {}) {
      const { sendRequest, ride, points } = await createRider();
      const ridePath = `/rides/${ride.id}`;
      await sendRequest("POST", "/rides", { ...ride, ...overrides });
      const sendBatch = (startIndex, endIndex?) =>
        sendRequest("POST", `${ridePath}/points`, { startIndex, points: points.slice(startIndex, endIndex) });
      const getRide = async () => rideSchema.parse((await sendRequest("GET", ridePath)).body);
      const editRide = (changes) => sendRequest("PATCH", ridePath, changes);
      const createRangesFrom = (pointIndex) =>
        formatExcludedRanges([
          { startedAtMs: points[pointIndex].t, endedAtMs: points.at(-1).t, reason: "manual" },
        ]);
      return { sendRequest, ride, points, sendBatch, getRide, editRide, createRangesFrom };
    }

    async function completeUpload() {
      const upload = await startUpload();
      await upload.sendBatch(0);
      await expect.poll(upload.getRide).toMatchObject({ status: "verified" });
      return upload;
    }

    test("verifies batches that arrive in reverse order", async () => {
      const { sendBatch, getRide } = await startUpload();

      await sendBatch(100);
      await sendBatch(0, 100);

      await expect.poll(getRide).toMatchObject({ status: "verified", distanceM: 1000, movingSeconds: 200 });
    });

    test("counts the points of overlapping batches once", async () => {
      const { sendBatch } = await startUpload();
      await sendBatch(0, 100);

      expect((await sendBatch(50, 150)).body).toEqual({ receivedPointCount: 150 });
    });

    test("refuses a batch past pointCount", async () => {
      const { sendBatch } = await startUpload({ pointCount: 100 });

      expectError(await sendBatch(50, 101), 400, "validation_failed");
    });

    test("rejects a ride without points", async () => {
      const { getRide } = await startUpload({ pointCount: 0 });

      await expect.poll(getRide).toMatchObject({ status: "rejected", rejectReason: "too_few_points" });
    });

    test("lists a ride that awaits its points", async () => {
      const { sendRequest, ride } = await startUpload();

      const { items } = ridePageSchema.parse((await sendRequest("GET", "/rides")).body);

      expect(items).toMatchObject([{ id: ride.id, status: "uploading" }]);
    });

    test("returns the points unchanged", async () => {
      const { sendRequest, sendBatch, ride, points } = await startUpload();
      await sendBatch(0);

      const { body } = await sendRequest("GET", `/rides/${ride.id}/points`);

      expect(ridePointsSchema.parse(body).points).toEqual(points);
    });

    test("returns the uploaded title and hidden flag", async () => {
      const { getRide } = await startUpload({ title: " To  work ", isHiddenFromOthers: true });

      expect(await getRide()).toMatchObject({ title: "To work", isHiddenFromOthers: true });
    });

    test("applies ranges that an edit stored before the points arrived", async () => {
      const { sendBatch, getRide, editRide, createRangesFrom } = await startUpload();
      await editRide({ excludedRanges: createRangesFrom(120) });

      await sendBatch(0);

      await expect.poll(getRide).toMatchObject({ status: "verified", distanceM: 600 });
    });

    test("keeps an edit when the metadata is sent again", async () => {
      const { sendRequest, ride, editRide } = await startUpload();
      await editRide({ title: "To work" });

      expect((await sendRequest("POST", "/rides", ride)).body.title).toBe("To work");
    });

    test("answers an edit of the ranges with the ride measured again", async () => {
      const { editRide, createRangesFrom } = await completeUpload();
      const excludedRanges = createRangesFrom(120);

      const { body } = await editRide({ excludedRanges });

      expect(rideSchema.parse(body)).toMatchObject({ status: "verified", distanceM: 600, excludedRanges });
    });

    test("refuses an edit that would reject a verified ride", async () => {
      const { editRide, createRangesFrom } = await completeUpload();

      expectError(await editRide({ excludedRanges: createRangesFrom(5) }), 409, "edit_would_reject");
    });

    test("refuses an edit that names an unknown scooter", async () => {
      const { editRide } = await startUpload();

      expectError(await editRide({ scooterId: randomUUID() }), 400, "validation_failed");
    });

    test("refuses an edit after the ride's deletion", async () => {
      const { sendRequest, ride, editRide } = await startUpload();
      await sendRequest("DELETE", `/rides/${ride.id}`);

      expectError(await editRide({ title: "To work" }), 409, "ride_deleted");
    });

    test("refuses an upload after the ride's deletion", async () => {
      const { sendRequest, ride } = await startUpload();
      await sendRequest("DELETE", `/rides/${ride.id}`);

      expectError(await sendRequest("POST", "/rides", ride), 409, "ride_deleted");
    });
  });
}
