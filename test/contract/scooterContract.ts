import { scooterPageSchema } from "@kickwatt/core/schemas/scooter";
import { expect, test } from "vitest";
import { expectError } from "./contractClient";

export function defineScooterTests({ createRider }) {
  test("lists the rider's scooter", async () => {
    const { sendRequest } = await createRider();

    const { items } = scooterPageSchema.parse((await sendRequest("GET", "/scooters")).body);

    expect(items).toMatchObject([{ nickname: "Commuter", totalDistanceKm: 12.5, active: true }]);
  });

  test("refuses a free rider's second scooter", async () => {
    const { sendRequest, scooterRequest } = await createRider();

    expectError(await sendRequest("POST", "/scooters", scooterRequest), 403, "pro_required");
  });

  test("updates the scooter when its id is posted again", async () => {
    const { sendRequest, scooter, scooterRequest } = await createRider();

    await sendRequest("POST", "/scooters", { ...scooterRequest, id: scooter.id, nickname: "Renamed" });

    expect((await sendRequest("GET", "/scooters")).body.items).toMatchObject([{ nickname: "Renamed" }]);
  });

  async function createRiderWithRaisedSpeed() {
    const { sendRequest, scooter } = await createRider();
    const updateScooter = async (changes: object) =>
      (await sendRequest("PATCH", `/scooters/${scooter.id}`, changes)).body;
    await updateScooter({ maxSpeedKmh: 77 });
    return { sendRequest, scooter, updateScooter };
  }

  test("gives a new scooter its model's rating as maxSpeedKmh", async () => {
    const { scooter } = await createRider();

    expect(scooter.maxSpeedKmh).toBe(scooter.model.ratedTopSpeedKmh);
  });

  test("keeps a raised maxSpeedKmh when another field changes", async () => {
    const { scooter, updateScooter } = await createRiderWithRaisedSpeed();

    expect((await updateScooter({ nickname: "Tuned", modelId: scooter.modelId })).maxSpeedKmh).toBe(77);
  });

  test("restores the model's rating for a maxSpeedKmh below it", async () => {
    const { scooter, updateScooter } = await createRiderWithRaisedSpeed();

    expect((await updateScooter({ maxSpeedKmh: 1 })).maxSpeedKmh).toBe(scooter.model.ratedTopSpeedKmh);
  });

  test("replaces a raised maxSpeedKmh with a new model's rating", async () => {
    const { sendRequest, scooter, updateScooter } = await createRiderWithRaisedSpeed();
    const { body: models } = await sendRequest("GET", "/scooter-models");
    const model = models.items.find(({ id }) => id !== scooter.modelId);

    expect((await updateScooter({ modelId: model.id })).maxSpeedKmh).toBe(model.ratedTopSpeedKmh);
  });

  test("refuses a maxSpeedKmh above 120", async () => {
    const { updateScooter } = await createRiderWithRaisedSpeed();

    expect((await updateScooter({ maxSpeedKmh: 121 })).error.code).toBe("validation_failed");
  });
}
