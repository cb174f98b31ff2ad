import { SECOND_MS } from "@kickwatt/core/units/conversions";
import { useEffect, useState } from "react";
import { useServices } from "../../../services/useServices";

const WEATHER_TIMEOUT_MS = 10 * SECOND_MS;

/** Turns true WEATHER_TIMEOUT_MS after endedAt. */
export function useHasWeatherTimedOut(endedAt: string): boolean {
  const { getNowMs } = useServices();
  const deadlineMs = Date.parse(endedAt) + WEATHER_TIMEOUT_MS;
  const [reachedTimeMs, setReachedTimeMs] = useState(getNowMs);
  const hasTimedOut = reachedTimeMs >= deadlineMs;

  useEffect(() => {
    if (hasTimedOut) return;
    // endedAt lies in the future when the recording phone's clock was ahead of this one.
    const delayMs = Math.min(deadlineMs - getNowMs(), WEATHER_TIMEOUT_MS);
    const timer = setTimeout(() => setReachedTimeMs(deadlineMs), delayMs);
    return () => clearTimeout(timer);
  }, [deadlineMs, getNowMs, hasTimedOut]);
  return hasTimedOut;
}
