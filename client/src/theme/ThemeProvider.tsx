import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useContext, useEffect, useMemo, type PropsWithChildren } from "react";
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  ThemeProvider as PaperThemeProvider,
  type MD3Theme,
} from "react-native-paper";
import { ThemeScope } from "./ThemeScope";
import { FONT_FAMILIES, PALETTES, type ThemeName } from "./tokens";
import { ThemeNameContext } from "./useTheme";

function createPaperTheme(themeName: ThemeName): MD3Theme {
  const baseTheme = themeName === "light" ? MD3LightTheme : MD3DarkTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, ...PALETTES[themeName], surfaceVariant: PALETTES[themeName].track },
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.regular, letterSpacing: 0 } }),
  };
}

export function ThemeProvider({ themeName, children }: PropsWithChildren<{ themeName: ThemeName }>) {
  const paperTheme = useMemo(() => createPaperTheme(themeName), [themeName]);

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[themeName].background);
  }, [themeName]);

  return (
    <ThemeNameContext value={themeName}>
      <StatusBar style={themeName === "light" ? "dark" : "light"} />
      <ThemeScope>
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </ThemeScope>
    </ThemeNameContext>
  );
}

/** Gives children another theme than the app's. A null themeName keeps the app's. */
export function ThemeOverride({ themeName, children }: PropsWithChildren<{ themeName: ThemeName | null }>) {
  const appThemeName = useContext(ThemeNameContext);
  const appliedThemeName = themeName ?? appThemeName;
  const paperTheme = useMemo(() => createPaperTheme(appliedThemeName), [appliedThemeName]);
  return (
    <ThemeNameContext value={appliedThemeName}>
      <ThemeScope>
        <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
      </ThemeScope>
    </ThemeNameContext>
  );
}
