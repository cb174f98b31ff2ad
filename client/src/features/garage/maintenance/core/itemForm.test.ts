import { expect, test } from "vitest";
import { createItemFormSchema } from "./itemForm";

const FIELDS = { name: "Latch", intervalKm: "", intervalDays: "30" };
const customSchema = createItemFormSchema({ units: "km", isCustom: true });

test("reads a blank interval as null", () => {
  expect(customSchema.parse(FIELDS)).toEqual({ name: "Latch", intervalKm: null, intervalDays: 30 });
});

test("converts a distance in miles to kilometres", () => {
  const schema = createItemFormSchema({ units: "mi", isCustom: true });

  expect(schema.parse({ ...FIELDS, intervalKm: "62,5" }).intervalKm).toBeCloseTo(100.584, 6);
});

test("reads intervals that are typed with their units", () => {
  const item = customSchema.parse({ ...FIELDS, intervalKm: "500 km", intervalDays: "30 Tage" });

  expect(item).toMatchObject({ intervalKm: 500, intervalDays: 30 });
});

test("needs no name for a standard item", () => {
  const schema = createItemFormSchema({ units: "km", isCustom: false });

  expect(schema.parse({ ...FIELDS, name: "" }).name).toBeNull();
});

test.each([
  ["name", { name: " " }],
  ["intervalKm", { intervalDays: "" }],
  ["intervalKm", { intervalKm: "far" }],
  ["intervalDays", { intervalDays: "1,5" }],
  ["intervalDays", { intervalDays: "2 weeks" }],
])("reports %s for %j", (field, overrides) => {
  expect(customSchema.safeParse({ ...FIELDS, ...overrides }).error?.issues).toMatchObject([
    { path: [field] },
  ]);
});
