import { getApps } from "@react-native-firebase/app";
import { getCrashlytics, recordError } from "@react-native-firebase/crashlytics";
import { createCrashlyticsReporter } from "./crashlyticsReporter";

jest.mock("@react-native-firebase/app", () => ({ getApps: jest.fn() }));
jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  getApps.mockReturnValue([{ name: "[DEFAULT]" }]);
});

test("does not touch Crashlytics in a build without Firebase files", () => {
  getApps.mockReturnValue([]);

  createCrashlyticsReporter().reportError(new Error("failed"));

  expect(getCrashlytics).not.toHaveBeenCalled();
});

test("redacts a reported error", () => {
  createCrashlyticsReporter().reportError(new Error("failed for robin@example.com"));

  expect(recordError.mock.calls[0][1].message).toBe("failed for [redacted]");
});

test("redacts an uncaught error before Crashlytics' handler receives it", () => {
  const crashlyticsHandler = jest.fn();
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
  createCrashlyticsReporter();

  ErrorUtils.getGlobalHandler()(new Error("failed at 52.52001"), true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error("failed at [redacted]"), true);
});
