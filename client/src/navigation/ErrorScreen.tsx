import { router, type ErrorBoundaryProps } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../components/EmptyState";
import { Screen } from "../components/Screen";
import { useServices } from "../services/useServices";
import { useEntryPath } from "../features/auth/hooks/useEntryPath";
import { useIsRideRunning } from "../features/recording/hooks/useLiveRide";

/** Replaces the navigator after a render error. The recorder lives outside React and carries on. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation("common", { keyPrefix: "errorScreen" });
  const { crashReporter } = useServices();
  const isRideRunning = useIsRideRunning();
  const entryPath = useEntryPath();

  useEffect(() => {
    crashReporter.reportError(error);
  }, [crashReporter, error]);

  async function leaveFailedScreen() {
    await retry();
    router.dismissTo(isRideRunning ? "/ride" : entryPath);
  }

  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t("title")}
        message={t(isRideRunning ? "rideRunning" : "message")}
        action={{ label: t(isRideRunning ? "backToRide" : "back"), onPress: leaveFailedScreen }}
      />
    </Screen>
  );
}
