import { useStore } from "zustand";
import type { DevTools } from "../../entry/DevTools";
import { PHOTO_OUTCOMES, SAMPLE_HEADINGS } from "../../fakes/FakePhotoService";
import { PanelChoice, PanelSection } from "../controls";

export function PhotoSection({ fakes: { photos } }: DevTools) {
  const { outcome, heading } = useStore(photos.store);
  return (
    <PanelSection title="Document photos">
      <PanelChoice
        label="Result of the photo picker"
        options={PHOTO_OUTCOMES}
        value={outcome}
        onChange={(value) => photos.store.setState({ outcome: value })}
      />
      <PanelChoice
        label="Paper in the photo"
        options={SAMPLE_HEADINGS}
        value={heading}
        onChange={(value) => photos.store.setState({ heading: value })}
      />
    </PanelSection>
  );
}
