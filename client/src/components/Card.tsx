import type { PropsWithChildren } from "react";
import { Pressable, View } from "react-native";

const CARD_CLASSES = "rounded-card border border-outline bg-surface p-4";

type CardProps = PropsWithChildren<{ className?: string }>;

export function Card({ className = "", children }: CardProps) {
  return <View className={`${CARD_CLASSES} ${className}`}>{children}</View>;
}

interface PressableCardProps extends CardProps {
  accessibilityLabel: string;
  onPress: () => void;
}

/** A screen reader treats the card as one button, so it must not contain other controls. */
export function PressableCard({ className = "", accessibilityLabel, onPress, children }: PressableCardProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      className={`${CARD_CLASSES} active:opacity-70 ${className}`}
    >
      {children}
    </Pressable>
  );
}
