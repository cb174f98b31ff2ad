export const DARK_PALETTE = {
  background: "#0f172a",
  surface: "#1e293b",
  outline: "#334155",
  /** The unfilled part of a bar or a gauge, and skeletons. */
  track: "#334155",
  onSurface: "#f8fafc",
  onSurfaceVariant: "#94a3b8",
  placeholder: "#94a3b8",
  primary: "#4ade80",
  onPrimary: "#052e16",
  /** Yellow in every theme, for fills and strokes. It is unreadable as text on white. */
  volt: "#facc15",
  /** Text and icons on a volt fill. */
  onVolt: "#1c1917",
  /** The ground of a yellow chip or notice. */
  voltTint: "#3f4135",
  /** Text and line icons in the volt tone, on voltTint, a card or the page. */
  voltText: "#facc15",
  /** Parts that are left out of a ride, and the rider's position. */
  info: "#38bdf8",
  warning: "#fb923c",
  error: "#f87171",
  silver: "#cbd5e1",
  bronze: "#d99259",
} as const;

export type ColorToken = keyof typeof DARK_PALETTE;
export type Palette = Record<ColorToken, string>;
export type ThemeName = "dark" | "light" | "highContrast";

export const PALETTES: Record<ThemeName, Palette> = {
  dark: DARK_PALETTE,
  light: {
    background: "#f1f5f9",
    surface: "#ffffff",
    outline: "#dde4ed",
    track: "#d9e1eb",
    onSurface: "#0f172a",
    onSurfaceVariant: "#475569",
    placeholder: "#5d6c83",
    primary: "#15803d",
    onPrimary: "#ffffff",
    volt: "#facc15",
    onVolt: "#1c1917",
    voltTint: "#fde772",
    voltText: "#1c1917",
    info: "#0369a1",
    warning: "#c2410c",
    error: "#b91c1c",
    silver: "#5d6c83",
    bronze: "#9a4f1c",
  },
  highContrast: {
    background: "#000000",
    surface: "#000000",
    outline: "#a3a3a3",
    track: "#525252",
    onSurface: "#ffffff",
    onSurfaceVariant: "#e5e5e5",
    placeholder: "#a3a3a3",
    primary: "#5cff8d",
    onPrimary: "#000000",
    volt: "#ffff00",
    onVolt: "#000000",
    voltTint: "#262600",
    voltText: "#ffff00",
    info: "#7dd3fc",
    warning: "#ffb000",
    error: "#ff8a8a",
    silver: "#e5e5e5",
    bronze: "#ffb27a",
  },
};

/** From a standstill to the ride's top speed. */
export const SPEED_COLORS = ["#38bdf8", "#4ade80", "#facc15", "#fb923c"] as const;
export const AVATAR_COLORS = ["#f472b6", "#38bdf8", "#a78bfa", "#2dd4bf", "#fb923c", "#a3e635"] as const;
export const SCRIM_COLOR = "#00000099";

export const RADII = { card: 24, control: 16 };
export const TOUCH_TARGETS = { regular: 44, riding: 64 };

export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  figure: "BarlowSemiCondensed_700Bold",
};
