import type { PropsWithChildren } from "react";
import { Pressable } from "react-native";

interface TouchTargetProps {
  accessibilityLabel: string;
  onPress: () => void;
  isDisabled?: boolean;
}

/** Makes small content a button that is 44 pt high. */
export function TouchTarget({
  accessibilityLabel,
  onPress,
  isDisabled,
  children,
}: PropsWithChildren<TouchTargetProps>) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="min-h-11 justify-center active:opacity-60"
    >
      {children}
    </Pressable>
  );
}
