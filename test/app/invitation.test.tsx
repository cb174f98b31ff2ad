import { screen } from "@testing-library/react-native";
import { enterText, pressButton } from "./support/interactions";
import { launchWithRider } from "./support/riderFixtures";

describe("Invite a friend", () => {
  test.each(["/profile", "/find-riders"])("shows the QR code from %s", async (path) => {
    await launchWithRider(path);

    await pressButton("Invite a friend");

    expect(await screen.findByLabelText("QR code of your profile link")).toBeOnTheScreen();
  });

  test("is offered by a search without results", async () => {
    await launchWithRider("/find-riders");

    await enterText("Search by handle", "nobody");

    await screen.findByText("No rider found");
    expect(screen.getByRole("button", { name: "Invite a friend" })).toBeOnTheScreen();
  });

  test("shares the rider's profile link", async () => {
    const { phone } = await launchWithRider("/invite");

    await pressButton("Share link");

    expect(phone.fakes.sharing.store.getState().texts).toEqual([
      expect.stringContaining(" https://kickwatt.example/link/rider?handle=robin"),
    ]);
  });
});

describe("a profile link", () => {
  test("opens that profile with its follow button", async () => {
    await launchWithRider("/link/rider?handle=Mara");

    expect(await screen.findByRole("button", { name: "Request to follow" })).toBeOnTheScreen();
  });

  test("does not open a rider whose handle only starts with the link's", async () => {
    await launchWithRider("/link/rider?handle=mar");

    expect(await screen.findByText(/^We found nobody called mar\./)).toBeOnTheScreen();
  });

  test("without a handle is reported as incomplete", async () => {
    await launchWithRider("/link/rider");

    expect(await screen.findByText(/^This link is incomplete/)).toBeOnTheScreen();
  });
});
