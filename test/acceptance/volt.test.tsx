import { screen } from "@testing-library/react-native";
import { launchFeed } from "../app/support/feedControls";
import { pressButton } from "../app/support/interactions";
import { createTestRide } from "../inMemoryServer/fixtures";

test("acceptance 11: tapping the volt of a friend's ride twice leaves the count at 1", async () => {
  const ride = createTestRide();
  const phone = await launchFeed(ride);

  await pressButton("Give mara a volt, 0 volts");
  await pressButton("Volt given to mara, 1 volt");

  expect(screen.getByRole("button", { name: "Volt given to mara, 1 volt" })).toBeOnTheScreen();
  expect(phone.server.state.rides.get(ride.id)).toMatchObject({ voltCount: 1, hasVolted: true });
});
