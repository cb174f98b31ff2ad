import { View } from "react-native";
import Svg from "react-native-svg";
import { HexagonGrid } from "../../../components/map/HexagonGrid";
import { useLayoutSize } from "../../../components/useLayoutSize";
import { mixColors } from "../../../theme/colors";
import { useTheme } from "../../../theme/useTheme";

/** A decorative strip behind the top of a Card. The card must clip its overflow. */
export function HoneycombBanner({ height }: { height: number }) {
  const { colors } = useTheme();
  const { size, onLayout } = useLayoutSize();
  return (
    <View
      aria-hidden
      onLayout={onLayout}
      className="absolute left-0 right-0 top-0"
      style={{ height, backgroundColor: mixColors(colors.surface, colors.primary, 0.12) }}
    >
      {size && (
        <Svg {...size}>
          <HexagonGrid {...size} radius={20} color={mixColors(colors.surface, colors.primary, 0.6)} />
        </Svg>
      )}
    </View>
  );
}
