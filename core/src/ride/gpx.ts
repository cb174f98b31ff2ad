import XMLBuilder from "fast-xml-builder";
import { wrapLongitude } from "../geo/coordinates";
import type { RidePoint } from "../schemas/ride";
import { roundToDecimals } from "../units/conversions";
import { FixSequencer } from "./FixSequencer";
import { filterRecordingPoints, type RideRecording } from "./verifyRide";

export const GPX_MIME_TYPE = "application/gpx+xml";

const CREATOR = "Kickwatt";
/** About 1 cm. */
const COORDINATE_DECIMAL_COUNT = 7;
/** Control characters, lone surrogates and non-characters, most of which XML 1.0 cannot represent. */
const NON_XML_CHARACTERS = /[^\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

export interface GpxFile {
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

/** Returns a GPX 1.1 file with one trkpt for each stored point. The track is named after the scooter. */
export function createGpxFile(recording: RideRecording, scooterNickname: string | null): GpxFile {
  const startedAt = new Date(recording.startedAtMs).toISOString();
  const content = builder.build({
    "?xml": { "@version": "1.0", "@encoding": "UTF-8" },
    gpx: {
      "@version": "1.1",
      "@creator": CREATOR,
      "@xmlns": "http://www.topografix.com/GPX/1/1",
      metadata: { time: startedAt },
      trk: {
        name: scooterNickname?.replace(NON_XML_CHARACTERS, "") || CREATOR,
        trkseg: listSegments(recording).map((points) => ({ trkpt: points.map(createTrackPointElement) })),
      },
    },
  });
  const startLabel = startedAt.slice(0, "YYYY-MM-DDTHH:mm".length).replace(":", "");
  return { fileName: `kickwatt-${startLabel}Z.gpx`, content };
}
