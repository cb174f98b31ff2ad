import EyeOff from "lucide-react-native/icons/eye-off";
import FileDown from "lucide-react-native/icons/file-down";
import MapPinned from "lucide-react-native/icons/map-pinned";
import Pencil from "lucide-react-native/icons/pencil";
import Scissors from "lucide-react-native/icons/scissors";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { Confirmation } from "../../../components/ConfirmSheet";
import { ListRow } from "../../../components/ListRow";
import { Sheet } from "../../../components/Sheet";
import { showErrorToast } from "../../../components/showToast";
import { SwitchRow } from "../../../components/SwitchRow";
import { ProChip } from "../../../services/pro/ProChip";
import { useIsPro } from "../../../services/pro/useIsPro";
import { openPaywall } from "../../../services/pro/openPaywall";
import { useExportGpx } from "../share/hooks/useExportGpx";
import { useOpenInMapApp } from "../share/hooks/useOpenInMapApp";
import { useRideTrack } from "../api/rideTrack";
import { hasRoute } from "../core/routeShapes";
import { TitleForm } from "../edit/components/TitleForm";
import { useEditRide } from "../edit/hooks/useEditRide";
import { useTitleForm } from "../edit/hooks/useTitleForm";
import { openEditRide } from "../edit/openEditRide";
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
      {ownRide.ride.metrics.distanceM > 0 && (
        <ListRow icon={MapPinned} title={t("mapApp.open")} accessory={spinner} onPress={handleMapApp} />
      )}
      <ListRow
        icon={FileDown}
        title={t("gpx.export")}
        accessory={isPro ? spinner : <ProChip />}
        onPress={isPro ? handleExport : handleLockedExport}
      />
    </>
  );
}

function EditActions({ ride, onClose, onRename }: RideActionsProps & { onRename: () => void }) {
  const { t } = useTranslation("rides");
  const editRide = useEditRide(ride.id);

  function handleEdit() {
    onClose();
    openEditRide(ride.id);
  }

  return (
    <>
      <ListRow icon={Scissors} title={t("edit.title")} onPress={handleEdit} />
      <ListRow icon={Pencil} title={t("titleForm.open")} accessory={null} onPress={onRename} />
      <SwitchRow
        icon={EyeOff}
        title={t("hiding.title")}
        subtitle={t("hiding.explanation")}
        value={ride.isHiddenFromOthers}
        onChange={(isHiddenFromOthers) => editRide.mutate({ changes: { isHiddenFromOthers } })}
      />
    </>
  );
}

const STEP_TITLES = {
  actions: "actions.title",
  title: "titleForm.title",
  deletion: "deletion.title",
} as const;

export function RideActionsSheet(props: RideActionsProps) {
  const { ride, onClose } = props;
  const { t } = useTranslation("rides");
  const [step, setStep] = useState<keyof typeof STEP_TITLES>("actions");
  const editRide = useEditRide(ride.id);
  const deleteRide = useDeleteRide();
  const titleForm = useTitleForm(ride, (title) => editRide.mutate({ changes: { title } }), onClose);

  return (
    <Sheet title={t(STEP_TITLES[step])} onClose={step === "title" ? titleForm.submitTitle : onClose}>
      {step === "actions" && (
        <View className="gap-1">
          {!ride.isUploadingFromOtherDevice && <EditActions {...props} onRename={() => setStep("title")} />}
          {hasRoute(ride) && <RouteActions {...props} />}
          <ListRow
            icon={Trash2}
            title={t("deletion.action")}
            isDestructive
            accessory={null}
            onPress={() => setStep("deletion")}
          />
        </View>
      )}
      {step === "title" && <TitleForm form={titleForm} />}
      {step === "deletion" && (
        <Confirmation
          message={t(ride.status === "rejected" ? "deletion.message" : "deletion.verifiedMessage")}
          confirmLabel={t("deletion.action")}
          onConfirm={() => deleteRide.mutate(ride.id)}
          onCancel={onClose}
          mutation={deleteRide}
        />
      )}
    </Sheet>
  );
}
