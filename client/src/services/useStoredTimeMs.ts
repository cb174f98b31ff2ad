import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useState } from "react";
import { useRider } from "./useRider";
import { useServices } from "./useServices";
import { getProfileStorageKey } from "../storage/profileStorage";

/**
 * Epoch milliseconds that survive a restart, for one component and the signed-in rider.
 * The value is undefined while it loads, and null when none is stored.
 */
export function useStoredTimeMs(name: string): [number | null | undefined, (timeMs: number) => void] {
  const { crashReporter } = useServices();
  const storageKey = getProfileStorageKey(useRider().profileId, name);
  const [storedTimeMs, setStoredTimeMs] = useState<number | null>();

  useEffect(() => {
    AsyncStorage.getItem(storageKey)
      .then((text) => setStoredTimeMs(text === null ? null : Number(text)))
      .catch(crashReporter.reportError);
  }, [storageKey, crashReporter]);

  function storeTimeMs(timeMs: number) {
    setStoredTimeMs(timeMs);
    AsyncStorage.setItem(storageKey, String(timeMs)).catch(crashReporter.reportError);
  }

  return [storedTimeMs, storeTimeMs];
}
