import { randomUUID } from "node:crypto";
import { serviceEntryRequestSchema } from "@kickwatt/core/schemas/serviceEntry";
import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { createTestPage } from "../inMemoryServer/fixtures";
import { simulateTimeout } from "../inMemoryServer/InMemoryServer";
import { createErrorResponse, createResponse } from "../inMemoryServer/state";
import { createGaragePhone } from "./support/garageFixtures";
import { enterText, pressButton, pressControl } from "./support/interactions";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

async function pickDate(date: string) {
  await enterText("YYYY-MM-DD", date);
  await pressButton("Done");
}

describe("Maintenance", () => {
  test.each([
    ["km", 299.9, "Every 300 km · due in 1 km"],
    ["km", 300, "Every 300 km · due now"],
    ["mi", 0, "Every 186 mi · due in 186 mi"],
    ["mi", 312, "Every 186 mi · 7 mi overdue"],
  ] as const)("in %s, brakes after %d km read %j", async (units, distanceSinceDoneKm, expectedText) => {
    const { addItem, openScooterPage } = await createGaragePhone({ units });
    addItem("brakes", { distanceSinceDoneKm });

    await openScooterPage();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("Home's due chip leads to Mark as done, which restarts the interval", async () => {
    const { phone, addItem } = await createGaragePhone();
    addItem("brakes", { distanceSinceDoneKm: 300 });
    await phone.launchApp();

    await pressButton("Brakes due");
    await pressButton("Mark as done");

    expect(await screen.findByText("Every 300 km · due in 300 km")).toBeOnTheScreen();
  });

  test("Undo deletes the service entry of Mark as done", async () => {
    const { phone, addItem, openScooterPage } = await createGaragePhone();
    const brakes = addItem("brakes", { distanceSinceDoneKm: 300 });
    await openScooterPage();
    await pressButton("Mark as done");

    await pressButton("Undo: Brakes done");

    expect(phone.server.listRequests("DELETE /service-entries/:id")).toMatchObject([
      { path: `/service-entries/${brakes.undoableEntryId}` },
    ]);
  });

  test("the form sends only the changed interval", async () => {
    const { phone, addItem, openScooterPage, listRequestBodies } = await createGaragePhone({ isPro: true });
    phone.server.stubResponse("PATCH /maintenance-items/:id", addItem("brakes"));
    await openScooterPage();

    await pressButton(/^Brakes,/);
    await pressButton("Change interval");
    await enterText("Distance between checks", "150");
    await pressButton("Save");

    expect(listRequestBodies("PATCH /maintenance-items/:id")).toEqual([{ intervalKm: 150 }]);
  });

  test("entering days clears the error for a missing interval", async () => {
    await (await createGaragePhone({ isPro: true })).openScooterPage();
    await pressButton("Add your own check");
    await pressButton("Save");
    await screen.findByText(/^Enter a distance/);

    await enterText("Time between checks", "30");

    expect(screen.queryByText(/^Enter a distance/)).toBeNull();
  });

  test("a read-only scooter's due item has no Mark as done", async () => {
    const { scooter, addItem, openScooterPage } = await createGaragePhone();
    scooter.active = false;
    addItem("brakes", { distanceSinceDoneKm: 312 });

    await openScooterPage();

    expect(await screen.findByText("Due")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Mark as done" })).toBeNull();
  });
});

describe("Service log", () => {
  test("lists a new entry with its picked date and its cost", async () => {
    const { phone, addEntry, openScooterPage } = await createGaragePhone({ isPro: true });
    phone.server.overrideRoute("POST /scooters/:id/service-entries", ({ body }) =>
      createResponse(addEntry(serviceEntryRequestSchema.parse(body)), 201),
    );
    await openScooterPage("serviceLog");

    await pressButton("Add entry");
    await pressButton("Brakes");
    await pressButton("Date: 17 Jun 2026");
    await pickDate("2026-06-02");
    await enterText("Cost (optional)", "24,9");
    await pressButton("Save");

    expect(await screen.findByText("2 Jun 2026 · €24.90")).toBeOnTheScreen();
  });

  test("keeps the typed text when saving fails", async () => {
    const { phone, openScooterPage } = await createGaragePhone();
    phone.server.overrideRoute("POST /scooters/:id/service-entries", simulateTimeout);
    await openScooterPage("serviceLog");

    await pressButton("Add entry");
    await enterText("What was done", "New bell");
    await pressButton("Save");

    expect(await screen.findByText(/can't be reached/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("New bell")).toBeOnTheScreen();
  });

  test("a retry after a lost response repeats the entry's id", async () => {
    const { phone, openScooterPage, listRequestBodies } = await createGaragePhone();
    phone.server.overrideRoute("POST /scooters/:id/service-entries", simulateTimeout);
    await openScooterPage("serviceLog");
    await pressButton("Add entry");
    await enterText("What was done", "New bell");
    await pressButton("Save");
    await screen.findByText(/can't be reached/);

    await pressButton("Save");

    const ids = listRequestBodies("POST /scooters/:id/service-entries").map(({ id }) => id);
    expect(ids).toEqual([expect.any(String), ids[0]]);
  });

  test("editing the note sends no other field", async () => {
    const { phone, addEntry, openScooterPage, listRequestBodies } = await createGaragePhone();
    const cost = { costCents: 123_450, currency: "CHF" };
    phone.server.stubResponse("PATCH /service-entries/:id", addEntry(cost));
    await openScooterPage("serviceLog");

    await pressButton(/^New tyre,/);
    await pressButton("Edit entry");
    await enterText("Note (optional)", "Rear");
    await pressButton("Save");

    expect(listRequestBodies("PATCH /service-entries/:id")).toEqual([{ note: "Rear" }]);
  });

  test("a read-only scooter's entry says why it offers Delete", async () => {
    const { scooter, addEntry, openScooterPage } = await createGaragePhone();
    scooter.active = false;
    addEntry();
    await openScooterPage("serviceLog");

    await pressButton("New tyre, 1 May 2026");

    expect(screen.getAllByText(/records are yours, so you can still delete them/)).toHaveLength(2);
    expect(screen.queryByRole("button", { name: "Edit entry" })).toBeNull();
  });

  test("deleting an item's latest entry warns that the item may become due", async () => {
    const { addItem, addEntry, openScooterPage } = await createGaragePhone();
    addEntry({ kind: "brakes", date: addItem("brakes").lastDoneDate });
    await openScooterPage("serviceLog");

    await pressButton(/^Brakes,/);
    await pressButton("Delete");

    expect(await screen.findByText(/Its check may become due again/)).toBeOnTheScreen();
  });

  test.each([createResponse("", 204), createErrorResponse("not_found")])(
    "a deletion that answers $status removes the entry",
    async (response) => {
      const { phone, entries, addEntry, openScooterPage } = await createGaragePhone();
      addEntry();
      phone.server.overrideRoute("DELETE /service-entries/:id", () => {
        entries.pop();
        return response;
      });
      await openScooterPage("serviceLog");

      await pressButton("New tyre, 1 May 2026");
      await pressButton("Delete");
      await pressButton("Delete entry");

      expect(await screen.findByText("No service entries yet")).toBeOnTheScreen();
    },
  );

  test("shows a total for each currency", async () => {
    const { costTotals, openScooterPage } = await createGaragePhone({ isPro: true });
    costTotals.push({ currency: "EUR", costCents: 10_390, entryCount: 2 });
    costTotals.push({ currency: "GBP", costCents: 3500, entryCount: 1 });

    await openScooterPage("serviceLog");

    expect(await screen.findByLabelText("Total of 2 entries: €103.90")).toBeOnTheScreen();
    expect(screen.getByLabelText("Total of 1 entry: £35.00")).toBeOnTheScreen();
  });
});

test("Warranty shows the time left until the picked date", async () => {
  await (await createGaragePhone()).openScooterPage();

  await pressControl("tab", "Warranty");
  await pressButton("Set end date");
  await pickDate("2026-08-01");

  expect(await screen.findByText("45 days left")).toBeOnTheScreen();
});

test("a tap copies a discount code", async () => {
  const { phone, openScooterPage } = await createGaragePhone();
  const code = { id: randomUUID(), brand: "NIU", code: "TYRES15", description: "", validUntil: "2026-07-01" };
  phone.server.stubResponse("GET /scooters/:id/discount-codes", createTestPage([code]));
  await openScooterPage("discountCodes");

  await pressButton(/^Copy TYRES15/);

  expect(setStringAsync).toHaveBeenCalledWith("TYRES15");
});

test.each([
  { tab: "maintenance", buttonNames: ["Add your own check"], headline: "Your own service intervals" },
  { tab: "serviceLog", buttonNames: ["Add entry", "Track costs"], headline: "Know what your scooter costs" },
  { tab: "documents", buttonNames: ["Add invoice photo"], headline: "Documents at hand" },
])("the locked feature of $tab opens its Paywall", async ({ tab, buttonNames, headline }) => {
  await (await createGaragePhone()).openScooterPage(tab);

  for (const name of buttonNames) await pressButton(name);

  expect(await screen.findByText(headline)).toBeOnTheScreen();
});
