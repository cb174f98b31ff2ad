import type { FinishPreview } from "@kickwatt/core/ride/finishPreview";
import { MIN_DISTANCE_M, MIN_POINT_COUNT } from "@kickwatt/core/ride/thresholds";
import { useEffect, useState } from "react";
import type { LiveRide } from "../core/liveRide";
import { useRecorder } from "./useRecorder";

function getPreviewKey({ state, distanceM, pointCount, transit }: LiveRide): string {
  return [
    state,
    Math.floor(distanceM / MIN_DISTANCE_M),
    pointCount < MIN_POINT_COUNT,
    transit?.startedAtMs,
  ].join();
}

/** The running ride as it would be saved. A preview reads every point, so only a visible change renews it. */
export function useFinishPreview(): FinishPreview | null {
  const recorder = useRecorder();
  const [preview, setPreview] = useState(() => recorder.previewFinish());
  useEffect(
    () =>
      recorder.store.subscribe(({ ride }, previous) => {
        if (ride && previous.ride && getPreviewKey(ride) !== getPreviewKey(previous.ride)) {
          setPreview(recorder.previewFinish());
        }
      }),
    [recorder],
  );
  return preview;
}
