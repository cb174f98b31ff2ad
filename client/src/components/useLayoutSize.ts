import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { Size } from "./map/projection";

/** Measures the view that receives onLayout. size is null until the first layout. */
export function useLayoutSize(): { size: Size | null; onLayout: (event: LayoutChangeEvent) => void } {
  const [size, setSize] = useState<Size | null>(null);
  return {
    size,
    onLayout: ({ nativeEvent: { layout } }) => {
      // A hidden screen reports an empty layout.
      if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
    },
  };
}
