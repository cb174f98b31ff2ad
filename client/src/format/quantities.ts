import { convertDistance, convertSpeed, METRES_PER_FOOT, type Units } from "@kickwatt/core/units/conversions";

/** A formatted number and its unit, separate so that a Figure can style them differently. */
export interface Quantity {
  value: string;
  unit?: string;
}

export const SPEED_UNITS: Record<Units, string> = { km: "km/h", mi: "mph" };

/** From this value on, a distance or a speed has no decimal by default. */
const MIN_WHOLE_VALUE = 100;

export function joinQuantity({ value, unit }: Quantity): string {
  return unit ? `${value} ${unit}` : value;
}

/** "4:05" or "1:04:05". */
export function formatDuration(durationSeconds: number): string {
  const totalSeconds = Math.floor(durationSeconds);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, "0");
  return hours > 0 ? `${hours}:${String(minutes).padStart(2, "0")}:${seconds}` : `${minutes}:${seconds}`;
}

/** "45 s", "17 min", "2 h" or "1 h 5 min": a duration that cannot be read as a time of day. */
export function formatDurationLabel(durationSeconds: number): string {
  if (durationSeconds < 60) return `${Math.floor(durationSeconds)} s`;
  const totalMinutes = Math.round(durationSeconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** For a Figure: 45 s, 17 min or 1:05 h. */
export function formatDurationQuantity(durationSeconds: number): Quantity {
  if (durationSeconds < 60) return { value: String(Math.floor(durationSeconds)), unit: "s" };
  const totalMinutes = Math.round(durationSeconds / 60);
  if (totalMinutes < 60) return { value: String(totalMinutes), unit: "min" };
  return {
    value: `${Math.floor(totalMinutes / 60)}:${String(totalMinutes % 60).padStart(2, "0")}`,
    unit: "h",
  };
}

/** Constructing an Intl.NumberFormat is slow on Hermes. */
const numberFormats = new Map<string, Intl.NumberFormat>();

export function createQuantityFormatters(units: Units, language: string) {
  function formatNumber(value: number, decimalCount = 0): string {
    const key = `${language}/${decimalCount}`;
    const numberFormat =
      numberFormats.get(key) ??
      new Intl.NumberFormat(language, {
        minimumFractionDigits: decimalCount,
        maximumFractionDigits: decimalCount,
      });
    numberFormats.set(key, numberFormat);
    // Adding 0 turns the -0 of a small negative value into 0.
    return numberFormat.format(Number(value.toFixed(decimalCount)) + 0);
  }

  function formatMeasurement(value: number, decimalCount = value < MIN_WHOLE_VALUE ? 1 : 0): string {
    return formatNumber(value, decimalCount);
  }

  function formatDistance(distanceM: number, decimalCount?: number): Quantity {
    return { value: formatMeasurement(convertDistance(distanceM, units), decimalCount), unit: units };
  }

  function formatSpeed(speedKmh: number, decimalCount?: number): Quantity {
    return {
      value: formatMeasurement(convertSpeed(speedKmh, units), decimalCount),
      unit: SPEED_UNITS[units],
    };
  }

  function formatElevation(elevationM: number): Quantity {
    if (units === "km") return { value: formatNumber(elevationM), unit: "m" };
    return { value: formatNumber(elevationM / METRES_PER_FOOT), unit: "ft" };
  }

  /** "600 m", "9.4 km", "300 ft", "0.55 mi" or "5.8 mi". */
  function formatShortDistanceLabel(distanceM: number): string {
    const distance = Math.round(convertDistance(distanceM, units) * 100) / 100;
    if (distance >= 1) return joinQuantity(formatDistance(distanceM));
    if (units === "km") return `${Math.round(distanceM / 10) * 10} m`;
    if (distance >= 0.1) return joinQuantity(formatDistance(distanceM, 2));
    return `${Math.round(distanceM / METRES_PER_FOOT / 10) * 10} ft`;
  }

  function formatTemperature(tempC: number): Quantity {
    if (units === "km") return { value: formatNumber(tempC), unit: "°C" };
    return { value: formatNumber(tempC * 1.8 + 32), unit: "°F" };
  }

  return {
    formatNumber,
    formatDistance,
    formatSpeed,
    formatElevation,
    formatTemperature,
    formatShortDistanceLabel,
    formatDistanceLabel: (distanceM: number, decimalCount?: number) =>
      joinQuantity(formatDistance(distanceM, decimalCount)),
    formatSpeedLabel: (speedKmh: number, decimalCount?: number) =>
      joinQuantity(formatSpeed(speedKmh, decimalCount)),
  };
}
