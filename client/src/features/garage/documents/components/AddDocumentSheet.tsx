import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import Images from "lucide-react-native/icons/images";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Button } from "../../../../components/Button";
import { ErrorNotice } from "../../../../components/ErrorNotice";
import { Notice } from "../../../../components/Notice";
import { Sheet } from "../../../../components/Sheet";
import { showErrorToast } from "../../../../components/showToast";
import type { PhotoSource } from "../../../../ports/PhotoService";
import { useAddDocument } from "../api/documents";
import type { DocumentType } from "../core/localDocument";

interface AddDocumentSheetProps {
  scooterId: string;
  type: DocumentType;
  onClose: () => void;
}

/** Stays open under the system's picker, because iOS cannot present the picker while a sheet is closing. */
export function AddDocumentSheet({ scooterId, type, onClose }: AddDocumentSheetProps) {
  const { t } = useTranslation("documents");
  const addDocument = useAddDocument(scooterId, type);

  function addPhoto(source: PhotoSource) {
    addDocument.mutate(source, {
      onSuccess: (outcome) => {
        if (outcome === "stored") onClose();
      },
    });
  }

  return (
    <Sheet title={t(`addTitles.${type}`)} onClose={onClose}>
      {addDocument.data === "cameraDenied" && (
        <Notice
          icon={CameraOff}
          tone="warning"
          message={t("cameraDenied")}
          action={{ label: t("openSettings"), onPress: () => Linking.openSettings().catch(showErrorToast) }}
        />
      )}
      <ErrorNotice error={addDocument.error} />
      <Button
        icon={Camera}
        label={t("takePhoto")}
        onPress={() => addPhoto("camera")}
        isDisabled={addDocument.isPending}
      />
      <Button
        variant="secondary"
        icon={Images}
        label={t("choosePhoto")}
        onPress={() => addPhoto("library")}
        isDisabled={addDocument.isPending}
      />
    </Sheet>
  );
}
