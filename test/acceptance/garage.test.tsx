import { screen } from "@testing-library/react-native";
import { enterText, pressButton } from "../app/support/interactions";
import { TestPhone } from "../app/support/TestPhone";

test("acceptance 1: after adding a model to an empty garage, a free rider's second scooter opens the Paywall", async () => {
  const phone = new TestPhone();
  await phone.createSignedInRider();
  phone.server.state.scooters = [];
  await phone.launchApp("/garage");

  await pressButton("Add scooter");
  await enterText("Search brand or model", "ninebot g30");
  await pressButton(/^Max G30,/);
  await pressButton("Add scooter");
  expect(await screen.findByText("Next ride")).toBeOnTheScreen();

  await pressButton("Add scooter");
  expect(await screen.findByText("Room for every scooter")).toBeOnTheScreen();
});
