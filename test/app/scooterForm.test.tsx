import { act, screen } from "@testing-library/react-native";
import { MAX_G30, XIAOMI_PRO_2 } from "../inMemoryServer/fixtures";
import { createGaragePhone, openScooterMenu, selectMaxG30 } from "./support/garageFixtures";
import { enterText, pressButton } from "./support/interactions";

describe("the catalogue", () => {
  test("opens on popular brands", async () => {
    await (await createGaragePhone()).phone.launchApp("/add-scooter");

    expect(await screen.findByRole("button", { name: "Xiaomi, 1 model" })).toBeOnTheScreen();
    expect(screen.queryByText(XIAOMI_PRO_2.model)).toBeNull();
  });

  test("shows the closest matches for a misspelt name", async () => {
    await (await createGaragePhone()).phone.launchApp("/add-scooter");

    await enterText("Search brand or model", "nineboot g30");

    expect(await screen.findByText("Closest matches")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Max G30,/ })).toBeOnTheScreen();
  });
});

describe("Edit scooter", () => {
  const XIAOMI_FIELDS = { modelId: XIAOMI_PRO_2.id, model: XIAOMI_PRO_2, maxSpeedKmh: 25 };

  async function openScooterForm(scooterFields: object = {}) {
    const garage = await createGaragePhone();
    Object.assign(garage.scooter, scooterFields);
    await garage.phone.launchApp("/garage");
    await openScooterMenu();
    await pressButton(/^Edit scooter/);
    return garage;
  }

  test("a new nickname keeps an odometer start that another phone saved", async () => {
    const { scooter } = await openScooterForm();
    scooter.odometerStartKm = 1200;

    await enterText("Nickname (optional)", "Blue");
    await pressButton("Save");

    expect(scooter).toMatchObject({ nickname: "Blue", odometerStartKm: 1200 });
  });

  test("a new nickname keeps a model that was refetched while the form was open", async () => {
    const { phone, scooter } = await openScooterForm();
    Object.assign(scooter, XIAOMI_FIELDS);
    await act(() => phone.rider.queryClient.invalidateQueries());

    await enterText("Nickname (optional)", "Blue");
    await pressButton("Save");

    expect(scooter).toMatchObject({ nickname: "Blue", modelId: XIAOMI_PRO_2.id });
  });

  test.each([
    { text: "38", expectedKmh: 38 },
    { text: "", expectedKmh: MAX_G30.ratedTopSpeedKmh },
  ])("the top speed $text saves $expectedKmh km/h", async ({ text, expectedKmh }) => {
    const { scooter } = await openScooterForm({ maxSpeedKmh: 35 });

    await enterText("Top speed", text);
    await pressButton("Save");

    expect(scooter.maxSpeedKmh).toBe(expectedKmh);
  });

  test.each([
    ["Top speed", "20", "Enter a speed from 30 to 120 km/h, or leave it empty."],
    ["Odometer start", "12 50", "That doesn't read as one number. Write it like 12.50."],
    ["Odometer start", "350 m", "“m” doesn't fit here. Enter just the number, in the unit shown."],
  ])("%s refuses %j with its cause", async (label, text, expectedMessage) => {
    await openScooterForm();

    await enterText(label, text);
    await pressButton("Save");

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test("a change of model says that earlier rides stay on their boards", async () => {
    await openScooterForm(XIAOMI_FIELDS);

    await pressButton("Change");
    await selectMaxG30();

    expect(await screen.findByText(/earlier rides stay on the old model's leaderboards/)).toBeOnTheScreen();
  });

  test("closing the form after a change of model asks first", async () => {
    await openScooterForm(XIAOMI_FIELDS);
    await pressButton("Change");
    await selectMaxG30();

    await pressButton("Close");

    expect(screen.getByRole("button", { name: "Keep editing" })).toBeOnTheScreen();
  });
});
