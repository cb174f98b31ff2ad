import type { ReactNode } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";
import { useLayoutSize } from "../../../../components/useLayoutSize";

interface ChartCanvasProps {
  accessibilityLabel: string;
  height: number;
  children: (width: number) => ReactNode;
  /** Views on top of the Svg. */
  renderOverlay?: (width: number) => ReactNode;
}

/** An Svg as wide as its parent. A screen reader treats it as one image. */
export function ChartCanvas({ accessibilityLabel, height, children, renderOverlay }: ChartCanvasProps) {
  const { size, onLayout } = useLayoutSize();
  return (
    <View accessible role="img" aria-label={accessibilityLabel} onLayout={onLayout} style={{ height }}>
      {size && (
        <Svg width={size.width} height={height}>
          {children(size.width)}
        </Svg>
      )}
      {size && renderOverlay?.(size.width)}
    </View>
  );
}
