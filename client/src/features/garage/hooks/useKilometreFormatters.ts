import { convertDistance, METRES_PER_UNIT, roundToDecimals } from "@kickwatt/core/units/conversions";
import { useMemo } from "react";
import { useFormatters } from "../../../services/useFormatters";

/** Formatters for odometer readings and intervals, which the API gives in kilometres. */
export function useKilometreFormatters() {
  const { units, formatNumber, formatDistanceLabel } = useFormatters();
  return useMemo(() => {
    /** Returns the distance in the rider's units. */
    const convertKilometres = (distanceKm: number) => convertDistance(distanceKm * METRES_PER_UNIT.km, units);

    return {
      convertKilometres,
      formatKilometres: (distanceKm: number, decimalCount?: number) =>
        formatDistanceLabel(distanceKm * METRES_PER_UNIT.km, decimalCount),
      /** The initial text of a field: no unit, and one decimal at most. */
      formatKilometresInput(distanceKm: number): string {
        const distance = roundToDecimals(convertKilometres(distanceKm), 1);
        return formatNumber(distance, Number.isInteger(distance) ? 0 : 1);
      },
    };
  }, [units, formatNumber, formatDistanceLabel]);
}
