import { Pressable, View } from "react-native";
import { AppText } from "./AppText";

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className="flex-row rounded-control border border-outline bg-surface"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 shrink grow p-1 active:opacity-70"
          >
            <View
              className={`grow items-center justify-center rounded-xl px-1 ${isSelected ? "bg-primary" : "bg-surface"}`}
            >
              <AppText
                variant="strong"
                color={isSelected ? "onPrimary" : "onSurfaceVariant"}
                maxFontSizeMultiplier={1.2}
                className="text-center"
                style={{ fontSize: 14 }}
              >
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
