import { act, fireEvent, screen } from "@testing-library/react-native";
import { router, Stack } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { Modal, Platform } from "react-native";
import { initializeI18n } from "../i18n/initializeI18n";
import { UnsavedChangesGuard } from "./UnsavedChangesGuard";

/** Opens a changed form, goes back and presses buttonLabel in the question. */
function answerQuestion(platform, buttonLabel) {
  const app = renderRouter({
    _layout: () => <Stack />,
    index: () => null,
    form: () => <UnsavedChangesGuard hasChanges isSaved={false} />,
  });
  act(() => router.push("/form"));
  act(() => router.back());
  const platformProperty = jest.replaceProperty(Platform, "OS", platform);
  fireEvent.press(screen.getByRole("button", { name: buttonLabel }));
  platformProperty.restore();
  return app;
}

beforeAll(initializeI18n);

test("Keep editing stays on the form", () => {
  expect(answerQuestion(Platform.OS, "Keep editing").getPathname()).toBe("/form");
});

test("Discard leaves the form at once on Android", () => {
  expect(answerQuestion("android", "Discard changes").getPathname()).toBe("/");
});

test("Discard stays on the form while iOS closes the sheet", () => {
  expect(answerQuestion("ios", "Discard changes").getPathname()).toBe("/form");
});

test("Discard leaves the form once iOS has closed the sheet", () => {
  const app = answerQuestion("ios", "Discard changes");

  fireEvent(screen.UNSAFE_getByType(Modal), "dismiss");

  expect(app.getPathname()).toBe("/");
});
