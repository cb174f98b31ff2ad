import { SECOND_MS } from "@kickwatt/core/units/conversions";
import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

/** Ticks every second, but only while the screen is focused: tabs stay mounted, also below a running ride. */
export function useFocusedNowMs(): number {
  const [nowMs, setNowMs] = useState(() => Date.now());
  useFocusEffect(
    useCallback(() => {
      setNowMs(Date.now());
      const timer = setInterval(() => setNowMs(Date.now()), SECOND_MS);
      return () => clearInterval(timer);
    }, []),
  );
  return nowMs;
}
