import { expect, test } from "vitest";
import { parseAmount } from "./parseAmount";

test.each([
  ["350", 350, ""],
  [" 350 KM ", 350, "km"],
  ["35km/h", 35, "km/h"],
  ["1\u202f200,50\u00a0€", 1200.5, "€"],
  ["€25", 25, "€"],
  ["$.50", 0.5, "$"],
  ["$25 CAD", 25, "cad"],
  ["25,-", 25, ""],
  ["Fr. 1’200.–", 1200, "fr"],
  ["250 kr.", 250, "kr"],
  ["２５", 25, ""],
])("parses %j as %d with the unit %j", (text, value, unit) => {
  expect(parseAmount(text)).toEqual({ value, unit });
});

test.each(["", "km", "12 50 €", "25€50", "-5 km", "20-25", "25,-5", "1e3"])("returns null for %j", (text) => {
  expect(parseAmount(text)).toBeNull();
});
