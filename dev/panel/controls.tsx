import { PALETTES } from "@kickwatt/client/src/theme/tokens";
import { useState, type PropsWithChildren } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";

const colors = PALETTES.dark;

export function PanelSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      {children}
    </View>
  );
}

export function PanelText({ children }: PropsWithChildren) {
  return (
    <Text selectable style={styles.text}>
      {children}
    </Text>
  );
}

export function PanelRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

interface PanelButtonProps {
  label: string;
  /** A rejection is shown on the button. */
  onPress: () => unknown;
  isSelected?: boolean;
}

export function PanelButton({ label, onPress, isSelected }: PanelButtonProps) {
  const [errorText, setErrorText] = useState("");

  async function handlePress() {
    setErrorText("");
    try {
      await onPress();
    } catch (error) {
      setErrorText(` (${String(error)})`);
    }
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={[styles.button, isSelected && { backgroundColor: colors.primary }]}
    >
      <Text style={{ fontSize: 13, color: isSelected ? colors.onPrimary : colors.onSurface }}>
        {label + errorText}
      </Text>
    </Pressable>
  );
}

interface PanelChoiceProps<Value extends string> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => unknown;
}

export function PanelChoice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: PanelChoiceProps<Value>) {
  return (
    <View role="group" aria-label={label} style={{ gap: 4 }}>
      <PanelText>{label}</PanelText>
      <PanelRow>
        {options.map((option) => (
          <PanelButton
            key={option}
            label={option}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </PanelRow>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, padding: 12, borderBottomWidth: 1, borderColor: colors.outline },
  title: { color: colors.onSurface, fontSize: 15, fontWeight: "700" },
  text: { color: colors.onSurfaceVariant, fontSize: 13 },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
  button: { paddingHorizontal: 10, paddingVertical: 8, borderRadius: 8, backgroundColor: colors.outline },
});
