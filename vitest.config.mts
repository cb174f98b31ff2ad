import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{core,client,server,dev,test,bench}/**/*.test.ts"],
    // Adapter tests import React Native libraries, so Jest runs them under the phone presets.
    exclude: ["**/node_modules/**", "client/src/adapters/**"],
    testTimeout: 30_000,
    hookTimeout: 120_000,
  },
});
