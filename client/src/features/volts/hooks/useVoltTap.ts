import type { RideVolts } from "@kickwatt/core/schemas/volt";
import { useState } from "react";
import { useHaptics } from "../../../services/useHaptics";
import { useVoltQueue } from "./useVoltQueue";

/** A tap that gives a volt, with its feedback. A repeated tap pulses the bolt and changes nothing. */
export function useVoltTap({ id, ownerHandle, hasVolted }: RideVolts) {
  const voltQueue = useVoltQueue();
  const playHaptic = useHaptics();
  const [pulseCount, setPulseCount] = useState(0);
  const [burstCount, setBurstCount] = useState(0);

  function handleTap() {
    playHaptic(hasVolted ? "selection" : "volt");
    setPulseCount(pulseCount + 1);
    if (hasVolted) return;
    setBurstCount(burstCount + 1);
    voltQueue.enqueueIntent(id, { hasVolted: true, ownerHandle });
  }

  return { handleTap, boltProps: { isFilled: hasVolted, pulseCount, burstCount } };
}
