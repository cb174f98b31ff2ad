import { expect, test } from "vitest";
import { computeWarrantyStatus, getWarrantyReminderDate } from "./warrantyStatus";

test.each([
  { today: "2026-05-30", state: "covered", remainingDays: 31 },
  { today: "2026-05-31", state: "endingSoon", remainingDays: 30 },
  { today: "2026-06-30", state: "endingSoon", remainingDays: 0 },
  { today: "2026-07-01", state: "expired", remainingDays: -1 },
])("a warranty that ends on 2026-06-30 is $state on $today", ({ today, ...expected }) => {
  expect(computeWarrantyStatus("2026-06-30", today)).toEqual(expected);
});

test("the reminder date counts a leap day", () => {
  expect(getWarrantyReminderDate("2028-03-15")).toBe("2028-02-14");
});
