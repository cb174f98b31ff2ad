import { getApps } from "@react-native-firebase/app";
import { getCrashlytics, recordError } from "@react-native-firebase/crashlytics";
import { redactError } from "../format/redactError";
import type { CrashReporter } from "../ports/CrashReporter";

/** The SDK stores reports and sends them at a later launch, so an unreachable service costs the app nothing. */
export function createCrashlyticsReporter(): CrashReporter {
  // getCrashlytics throws in a build without Firebase configuration files.
  if (getApps().length === 0) return { reportError: () => undefined };

  // The call installs Crashlytics' handler of uncaught errors, which is then given redacted errors only.
  const crashlytics = getCrashlytics();
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(redactError(error), isFatal));

  return { reportError: (error) => recordError(crashlytics, redactError(error)) };
}
