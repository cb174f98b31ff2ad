import { useStore } from "zustand";
import { useRider } from "../useRider";
import type { Settings } from "./settings";

/** Returns one setting and its setter, as useState does. */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const { settingsStore } = useRider();
  const value = useStore(settingsStore, (settings) => settings[name]);
  return [value, (nextValue) => settingsStore.setState({ [name]: nextValue })];
}
