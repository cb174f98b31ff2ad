import { decodePolyline } from "@kickwatt/core/geo/paths";
import { useMemo, type PropsWithChildren } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";
import { useTheme } from "../../theme/useTheme";
import { HexagonGrid } from "./HexagonGrid";
import type { Size } from "./projection";
import { TrimmedRouteLine } from "./TrimmedRouteLine";

interface RouteThumbnailProps extends Size {
  trimmedPolyline: string | null;
}

/** A trimmed route on a honeycomb. It fills its parent's width at the ratio of width to height, with children centred on top. */
export function RouteThumbnail({
  trimmedPolyline,
  width,
  height,
  children,
}: PropsWithChildren<RouteThumbnailProps>) {
  const { colors } = useTheme();
  const route = useMemo(() => decodePolyline(trimmedPolyline ?? ""), [trimmedPolyline]);
  return (
    <View
      className="w-full overflow-hidden rounded-control bg-background"
      style={{ aspectRatio: width / height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <HexagonGrid width={width} height={height} color={colors.track} />
        <TrimmedRouteLine
          route={route}
          width={width}
          height={height}
          color={colors.primary}
          strokeWidth={3.5}
        />
      </Svg>
      {children ? <View className="absolute inset-0 items-center justify-center">{children}</View> : null}
    </View>
  );
}
