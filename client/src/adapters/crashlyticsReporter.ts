import { getApps } from "@react-native-firebase/app";
import { getCrashlytics, recordError } from "@react-native-firebase/crashlytics";
import type { CrashReporter } from "../ports/CrashReporter";

export function createCrashlyticsReporter(): CrashReporter {
  // getCrashlytics throws in a build without Firebase configuration files.
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;
  return {
    reportError(error) {
      if (crashlytics && error instanceof Error) recordError(crashlytics, error);
    },
  };
}
