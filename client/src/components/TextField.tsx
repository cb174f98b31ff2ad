import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { TextInput, type TextInputProps } from "react-native-paper";
import { RADII, type ColorToken } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { AppText } from "./AppText";

export interface TextFieldProps extends Omit<TextInputProps, "label" | "error" | "mode" | "left" | "right"> {
  label: string;
  /** Keeps the label for screen readers only, as a search field does. */
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  unit?: string;
  errorMessage?: string;
  hint?: string;
  hintColor?: ColorToken;
}

export function TextField({
  label,
  isLabelHidden,
  icon: Icon,
  unit,
  errorMessage,
  hint,
  hintColor,
  contentStyle,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const message = errorMessage ?? hint;
  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <AppText variant="label" aria-hidden className="px-1">
          {label}
        </AppText>
      )}
      <View className="justify-center">
        <TextInput
          {...inputProps}
          mode="outlined"
          accessibilityLabel={label}
          error={errorMessage !== undefined}
          placeholderTextColor={colors.placeholder}
          outlineStyle={{ borderRadius: RADII.control }}
          contentStyle={[Icon && { paddingLeft: 46 }, contentStyle]}
          style={{ backgroundColor: colors.surface }}
        />
        {unit ? (
          <View className="pointer-events-none absolute right-4">
            <AppText variant="strong" color="onSurfaceVariant">
              {unit}
            </AppText>
          </View>
        ) : null}
        {Icon && (
          <View className="pointer-events-none absolute left-4">
            <Icon size={20} color={colors.onSurfaceVariant} />
          </View>
        )}
      </View>
      {message ? (
        <AppText
          variant="caption"
          color={errorMessage ? "error" : hintColor}
          aria-live="polite"
          className="px-1"
        >
          {message}
        </AppText>
      ) : null}
    </View>
  );
}
