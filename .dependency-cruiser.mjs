/** A feature imports only the features after it. */
const FEATURES = [
  "home",
  "settings",
  "paywall",
  "legal",
  "auth",
  "widgets",
  "profiles",
  "feed",
  "activity",
  "rankings",
  "rides",
  "achievements",
  "recording",
  "territory",
  "garage",
  "volts",
  "follows",
  "upload",
];

/** The app's directories, as regular expressions. A layer imports only itself and the layers after it. */
const LAYERS = [
  "^client/(app|src/composition|src/navigation)/",
  ...FEATURES.map((feature) => `^client/src/features/${feature}/`),
  "^client/src/services/",
  "^client/(widgets|src/(adapters|api|components|format|hooks|i18n|ports|storage|theme))/",
];

export default {
  forbidden: [
    { name: "no-cycle", severity: "error", from: {}, to: { circular: true } },
    {
      name: "feature-missing-from-order",
      severity: "error",
      from: {},
      to: { path: `^client/src/features/(?!(${FEATURES.join("|")})/)` },
    },
    ...LAYERS.slice(1).map((path, index) => ({
      name: `import-against-order-${index}`,
      severity: "error",
      from: { path },
      to: { path: LAYERS.slice(0, index + 1) },
    })),
  ],
  options: { tsPreCompilationDeps: true, exclude: "node_modules|^client/(android|ios|dist)/" },
};
