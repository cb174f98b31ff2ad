import { useTheme } from "../theme/useTheme";

/** Screens draw their own header. Only the Ride screen overrides the orientation. */
export function useStackOptions() {
  const { colors } = useTheme();
  return {
    headerShown: false,
    orientation: "portrait_up",
    contentStyle: { backgroundColor: colors.background },
  } as const;
}
