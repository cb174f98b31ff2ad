import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: "unit",
          include: ["{core,client,server,dev,bench}/**/*.test.ts", "test/voltQueue/*.test.ts"],
          // Adapter tests import React Native libraries, so Jest runs them under the phone presets.
          exclude: ["**/node_modules/**", "client/src/adapters/**"],
          testTimeout: 30_000,
        },
      },
      {
        test: {
          name: "server",
          include: ["test/{acceptance,contract,server}/**/*.test.ts"],
          globalSetup: "test/server/support/createTemplateDatabase.ts",
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
    ],
  },
});
