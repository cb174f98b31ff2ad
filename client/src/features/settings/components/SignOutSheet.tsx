import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Confirmation } from "../../../components/ConfirmSheet";
import { Notice } from "../../../components/Notice";
import { Sheet } from "../../../components/Sheet";
import { useServices } from "../../../services/useServices";
import { useSessionManager } from "../../auth/hooks/useSession";
import { useIsRideRunning } from "../../recording/hooks/useLiveRide";
import { useLocalRides } from "../../rides/api/localRides";

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(["settings", "common"]);
  const { crashReporter } = useServices();
  const session = useSessionManager();
  const isRideRunning = useIsRideRunning();
  const pendingRideCount = useLocalRides().data?.filter((ride) => ride.status === "pending").length ?? 0;
  const signOut = useMutation({
    mutationFn: () => session.signOut(),
    onError: (error) => crashReporter.reportError(error),
  });

  function openRide() {
    onClose();
    router.navigate("/ride");
  }

  if (isRideRunning) {
    return (
      <Sheet title={t("runningRide.title")} onClose={onClose}>
        <AppText color="onSurfaceVariant">{t("runningRide.beforeSignOut")}</AppText>
        <Button label={t("runningRide.action")} onPress={openRide} />
        <Button variant="secondary" label={t("common:cancel")} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t("signOut.title")} onClose={onClose}>
      {pendingRideCount > 0 && (
        <Notice
          icon={CloudUpload}
          tone="warning"
          message={t("signOut.pendingRides", { count: pendingRideCount })}
        />
      )}
      <Confirmation
        message={t("signOut.message")}
        confirmLabel={t("signOut.action")}
        onConfirm={signOut.mutate}
        onCancel={onClose}
        mutation={signOut}
      />
    </Sheet>
  );
}
