import { createContext, useContext } from "react";
import { PALETTES, type Palette, type ThemeName } from "./tokens";

export const ThemeNameContext = createContext<ThemeName>("dark");

export function useTheme(): { colors: Palette; isDark: boolean } {
  const themeName = useContext(ThemeNameContext);
  return { colors: PALETTES[themeName], isDark: themeName !== "light" };
}
