const path = require("node:path");

const BABEL_CONFIG_PATH = path.join(__dirname, "client/babel.config.js");

/** Packages that ship JSX, Flow or ES modules. */
const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "(jest-)?expo",
  "@expo",
  "standard-navigation",
  "nativewind",
  "lucide-react-native",
  "@shopify/flash-list",
  "d3-",
  "internmap",
];

function createProject(platform) {
  const babelTransform = [
    "babel-jest",
    { configFile: BABEL_CONFIG_PATH, caller: { name: "metro", bundler: "metro", platform } },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/client", "<rootDir>/test"],
    testMatch: ["**/*.test.tsx", "**/adapters/**/*.test.ts"],
    transform: { "\\.[jt]sx?$": babelTransform, "\\.mjs$": babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      "/plugin/",
      "/babel-preset/",
      // Jest's main process loads this resolver. Transforming it there makes Babel transform its own preset.
      "/jest-expo/src/snapshot/",
    ],
    // The preset resolves axios to its browser build, which needs a real XMLHttpRequest.
    moduleNameMapper: { "^axios$": require.resolve("axios") },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/app/support/setupJest.js"],
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  // The first test of a file transforms every screen when the cache is cold.
  testTimeout: 180_000,
  workerIdleMemoryLimit: "1.5GB",
};
