import { DocumentRepository } from "@kickwatt/client/src/features/garage/documents/DocumentRepository";
import { deleteLocalRiderData } from "@kickwatt/client/src/features/auth/deleteLocalRiderData";
import { act, screen } from "@testing-library/react-native";
import { createTestPage } from "../inMemoryServer/fixtures";
import { createGaragePhone, openScooterMenu, removeScooter, selectMaxG30 } from "./support/garageFixtures";
import { advanceTime, pressButton, pressControl } from "./support/interactions";
import { startRide } from "./support/rideControls";

describe("Garage", () => {
  test("a ride starts on the scooter that was chosen on Home", async () => {
    const { phone, addSecondScooter } = await createGaragePhone({ isPro: true });
    const weekender = addSecondScooter();
    await phone.launchApp();

    await pressButton(/^Commuter,/);
    await pressControl("radio", /^Weekender,/);
    await startRide();

    expect(await phone.services.runningRides.findRunningRide()).toMatchObject({ scooterId: weekender.id });
  });

  test("the server's refusal of a second scooter opens the Paywall", async () => {
    const { phone } = await createGaragePhone();
    await phone.launchApp("/add-scooter");

    await selectMaxG30();
    await pressButton("Add scooter");

    expect(await screen.findByText("Room for every scooter")).toBeOnTheScreen();
  });

  test("the server's refusal of a second scooter loads the first one", async () => {
    const { phone, scooter } = await createGaragePhone();
    phone.server.state.scooters = [];
    await phone.launchApp("/garage");
    await pressButton("Add scooter");
    await selectMaxG30();
    phone.server.state.scooters = [scooter];

    await pressButton("Add scooter");

    expect(
      await screen.findByLabelText(/^Commuter, Max G30,/, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test("the name of a speed class follows the language", async () => {
    const { phone, scooter } = await createGaragePhone();
    scooter.model = { ...scooter.model, brand: "Other", model: "Up to 45 km/h", ratedTopSpeedKmh: 45 };
    await phone.launchApp("/garage");

    await act(() => phone.rider.settingsStore.setState({ language: "de" }));

    expect(await screen.findByText("Bis 45 km/h")).toBeOnTheScreen();
  });

  test("the name of a speed class follows the units", async () => {
    const { phone, scooter } = await createGaragePhone({ units: "mi" });
    scooter.model = { ...scooter.model, brand: "Other", model: "Up to 25 km/h", ratedTopSpeedKmh: 25 };

    await phone.launchApp("/garage");

    expect(await screen.findByText("Up to 16 mph")).toBeOnTheScreen();
  });

  test("removal is the only action on a read-only scooter", async () => {
    const { phone, addSecondScooter } = await createGaragePhone();
    addSecondScooter();
    await phone.launchApp("/garage");

    await openScooterMenu("Weekender");

    expect(await screen.findByRole("button", { name: "Remove from garage" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Edit scooter|NFC/ })).toBeNull();
  });

  test("removing a scooter returns to the Garage", async () => {
    await (await createGaragePhone()).phone.launchApp("/garage");

    await removeScooter();

    expect(await screen.findByText("No scooter yet")).toBeOnTheScreen();
  });

  test.each([
    ["on", 1],
    ["absent", 0],
  ] as const)("with NFC hardware %s, there are %i sticker buttons", async (hardware, expectedCount) => {
    const { phone } = await createGaragePhone();
    phone.fakes.nfc.store.setState({ hardware });

    await phone.launchApp("/garage");
    await screen.findByText("Next ride");
    await advanceTime(100);

    expect(screen.queryAllByText("NFC sticker")).toHaveLength(expectedCount);
  });
});

describe("documents", () => {
  async function openDocuments() {
    const garage = await createGaragePhone({ isPro: true });
    await garage.openScooterPage("documents");
    await screen.findByText("Only on this phone");
    return garage;
  }

  async function addInvoice() {
    await pressButton("Add invoice photo");
    await pressButton("Take photo");
  }

  function findInvoice() {
    return screen.findByRole("button", { name: "Invoice, photo 1" });
  }

  test("adding a document sends no request", async () => {
    const { phone } = await openDocuments();
    await advanceTime(1000);
    const requestCount = phone.server.requests.length;

    await addInvoice();

    expect(await findInvoice()).toBeOnTheScreen();
    expect(phone.server.requests.slice(requestCount)).toEqual([]);
  });

  test("a document opens after a restart in airplane mode", async () => {
    const { phone, scooter } = await openDocuments();
    await addInvoice();
    await advanceTime(2000);
    act(() => phone.fakes.network.store.setState({ isOnline: false }));

    await phone.restartApp(`/scooters/${scooter.id}?tab=documents`);
    await pressButton("Invoice, photo 1");

    expect(await screen.findByText("Added 17 Jun 2026")).toBeOnTheScreen();
  });

  test("after a downgrade, a document can still be opened and deleted", async () => {
    const { phone } = await openDocuments();
    await addInvoice();
    act(() => phone.rider.profileStore.setState({ isPro: false }));

    await pressButton("Invoice, photo 1");
    await pressButton("Delete");
    await pressButton("Delete photo");

    expect(await screen.findAllByText("No photo yet")).toHaveLength(3);
    expect(phone.fakes.photos.store.getState().fileNames).toEqual([]);
  });

  test("removing a scooter deletes its photos and no others", async () => {
    const { phone, profile, addSecondScooter } = await openDocuments();
    await addInvoice();
    await phone.restartApp("/garage");
    const repository = new DocumentRepository(phone.services, profile.id);
    await repository.addDocument({
      scooterId: addSecondScooter().id,
      type: "warranty",
      fileName: "other.jpg",
    });

    await removeScooter();

    expect(await repository.listDocuments()).toMatchObject([{ fileName: "other.jpg" }]);
    expect(phone.fakes.photos.store.getState().fileNames).toEqual([]);
  });

  test("a scooter that another phone removed loses its photos at the next fetch", async () => {
    const { phone, scooter } = await openDocuments();
    await addInvoice();
    phone.server.stubResponse("GET /scooters", { ...createTestPage([]), removedIds: [scooter.id] });

    await act(() => phone.rider.queryClient.invalidateQueries());
    await screen.findByText("This scooter isn't in your garage");

    expect(phone.fakes.photos.store.getState().fileNames).toEqual([]);
  });

  test("a scooter that is only absent from a response keeps its photos", async () => {
    const { phone } = await openDocuments();
    await addInvoice();
    phone.server.stubResponse("GET /scooters", { ...createTestPage([]), removedIds: [] });

    await act(() => phone.rider.queryClient.invalidateQueries());
    await screen.findByText("This scooter isn't in your garage");

    expect(phone.fakes.photos.store.getState().fileNames).toEqual(["Invoice-1.svg"]);
  });

  test("deleteLocalRiderData deletes the rider's photos and keeps another account's", async () => {
    const { phone, profile, scooter } = await openDocuments();
    await addInvoice();
    const otherRepository = new DocumentRepository(phone.services, "other-profile");
    await otherRepository.addDocument({ scooterId: scooter.id, type: "warranty", fileName: "other.jpg" });

    await deleteLocalRiderData(phone.services, profile.id);

    expect(await otherRepository.listDocuments()).toMatchObject([{ fileName: "other.jpg" }]);
    expect(phone.fakes.photos.store.getState().fileNames).toEqual([]);
  });

  test.each([
    ["cameraDenied", "Kickwatt isn't allowed to use the camera."],
    ["failure", "Something went wrong. Please try again."],
  ] as const)("the outcome %s is explained", async (outcome, expectedMessage) => {
    const { phone } = await openDocuments();
    phone.fakes.photos.store.setState({ outcome });

    await addInvoice();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});
