import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg from "react-native-svg";
import type { MapViewProps } from "../../ports/MapView";
import { mixColors } from "../../theme/colors";
import { useTheme } from "../../theme/useTheme";
import { useLayoutSize } from "../useLayoutSize";
import { MapGrid } from "./MapGrid";
import { MapShapes } from "./MapShapes";
import { fitCamera, getVisibleRegion, panCamera, type Size } from "./projection";

const MIN_PIXELS_PER_DEGREE = 2;
const MAX_PIXELS_PER_DEGREE = 400_000;

function MapCanvas({
  size,
  initialRegion,
  isInteractive = false,
  onRegionChange,
  ...shapes
}: MapViewProps & { size: Size }) {
  const { colors } = useTheme();
  const [camera, setCamera] = useState(() => fitCamera(initialRegion, size));
  const reportRegion = () => onRegionChange?.(getVisibleRegion(camera, size));

  const panGesture = Gesture.Pan()
    .enabled(isInteractive)
    .runOnJS(true)
    .onChange(({ changeX, changeY }) => setCamera((current) => panCamera(current, changeX, changeY)))
    .onEnd(reportRegion);
  const pinchGesture = Gesture.Pinch()
    .enabled(isInteractive)
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      setCamera(({ centre, pixelsPerDegree }) => ({
        centre,
        pixelsPerDegree: Math.min(
          MAX_PIXELS_PER_DEGREE,
          Math.max(MIN_PIXELS_PER_DEGREE, pixelsPerDegree * scaleChange),
        ),
      })),
    )
    .onEnd(reportRegion);

  return (
    <GestureDetector gesture={Gesture.Simultaneous(panGesture, pinchGesture)}>
      <View collapsable={false} className="absolute inset-0">
        <Svg {...size}>
          <MapGrid {...size} color={colors.track} />
          <MapShapes {...shapes} camera={camera} size={size} />
        </Svg>
      </View>
    </GestureDetector>
  );
}

/** Draws the shapes of a map without tiles. It serves builds that have no Google Maps key. */
export function TilelessMapView(props: MapViewProps) {
  const { colors } = useTheme();
  const { size, onLayout } = useLayoutSize();
  return (
    <View
      accessible
      role="img"
      aria-label={props.accessibilityLabel}
      onLayout={onLayout}
      className="flex-1 overflow-hidden"
      style={{ backgroundColor: mixColors(colors.background, colors.track, 0.25) }}
    >
      {size && <MapCanvas {...props} size={size} />}
    </View>
  );
}
