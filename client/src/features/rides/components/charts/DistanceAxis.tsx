import { convertDistance } from "@kickwatt/core/units/conversions";
import { useFormatters } from "../../../../services/useFormatters";
import { listAxisTicks } from "../../core/axisTicks";
import { ChartLabel } from "./ChartLabel";

const STEP_COUNT = 4;
/** No tick is drawn this close to the end, where the total distance is drawn. */
const END_LABEL_WIDTH = 68;

interface DistanceAxisProps {
  distanceM: number;
  left: number;
  right: number;
  y: number;
}

export function DistanceAxis({ distanceM, left, right, y }: DistanceAxisProps) {
  const { units, formatNumber, formatDistanceLabel } = useFormatters();
  const distance = convertDistance(distanceM, units);
  const { values, decimalCount } = listAxisTicks(distance, STEP_COUNT);
  const ticks = values
    .slice(1)
    .map((value) => ({ value, x: left + (value / distance) * (right - left) }))
    .filter(({ x }) => x < right - END_LABEL_WIDTH);

  return (
    <>
      <ChartLabel x={left} y={y}>
        0
      </ChartLabel>
      {ticks.map(({ value, x }) => (
        <ChartLabel key={value} x={x} y={y} textAnchor="middle">
          {formatNumber(value, decimalCount)}
        </ChartLabel>
      ))}
      <ChartLabel x={right} y={y} textAnchor="end">
        {formatDistanceLabel(distanceM, decimalCount > 1 ? decimalCount : undefined)}
      </ChartLabel>
    </>
  );
}
