import { useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { G } from "react-native-svg";
import type { MapRegion, MapViewProps } from "../../ports/MapView";
import { mixColors } from "../../theme/colors";
import { useTheme } from "../../theme/useTheme";
import { useLayoutSize } from "../useLayoutSize";
import { MapGrid } from "./MapGrid";
import { MapMarkers, MapShapes } from "./MapShapes";
import {
  createCameraTransform,
  fitCamera,
  getVisibleRegion,
  panCamera,
  zoomCamera,
  type Camera,
  type Size,
} from "./projection";

/** Shapes are projected with the settled camera. During a gesture, one transform moves them to the live camera. */
function createIdleCameraState(camera: Camera) {
  return { settled: camera, live: camera };
}

function MapCanvas({
  size,
  initialRegion,
  targetRegion,
  isInteractive = false,
  onRegionChange,
  polygons,
  polylines,
  dashedLines,
  markers,
}: MapViewProps & { size: Size }) {
  const { colors } = useTheme();
  const [cameras, setCameras] = useState(() => createIdleCameraState(fitCamera(initialRegion, size)));

  const [appliedTargetRegion, setAppliedTargetRegion] = useState(targetRegion);
  if (targetRegion && targetRegion !== appliedTargetRegion) {
    setAppliedTargetRegion(targetRegion);
    setCameras(createIdleCameraState(fitCamera(targetRegion, size)));
  }

  const reportRegion = useEffectEvent((region: MapRegion) => onRegionChange?.(region));
  useEffect(() => {
    reportRegion(getVisibleRegion(cameras.settled, size));
  }, [cameras.settled, size]);

  const moveCamera = (move: (camera: Camera) => Camera) =>
    setCameras(({ settled, live }) => ({ settled, live: move(live) }));
  const settleCamera = () => setCameras(({ live }) => createIdleCameraState(live));

  const panGesture = Gesture.Pan()
    .enabled(isInteractive)
    .runOnJS(true)
    .onChange(({ changeX, changeY }) => moveCamera((camera) => panCamera(camera, changeX, changeY)))
    .onEnd(settleCamera);
  const pinchGesture = Gesture.Pinch()
    .enabled(isInteractive)
    .runOnJS(true)
    .onChange(({ scaleChange }) => moveCamera((camera) => zoomCamera(camera, scaleChange)))
    .onEnd(settleCamera);

  return (
    <GestureDetector gesture={Gesture.Simultaneous(panGesture, pinchGesture)}>
      <View collapsable={false} className="absolute inset-0">
        <Svg {...size}>
          {/* The grid would cross the outlines of hexagons. */}
          {!polygons?.length && <MapGrid {...size} color={colors.track} />}
          <G transform={createCameraTransform(cameras.settled, cameras.live, size)}>
            <MapShapes
              polygons={polygons}
              polylines={polylines}
              dashedLines={dashedLines}
              camera={cameras.settled}
              size={size}
            />
            <MapMarkers markers={markers} camera={cameras.settled} size={size} />
          </G>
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
