import { expect, test } from "vitest";
import { createEntryFormSchema } from "./serviceEntryForm";

const KIND_NAMES = {
  tyrePressure: "Reifendruck",
  brakes: "Bremsen",
  screws: "Schrauben",
  tyreWear: "Profil",
};
const FIELDS = { date: "2026-05-01", kind: "Neuer Akku", note: "", costCents: "", currency: "eur" };
const schema = createEntryFormSchema((kind) => KIND_NAMES[kind]);

test("stores the name of a standard item as its kind", () => {
  expect(schema.parse({ ...FIELDS, kind: " bremsen " }).kind).toBe("brakes");
});

test("stores any other text as typed", () => {
  expect(schema.parse(FIELDS).kind).toBe("Neuer Akku");
});

test("drops the currency when the cost is blank", () => {
  expect(schema.parse(FIELDS)).toMatchObject({ costCents: null, currency: null });
});

test.each([
  ["19,99", 1999],
  ["1,234.50", 123_450],
  ["0", 0],
])("reads the cost %j as %d cents", (costCents, expectedCents) => {
  expect(schema.parse({ ...FIELDS, costCents })).toMatchObject({ costCents: expectedCents, currency: "EUR" });
});
