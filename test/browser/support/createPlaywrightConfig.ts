import { existsSync } from "node:fs";
import path from "node:path";
import { deriveDatabaseUrl } from "@kickwatt/dev/server/databases";
import { defineConfig } from "@playwright/test";

const API_PORT = process.env.TEST_API_PORT ?? "3100";
const METRO_PORT = process.env.TEST_METRO_PORT ?? "8181";
const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : CHROMIUM_COMMANDS.flatMap((command) => directories.map((directory) => path.join(directory, command)));
  const executablePath = candidates.find(existsSync);
  if (executablePath) return executablePath;
  console.error("Chromium was not found. Install it or set CHROMIUM_PATH.");
  return process.exit(1);
}

/** Starts `npm run dev` on its own ports and database, unless PREVIEW_URL names a running preview. */
export function createPlaywrightConfig(testDirectory: string) {
  const baseURL = process.env.PREVIEW_URL ?? `http://localhost:${METRO_PORT}`;
  return defineConfig({
    testDir: testDirectory,
    testMatch: "*.spec.ts",
    reporter: "list",
    workers: 2,
    timeout: 180_000,
    expect: { timeout: 30_000 },
    globalSetup: path.join(__dirname, "buildPreviewBundle.ts"),
    use: {
      baseURL,
      actionTimeout: 30_000,
      viewport: { width: 390, height: 844 },
      locale: "en-IE",
      timezoneId: "Europe/Berlin",
      screenshot: "only-on-failure",
      launchOptions: { executablePath: findChromium() },
    },
    webServer: {
      command: "npm run dev -- --reset",
      cwd: path.join(__dirname, "../../.."),
      env: { PORT: API_PORT, METRO_PORT, DATABASE_URL: deriveDatabaseUrl("browser_test") },
      url: baseURL,
      reuseExistingServer: process.env.PREVIEW_URL !== undefined,
      timeout: 300_000,
    },
  });
}
