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
  ["25 €", 2500],
  ["€25", 2500],
  ["25,-", 2500],
  ["25 Euro", 2500],
])("reads the cost %j as %d cents", (costCents, expectedCents) => {
  expect(schema.parse({ ...FIELDS, costCents })).toMatchObject({ costCents: expectedCents, currency: "EUR" });
});

test.each([
  ["€25", "USD", "EUR"],
  ["25 chf", "EUR", "CHF"],
  ["$25", "CAD", "CAD"],
  ["25", "£", "GBP"],
])("stores the cost %j with the currency field %j in %s", (costCents, currency, expectedCurrency) => {
  expect(schema.parse({ ...FIELDS, costCents, currency }).currency).toBe(expectedCurrency);
});

test.each([
  ["12 50", "invalidNumber"],
  ["$25", "unknownCurrency"],
  ["25 EUO", "unknownCurrency"],
])("refuses the cost %j in EUR as %s", (costCents, message) => {
  expect(schema.safeParse({ ...FIELDS, costCents }).error?.issues).toMatchObject([
    { path: ["costCents"], message },
  ]);
});

test("refuses the currency EUO", () => {
  const { error } = schema.safeParse({ ...FIELDS, costCents: "25", currency: "EUO" });

  expect(error?.issues).toMatchObject([{ path: ["currency"] }]);
});

test("accepts an unknown currency that the entry already has", () => {
  const editSchema = createEntryFormSchema((kind) => KIND_NAMES[kind], "HRK");

  expect(editSchema.parse({ ...FIELDS, costCents: "25", currency: "HRK" }).currency).toBe("HRK");
});
