import { expect, test } from "vitest";
import { TimeWindow } from "./TimeWindow";

function createWindow(timestamps: number[]) {
  const timeWindow = new TimeWindow(3000);
  for (const t of timestamps) timeWindow.addEntry({ t });
  return timeWindow;
}

test("keeps the fewest entries that span the duration", () => {
  expect(createWindow([0, 2000, 4000, 6000]).entries).toEqual([{ t: 2000 }, { t: 4000 }, { t: 6000 }]);
});

test("is full despite timestamp jitter", () => {
  expect(createWindow([0, 1000, 2980]).isFull()).toBe(true);
});

test("is not full while its entries span less than the duration", () => {
  expect(createWindow([0, 1000, 2000]).isFull()).toBe(false);
});
