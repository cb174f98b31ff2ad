import { useId } from "react";
import { View } from "react-native";
import Svg, { ClipPath, Defs, G, Rect } from "react-native-svg";
import { ARTWORK_COLORS } from "./artworkColors";
import {
  AccelerationDrawing,
  ClimbDrawing,
  SpeedDrawing,
  SustainedDrawing,
  ZonesDrawing,
} from "./chartDrawings";
import { HeatMapDrawing } from "./HeatMapDrawing";

const DRAWINGS = {
  speed: SpeedDrawing,
  acceleration: AccelerationDrawing,
  zones: ZonesDrawing,
  sustained: SustainedDrawing,
  climb: ClimbDrawing,
  heatMap: HeatMapDrawing,
};

const PANEL_SHAPE = { width: 160, height: 100, rx: 11 };

interface ArtworkPanelProps {
  name: keyof typeof DRAWINGS;
  hasGoldFrame?: boolean;
}

/** A framed drawing inside an Svg, centred on the origin. */
export function ArtworkPanel({ name, hasGoldFrame = false }: ArtworkPanelProps) {
  const clipId = useId();
  const Drawing = DRAWINGS[name];
  return (
    <G transform="translate(-80 -50)" fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Defs>
        <ClipPath id={clipId}>
          <Rect {...PANEL_SHAPE} />
        </ClipPath>
      </Defs>
      <Rect {...PANEL_SHAPE} fill={ARTWORK_COLORS.enamel} />
      <G clipPath={`url(#${clipId})`}>
        <Drawing />
      </G>
      <Rect
        {...PANEL_SHAPE}
        stroke={hasGoldFrame ? ARTWORK_COLORS.gold : ARTWORK_COLORS.frame}
        strokeWidth={2}
      />
    </G>
  );
}

/** One panel on its own. Decorative: the text beside it names the chart. */
export function ArtworkThumbnail({ name }: Pick<ArtworkPanelProps, "name">) {
  return (
    <View aria-hidden>
      <Svg width={96} height={61} viewBox="-82 -52 164 104">
        <ArtworkPanel name={name} />
      </Svg>
    </View>
  );
}
