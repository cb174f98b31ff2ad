import { spawn } from "node:child_process";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { waitForShutdownSignal } from "@kickwatt/server/composition/waitForShutdownSignal";
import { DATABASE_URL, dropDatabase } from "./server/databases";
import { startDevServer } from "./server/startDevServer";

const API_PORT = process.env.PORT || "3000";
const METRO_PORT = process.env.METRO_PORT || "8081";

const { values: options } = parseArgs({
  options: { reset: { type: "boolean", default: false }, simulator: { type: "boolean", default: false } },
});

function getPhoneLink(): string {
  const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === "IPv4" && !address.internal);
  return `kickwatt://expo-development-client/?url=${encodeURIComponent(`http://${lanAddress?.address ?? "localhost"}:${METRO_PORT}`)}`;
}

async function startDevelopment(): Promise<void> {
  if (options.reset) await dropDatabase(DATABASE_URL);
  await startDevServer(DATABASE_URL, Number(API_PORT));
  console.log(
    `\nAPI      http://localhost:${API_PORT}\nPreview  http://localhost:${METRO_PORT}\nPhone    ${getPhoneLink()}\n`,
  );

  const metro = spawn(
    process.execPath,
    [require.resolve("expo/bin/cli"), "start", "--dev-client", "--scheme", "kickwatt", "--port", METRO_PORT],
    {
      cwd: __dirname,
      stdio: "inherit",
      env: {
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_NO_TYPESCRIPT_SETUP: "1",
        EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? "0" : "1",
        ...process.env,
        EXPO_PUBLIC_API_PORT: API_PORT,
        EXPO_PUBLIC_USES_SIMULATOR: String(options.simulator),
        EXPO_PUBLIC_HAS_MAPS_KEY: String(
          Boolean(process.env.GOOGLE_MAPS_ANDROID_KEY || process.env.GOOGLE_MAPS_IOS_KEY),
        ),
      },
    },
  );
  metro.on("exit", (exitCode) => process.exit(exitCode ?? 0));

  await waitForShutdownSignal();
  metro.kill();
}

void startDevelopment();
