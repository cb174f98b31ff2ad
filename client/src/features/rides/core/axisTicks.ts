import { roundToDecimals } from "@kickwatt/core/units/conversions";

const STEP_MULTIPLIERS = [1, 2, 5];

/** The multiples of a round step from 0 to maxValue, with at most maxStepCount steps. */
export function listAxisTicks(
  maxValue: number,
  maxStepCount: number,
): { values: number[]; decimalCount: number } {
  if (maxValue <= 0) return { values: [0], decimalCount: 0 };
  const minStep = maxValue / maxStepCount;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= minStep) ?? 10);
  const decimalCount = Math.max(0, -Math.floor(Math.log10(step)));
  const values = Array.from({ length: Math.floor(maxValue / step) + 1 }, (_, index) =>
    roundToDecimals(index * step, decimalCount),
  );
  return { values, decimalCount };
}
