import { useLayoutSize } from "@kickwatt/client/src/components/useLayoutSize";
import { PALETTES } from "@kickwatt/client/src/theme/tokens";
import { View, type GestureResponderEvent } from "react-native";

interface PanelSliderProps {
  label: string;
  value: number;
  max: number;
  onChange: (value: number) => void;
}

export function PanelSlider({ label, value, max, onChange }: PanelSliderProps) {
  const { size, onLayout } = useLayoutSize();

  function handleTouch({ nativeEvent }: GestureResponderEvent) {
    if (size) onChange(Math.round(Math.min(1, Math.max(0, nativeEvent.locationX / size.width)) * max));
  }

  return (
    <View
      role="slider"
      aria-label={label}
      aria-valuenow={value}
      onLayout={onLayout}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      style={{ height: 32, borderRadius: 8, overflow: "hidden", backgroundColor: PALETTES.dark.outline }}
    >
      <View
        style={{
          flex: 1,
          width: `${(value / max) * 100}%`,
          pointerEvents: "none",
          backgroundColor: PALETTES.dark.primary,
        }}
      />
    </View>
  );
}
