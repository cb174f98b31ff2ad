import { vars } from "nativewind";
import { useMemo, type PropsWithChildren } from "react";
import { View } from "react-native";
import { useTheme } from "./useTheme";

/** Sets the CSS variables behind NativeWind's colour classes. */
export function ThemeScope({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const variables = useMemo(() => vars(colors), [colors]);
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
