import { expect, test, vi } from "vitest";
import { NewCellCounter } from "./NewCellCounter";

test("counts the crossed cells that were not unlocked", () => {
  expect(new NewCellCounter(["a", "b", "c"], new Set(["b"])).countNewCells()).toBe(2);
});

test("looks up only the cells that were appended since the last count", () => {
  const crossedCellIds = ["a", "b"];
  const unlockedCellIds = new Set<string>();
  const counter = new NewCellCounter(crossedCellIds, unlockedCellIds);
  counter.countNewCells();
  const lookupSpy = vi.spyOn(unlockedCellIds, "has");
  crossedCellIds.push("c");

  counter.countNewCells();

  expect(lookupSpy.mock.calls).toEqual([["c"]]);
});
