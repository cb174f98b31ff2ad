import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Pressable, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { useTheme } from "../../../theme/useTheme";

const ROW_CLASSES = "min-h-11 flex-row items-center gap-3 py-1";

interface DetailRowProps {
  label: string;
  value: string;
  onPress?: () => void;
}

/** A label with its value at the trailing edge. */
export function DetailRow({ label, value, onPress }: DetailRowProps) {
  const { colors } = useTheme();
  const accessibilityLabel = `${label}: ${value}`;
  const texts = (
    <>
      <AppText variant="caption">{label}</AppText>
      <AppText variant="strong" className="flex-1 text-right">
        {value}
      </AppText>
    </>
  );
  if (!onPress) {
    return (
      <View accessible aria-label={accessibilityLabel} className={ROW_CLASSES}>
        {texts}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:opacity-60`}
    >
      {texts}
      <ChevronRight size={20} color={colors.onSurfaceVariant} />
    </Pressable>
  );
}
