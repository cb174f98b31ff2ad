import { expect, test } from "vitest";
import { getLaunchPath } from "./launchPath";

test.each([
  ["kickwatt://link/start", "/link/start"],
  ["kickwatt:///link/start", "/link/start"],
  ["https://kickwatt.example/link/start?scooter=1", "/link/start?scooter=1"],
  ["https://kickwatt.example/link/sign-in?token=abc", "/link/sign-in?token=abc"],
  ["kickwatt://expo-development-client/?url=x", "/"],
  [null, "/"],
])("opens %s at %s", (url, expectedPath) => {
  expect(getLaunchPath({ url, isReplayed: false })).toBe(expectedPath);
});

test("opens Home for a replayed link", () => {
  expect(getLaunchPath({ url: "kickwatt://link/start", isReplayed: true })).toBe("/");
});
