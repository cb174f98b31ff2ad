import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADII } from "../../../theme/tokens";
import { useTheme } from "../../../theme/useTheme";
import { useAttentionTone } from "../hooks/useAttentionTone";

const VISIBLE_WIDTH = 7;
/** The border extends this far beyond the screen, so that it also fills square corners. */
const OVERSCAN = 40;

/** Frames the screen during a pause and above the alert limit. The parent must clip its overflow. */
export function StateFrame() {
  const { colors } = useTheme();
  const tone = useAttentionTone();
  const insets = useSafeAreaInsets();
  // No API gives the radius of the display's corners. It is close to the inset of the camera cutout.
  const innerRadius = Math.max(RADII.card, insets.top, insets.left, insets.right);
  return (
    tone && (
      <View
        testID="state-frame"
        pointerEvents="none"
        style={{
          position: "absolute",
          inset: -OVERSCAN,
          borderColor: colors[tone],
          borderWidth: OVERSCAN + VISIBLE_WIDTH,
          borderRadius: OVERSCAN + innerRadius,
        }}
      />
    )
  );
}
