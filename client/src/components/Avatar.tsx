import { Avatar as PaperAvatar } from "react-native-paper";
import { mixColors } from "../theme/colors";
import { AVATAR_COLORS, FONT_FAMILIES } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";

/** The handle's initial, in a colour that the handle determines. */
export function Avatar({ handle, size = 40 }: { handle: string; size?: number }) {
  const { colors, isDark } = useTheme();
  const characterCodeSum = [...handle].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const color = AVATAR_COLORS[characterCodeSum % AVATAR_COLORS.length] ?? colors.primary;
  return (
    <PaperAvatar.Text
      aria-hidden
      size={size}
      label={handle.charAt(0).toUpperCase()}
      color={mixColors(color, colors.onSurface, isDark ? 0.25 : 0.6)}
      maxFontSizeMultiplier={1}
      labelStyle={{ fontFamily: FONT_FAMILIES.bold, fontSize: size * 0.42 }}
      style={{ backgroundColor: mixColors(colors.surface, color, 0.22) }}
    />
  );
}
