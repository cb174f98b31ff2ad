import { Pressable } from "react-native";
import { AppText } from "./AppText";

/** A quiet link for footers. */
export function TextLink({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Pressable
      role="link"
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-11 justify-center px-2 active:opacity-60"
    >
      <AppText variant="caption" className="underline">
        {label}
      </AppText>
    </Pressable>
  );
}
