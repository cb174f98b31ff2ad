import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";

export const CLIENT_DIRECTORY = path.join(__dirname, "../../client");
export const LINK_HOST = "kickwatt.example";

/** Runs the Expo CLI with no network and no dependency on Gradle or CocoaPods. */
export async function runExpo(
  projectDirectory: string,
  cliArguments: string[],
  variables: Record<string, string> = {},
) {
  await promisify(execFile)(process.execPath, [require.resolve("expo/bin/cli"), ...cliArguments], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      NODE_ENV: "production",
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      SERVER_URL: `https://${LINK_HOST}`,
      ...variables,
    },
  });
}
