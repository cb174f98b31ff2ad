import { joinQuantity } from "@kickwatt/client/src/format/quantities";
import type { LockScreenContent } from "@kickwatt/client/src/ports/LockScreen";
import { useStore } from "zustand";
import type { DevTools } from "../../entry/DevTools";
import { PanelSection, PanelText } from "../controls";

const LISTED_TONE_COUNT = 6;

function formatContent({ status, distance, elapsedTime, averageSpeed }: LockScreenContent): string {
  const metrics = [distance, elapsedTime, averageSpeed];
  return [status.label, ...metrics.map((metric) => `${metric.label} ${joinQuantity(metric)}`)].join(" · ");
}

export function LockScreenSection({ fakes: { lockScreen, tones } }: DevTools) {
  const { content } = useStore(lockScreen.store);
  const { playedTones } = useStore(tones.store);
  const lastTones = playedTones.slice(-LISTED_TONE_COUNT).join(", ");
  return (
    <PanelSection title="Lock screen and tones">
      <PanelText>{`Lock screen: ${content ? formatContent(content) : "empty"}`}</PanelText>
      <PanelText>{`Last tones: ${lastTones || "none"} (${playedTones.length} played)`}</PanelText>
    </PanelSection>
  );
}
