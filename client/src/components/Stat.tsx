import { View } from "react-native";
import { joinQuantity } from "../format/quantities";
import { AppText } from "./AppText";
import { Figure, type FigureProps } from "./Figure";

/** Above this, a one-word German label no longer fits a third of a 360 pt screen and breaks mid-word. */
const MAX_LABEL_FONT_SCALE = 1.1;

interface StatProps extends FigureProps {
  label: string;
  className?: string;
}

/** A figure above its label. A screen reader announces both as "label: value unit". */
export function Stat({ label, className, ...figureProps }: StatProps) {
  return (
    <View className={className} accessible aria-label={`${label}: ${joinQuantity(figureProps)}`}>
      <Figure {...figureProps} />
      <AppText variant="caption" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}
