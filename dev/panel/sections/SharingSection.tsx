import type { Coordinate } from "@kickwatt/core/geo/coordinates";
import { useStore } from "zustand";
import type { DevTools } from "../../entry/DevTools";
import type { SharedImage } from "../../fakes/FakeSharingService";
import { PanelSection, PanelText } from "../controls";

const IMAGE_PREVIEW_WIDTH = 180;
const FILE_EXCERPT_LENGTH = 500;

function formatCoordinate({ lat, lon }: Coordinate): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** Only the browser preview records markup, so this never renders on a phone. */
function ImagePreview({ widthPx, heightPx, markup }: SharedImage) {
  return (
    <div
      style={{ width: IMAGE_PREVIEW_WIDTH, aspectRatio: widthPx / heightPx }}
      dangerouslySetInnerHTML={{ __html: markup }}
    />
  );
}

/** The last image, text, file and directions that the app handed to another app. */
export function SharingSection({ fakes: { sharing } }: DevTools) {
  const content = useStore(sharing.store);
  const image = content.images.at(-1);
  const text = content.texts.at(-1);
  const file = content.files.at(-1);
  const directions = content.directions.at(-1);

  return (
    <PanelSection title="Sharing">
      {!image && !text && !file && !directions && <PanelText>Nothing has been shared.</PanelText>}
      {image && <PanelText>{`Image: ${image.widthPx} × ${image.heightPx}`}</PanelText>}
      {image?.markup ? <ImagePreview {...image} /> : null}
      {text && <PanelText>{`Text: ${text}`}</PanelText>}
      {file && <PanelText>{`File: ${file.fileName}, ${file.content.length} characters`}</PanelText>}
      {file && <PanelText>{file.content.slice(0, FILE_EXCERPT_LENGTH)}</PanelText>}
      {directions && (
        <PanelText>{`Map app: ${formatCoordinate(directions.origin)} to ${formatCoordinate(directions.destination)}`}</PanelText>
      )}
    </PanelSection>
  );
}
