import XMLBuilder from "fast-xml-builder";
import { wrapLongitude } from "../geo/coordinates";
import type { RidePoint } from "../schemas/ride";
import { roundToDecimals } from "../units/conversions";
import { FixSequencer } from "./FixSequencer";
import { createPointBatches } from "./rideTransfer";
import { filterRecordingPoints, type RideRecording } from "./verifyRide";

export const GPX_MIME_TYPE = "application/gpx+xml";

const CREATOR = "Kickwatt";
/** About 1 cm. */
const COORDINATE_DECIMAL_COUNT = 7;
/** Control characters, lone surrogates and non-characters, most of which XML 1.0 cannot represent. */
const NON_XML_CHARACTERS = /[^\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

interface GpxFile {
  fileName: string;
  content: string;
}

const builder = new XMLBuilder({ ignoreAttributes: false, attributeNamePrefix: "@", format: true });

/** Starts a new segment after each manual pause and each gap that counts nothing. */
function listSegments(recording: RideRecording): RidePoint[][] {
  const sequencer = new FixSequencer(recording.manualPauses);
  const segments: RidePoint[][] = [];
  for (const point of filterRecordingPoints(recording)) {
    const continuity = sequencer.classifyFix(point.t);
    if (continuity === "afterPause" || continuity === "afterGap") segments.push([]);
    segments.at(-1)?.push(point);
  }
  return segments;
}

/** toFixed writes a decimal point and no exponent in every locale, as xsd:decimal requires. */
function createTrackPointElement({ t, lat, lon, alt }: RidePoint) {
  return {
    "@lat": lat.toFixed(COORDINATE_DECIMAL_COUNT),
    // GPX excludes longitude 180, which wraps to -180.
    "@lon": wrapLongitude(roundToDecimals(lon, COORDINATE_DECIMAL_COUNT)).toFixed(COORDINATE_DECIMAL_COUNT),
    ele: alt?.toFixed(1),
    time: new Date(t).toISOString(),
  };
}

/**
 * Yields a GPX 1.1 document with one trkpt for each stored point. The track is named after the scooter.
 * It is built in parts, because the builder needs many times the memory of its output.
 */
export function* generateGpxChunks(
  recording: RideRecording,
  scooterNickname: string | null,
): Generator<string> {
  yield '<?xml version="1.0" encoding="UTF-8"?>\n';
  yield `<gpx version="1.1" creator="${CREATOR}" xmlns="http://www.topografix.com/GPX/1/1">\n`;
  yield builder.build({ metadata: { time: new Date(recording.startedAtMs).toISOString() } });
  yield "<trk>\n";
  yield builder.build({ name: scooterNickname?.replace(NON_XML_CHARACTERS, "") || CREATOR });
  for (const segment of listSegments(recording)) {
    yield "<trkseg>\n";
    for (const { points } of createPointBatches(segment)) {
      yield builder.build({ trkpt: points.map(createTrackPointElement) });
    }
    yield "</trkseg>\n";
  }
  yield "</trk>\n</gpx>\n";
}

export function createGpxFileName(startedAtMs: number): string {
  const startLabel = new Date(startedAtMs).toISOString().slice(0, "YYYY-MM-DDTHH:mm".length).replace(":", "");
  return `kickwatt-${startLabel}Z.gpx`;
}

export function createGpxFile(recording: RideRecording, scooterNickname: string | null): GpxFile {
  return {
    fileName: createGpxFileName(recording.startedAtMs),
    content: [...generateGpxChunks(recording, scooterNickname)].join(""),
  };
}
