import { promisify } from "node:util";
import { brotliCompress, brotliDecompressSync, constants } from "node:zlib";
import type { RidePoint } from "@kickwatt/core/schemas/ride";

// The stored format of raw points: Brotli-compressed JSON with one array for each field. JSON restores every
// number exactly, and the similar values of one field compress a quarter better than whole points.

type PointColumns = { [Field in keyof RidePoint]: RidePoint[Field][] };

const compress = promisify(brotliCompress);
/** The default quality of 11 is meant for static files, and takes many times as long. */
const COMPRESSION_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 4 } };

export function compressPoints(points: readonly RidePoint[]): Promise<Buffer> {
  const columns: PointColumns = {
    t: points.map((point) => point.t),
    lat: points.map((point) => point.lat),
    lon: points.map((point) => point.lon),
    alt: points.map((point) => point.alt),
    accuracyM: points.map((point) => point.accuracyM),
    speedMs: points.map((point) => point.speedMs),
    accelMag: points.map((point) => point.accelMag),
  };
  return compress(JSON.stringify(columns), COMPRESSION_OPTIONS);
}

function getValue<Value>(column: Value[], index: number): Value {
  const value = column[index];
  if (value === undefined) throw new Error(`A column of ${column.length} values has no index ${index}`);
  return value;
}

export function decompressPoints(compressedPoints: Buffer): RidePoint[] {
  const columns: PointColumns = JSON.parse(brotliDecompressSync(compressedPoints).toString());
  return columns.t.map((t, index) => ({
    t,
    lat: getValue(columns.lat, index),
    lon: getValue(columns.lon, index),
    alt: getValue(columns.alt, index),
    accuracyM: getValue(columns.accuracyM, index),
    speedMs: getValue(columns.speedMs, index),
    accelMag: getValue(columns.accelMag, index),
  }));
}
