import { expect, test } from "vitest";
import { searchModels } from "./searchModels";

const MODELS = [
  { brand: "Segway-Ninebot", model: "Max G2" },
  { brand: "Segway-Ninebot", model: "Max G30LP" },
  { brand: "Segway-Ninebot", model: "Max G30" },
  { brand: "Xiaomi", model: "Electric Scooter 4 Pro" },
  { brand: "Xiaomi", model: "Electric Scooter 4 Pro (2nd Gen)" },
  { brand: "Xiaomi", model: "Mi Electric Scooter Pro 2" },
  { brand: "Äike", model: "T" },
].map((names, index) => ({ ...names, id: String(index), ratedTopSpeedKmh: 25 }));

function searchModelNames(query: string): string[] {
  return searchModels(MODELS, query).map(({ model }) => model);
}

test.each(["ninebot g30", " G30  Ninebot "])("%j ranks the exact model before its variants", (query) => {
  expect(searchModelNames(query)).toEqual(["Max G30", "Max G30LP"]);
});

test("ignores letter case and a missing space", () => {
  expect(searchModelNames("XIAOMI pro2")[0]).toBe("Mi Electric Scooter Pro 2");
});

test("splits letters from digits when nothing matches otherwise", () => {
  expect(searchModelNames("xiaomi pro4")[0]).toBe("Electric Scooter 4 Pro");
});

test("ignores a missing accent", () => {
  expect(searchModelNames("aike")).toEqual(["T"]);
});

test("returns the whole catalogue for a blank query", () => {
  expect(searchModels(MODELS, "  ")).toEqual(MODELS);
});

test("returns nothing when no model contains every word", () => {
  expect(searchModelNames("xiaomi g30")).toEqual([]);
});
