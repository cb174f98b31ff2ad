import { gpx } from "@tmcw/togeojson";
import { DOMParser, onWarningStopParsing } from "@xmldom/xmldom";

/** Reads a GPX file with libraries that had no part in writing it. Throws for XML that is not well-formed. */
export function parseGpx(content: string) {
  const document = new DOMParser({ onError: onWarningStopParsing }).parseFromString(content, "text/xml");
  return {
    rootElement: document.documentElement,
    trackPointCount: document.getElementsByTagName("trkpt").length,
    /** The track as a GeoJSON feature. */
    track: gpx(document).features[0],
  };
}
