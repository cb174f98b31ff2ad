import type { PropsWithChildren } from "react";
import { Pressable } from "react-native";
import { TOUCH_TARGETS } from "../theme/tokens";
import type { ButtonProps } from "./Button";

const LARGE_STYLE = { minHeight: TOUCH_TARGETS.riding, minWidth: TOUCH_TARGETS.riding };

interface TouchTargetProps extends Pick<ButtonProps, "size"> {
  accessibilityLabel: string;
  onPress: () => void;
  isDisabled?: boolean;
}

/** Makes small content a button that is at least 44 pt high. */
export function TouchTarget({
  accessibilityLabel,
  onPress,
  isDisabled,
  size,
  children,
}: PropsWithChildren<TouchTargetProps>) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="min-h-11 justify-center active:opacity-60"
      style={size === "large" ? LARGE_STYLE : undefined}
    >
      {children}
    </Pressable>
  );
}
