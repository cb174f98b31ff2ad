import { expect, test } from "vitest";
import { redactError } from "./redactError";

test.each([
  ["No account for robin@example.com", "No account for [redacted]"],
  ["Invalid position 52.520008,-13.404954", "Invalid position [redacted],[redacted]"],
  ["Bearer Zk3-x9Qw_1aB2cD3eF4gH5iJ6kL7mN8oP9qR0sT1uV2", "Bearer [redacted]"],
  ["HTTP 500 with code internal_error", "HTTP 500 with code internal_error"],
])("reports the message %j as %j", (message, expectedMessage) => {
  expect(redactError(new Error(message)).message).toBe(expectedMessage);
});

test("keeps the stack frames without the original message", () => {
  const error = new TypeError("robin@example.com");
  error.stack = "TypeError: robin@example.com\n    at saveRide (index.bundle:1:42)";

  expect(redactError(error).stack).toBe("TypeError: [redacted]\n    at saveRide (index.bundle:1:42)");
});

test("reports only the type of a thrown value that is not an Error", () => {
  expect(redactError({ lat: 52.52 }).message).toBe("A value of type object was thrown");
});
