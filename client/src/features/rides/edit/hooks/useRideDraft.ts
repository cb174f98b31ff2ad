import { computeCountedDistanceM } from "@kickwatt/core/ride/countedDistance";
import { measureRide } from "@kickwatt/core/ride/measureRide";
import { createTrimmedPolyline } from "@kickwatt/core/ride/trimRoute";
import type { RecordingAnalysis, TimeRange } from "@kickwatt/core/ride/types";
import { useMemo, useState } from "react";
import type { RideSummary } from "../../../../services/localRides/localRide";
import type { RideEdit } from "../../../upload/core/rideEdit";
import { findDraftError, listChanges } from "../core/rideDraft";
import { createSelection, listExcludedRanges } from "../core/rideSelection";

/**
 * The state of Edit ride. analysis is undefined while the ride's points are not on this phone. A drag only looks up
 * the distance; the ride is measured again when the drag ends.
 */
export function useRideDraft(ride: RideSummary, analysis: RecordingAnalysis | undefined) {
  const [initialRide] = useState(ride);
  const [title, setTitle] = useState(ride.title);
  const [scooterId, setScooterId] = useState(ride.scooterId);
  const [settledSelection, setSelection] = useState(() => createSelection(ride, ride.excludedRanges));
  const [draggedCrop, setDraggedCrop] = useState<TimeRange | null>(null);
  const selection = useMemo(
    () => (draggedCrop ? { ...settledSelection, crop: draggedCrop } : settledSelection),
    [draggedCrop, settledSelection],
  );

  const excludedRanges = useMemo(() => listExcludedRanges(settledSelection), [settledSelection]);
  const changes = listChanges(initialRide, { title, scooterId, excludedRanges });
  const wholeResult = useMemo(() => analysis && measureRide(analysis, []), [analysis]);
  // With unchanged ranges the ride keeps its stored metrics.
  const newResult = useMemo(
    () => analysis && changes.excludedRanges && measureRide(analysis, changes.excludedRanges),
    [analysis, changes.excludedRanges],
  );
  const { metrics } = newResult ?? ride;
  const distanceM =
    draggedCrop && wholeResult
      ? computeCountedDistanceM(wholeResult.sections, listExcludedRanges(selection))
      : metrics.distanceM;

  function setCrop(crop: TimeRange, isFinal: boolean): void {
    setDraggedCrop(isFinal ? null : crop);
    if (isFinal) setSelection({ ...settledSelection, crop });
  }

  function createEdit(): RideEdit {
    return {
      changes,
      measurement: newResult && { metrics, trimmedPolyline: createTrimmedPolyline(newResult) },
    };
  }

  return {
    title,
    setTitle,
    scooterId,
    setScooterId,
    selection,
    settledSelection,
    setSelection,
    setCrop,
    wholeResult,
    distanceM,
    topSpeedKmh: metrics.topSpeedKmh,
    changes,
    error: newResult ? findDraftError(newResult) : null,
    createEdit,
  };
}
