import FileDown from "lucide-react-native/icons/file-down";
import MapPinned from "lucide-react-native/icons/map-pinned";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { Confirmation } from "../../../components/ConfirmSheet";
import { ListRow } from "../../../components/ListRow";
import { Sheet } from "../../../components/Sheet";
import { showErrorToast } from "../../../components/showToast";
import { ProChip } from "../../../services/pro/ProChip";
import { useIsPro } from "../../../services/pro/useIsPro";
import { openPaywall } from "../../../services/pro/openPaywall";
import { useExportGpx } from "../share/hooks/useExportGpx";
import { useOpenInMapApp } from "../share/hooks/useOpenInMapApp";
import { useRideTrack } from "../api/rideTrack";
import { useDeleteRide } from "../hooks/useDeleteRide";
import type { OwnRide } from "../hooks/useRideLookup";
import { useRideScooterNames } from "../hooks/useRideScooterNames";

interface RideActionsProps extends OwnRide {
  onClose: () => void;
}

/** The Sheet stays open until the other app has the route, because iOS presents nothing while a modal is closing. */
function RouteActions({ onClose, ...ownRide }: RideActionsProps) {
  const { t } = useTranslation("share");
  const isPro = useIsPro();
  const { data: track, error, isPending } = useRideTrack(ownRide.ride);
  const scooterNickname = useRideScooterNames(ownRide).nickname;
  const openInMapApp = useOpenInMapApp();
  const exportGpx = useExportGpx();
  const isBusy = isPending || openInMapApp.isPending || exportGpx.isPending;
  const spinner = isPending ? <ActivityIndicator size={18} /> : null;

  function handleMapApp() {
    if (isBusy) return;
    if (track) openInMapApp.mutate(track.sections.flat(), { onSuccess: onClose });
    else showErrorToast(error);
  }

  function handleExport() {
    if (isBusy) return;
    if (track) exportGpx.mutate({ recording: track.recording, scooterNickname }, { onSuccess: onClose });
    else showErrorToast(error);
  }

  function handleLockedExport() {
    onClose();
    openPaywall("gpxExport");
  }

  return (
    <>
      <ListRow icon={MapPinned} title={t("mapApp.open")} accessory={spinner} onPress={handleMapApp} />
      <ListRow
        icon={FileDown}
        title={t("gpx.export")}
        accessory={isPro ? spinner : <ProChip />}
        onPress={isPro ? handleExport : handleLockedExport}
      />
    </>
  );
}

export function RideActionsSheet(props: RideActionsProps) {
  const { ride, onClose } = props;
  const { t } = useTranslation("rides");
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const deleteRide = useDeleteRide();

  return (
    <Sheet title={t(isConfirmingDeletion ? "deletion.title" : "actions.title")} onClose={onClose}>
      {isConfirmingDeletion ? (
        <Confirmation
          message={t(ride.status === "verified" ? "deletion.verifiedMessage" : "deletion.message")}
          confirmLabel={t("deletion.action")}
          onConfirm={() => deleteRide.mutate(ride.id)}
          onCancel={onClose}
          mutation={deleteRide}
        />
      ) : (
        <View className="gap-1">
          {ride.metrics.distanceM > 0 && <RouteActions {...props} />}
          <ListRow
            icon={Trash2}
            title={t("deletion.action")}
            isDestructive
            accessory={null}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </View>
      )}
    </Sheet>
  );
}
