import { act, fireEvent, screen } from "@testing-library/react-native";

/** Advances the fake clock and settles the promises that it resolves. */
export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name);
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}
