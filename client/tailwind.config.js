const path = require("node:path");
const { PALETTES, RADII } = require("./src/theme/tokens");

/** Colours are CSS variables that ThemeScope sets, so one class serves all three themes. */
module.exports = {
  content: [path.join(__dirname, "{app,src}/**/*.tsx")],
  darkMode: "class",
  presets: [require("nativewind/preset")],
  theme: {
    colors: Object.fromEntries(Object.keys(PALETTES.dark).map((token) => [token, `var(--${token})`])),
    extend: { borderRadius: { card: `${RADII.card}px`, control: `${RADII.control}px` } },
  },
};
