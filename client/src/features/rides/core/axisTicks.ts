import { ticks, tickStep } from "d3-array";

/** The multiples of a round step from 0 to maxValue, with about stepCount steps. */
export function listAxisTicks(
  maxValue: number,
  stepCount: number,
): { values: number[]; decimalCount: number } {
  const step = tickStep(0, maxValue, stepCount) || 1;
  return { values: ticks(0, maxValue, stepCount), decimalCount: Math.max(0, -Math.floor(Math.log10(step))) };
}
