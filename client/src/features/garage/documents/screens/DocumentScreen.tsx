import { useLocalSearchParams } from "expo-router";
import Smartphone from "lucide-react-native/icons/smartphone";
import Trash from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "../../../../components/Chip";
import { ConfirmSheet } from "../../../../components/ConfirmSheet";
import { IconButton } from "../../../../components/IconButton";
import { MissingRecordScreen } from "../../../../components/MissingRecordScreen";
import { Screen } from "../../../../components/Screen";
import { ScreenHeader } from "../../../../components/ScreenHeader";
import { useContentPadding } from "../../../../components/useContentPadding";
import { useFormatters } from "../../../../services/useFormatters";
import { navigateBack } from "../../../../components/navigateBack";
import { useDeleteDocument, useDocuments } from "../api/documents";
import { DocumentPhoto } from "../components/DocumentPhoto";
import { ZoomableView } from "../components/ZoomableView";

export function DocumentScreen() {
  const { t } = useTranslation(["documents", "common"]);
  const { formatDate } = useFormatters();
  const contentPadding = useContentPadding();
  const params = useLocalSearchParams<{ id: string }>();
  const query = useDocuments();
  const deleteDocument = useDeleteDocument();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  // A deleted document stays on screen until the screen has closed.
  const document = query.data?.find(({ id }) => id === params.id) ?? deleteDocument.variables;
  if (!document) {
    return <MissingRecordScreen title={t("title")} query={query} notFoundTitle={t("notFound")} />;
  }

  function closeScreen() {
    setIsDeleteSheetOpen(false);
    navigateBack();
  }

  return (
    <Screen>
      <ScreenHeader
        title={t(`types.${document.type}`)}
        subtitle={t("addedOn", { date: formatDate(document.addedAtMs) })}
      >
        <IconButton
          color="onSurface"
          icon={Trash}
          accessibilityLabel={t("common:delete")}
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      </ScreenHeader>
      <ZoomableView>
        <DocumentPhoto document={document} variant="full" />
      </ZoomableView>
      <View className="items-center" style={contentPadding}>
        <Chip icon={Smartphone} tone="onSurfaceVariant" label={t("localOnly.title")} />
      </View>
      {isDeleteSheetOpen && (
        <ConfirmSheet
          title={t("delete.title")}
          message={t("delete.message")}
          confirmLabel={t("delete.confirm")}
          onConfirm={() => deleteDocument.mutate(document, { onSuccess: closeScreen })}
          onCancel={() => setIsDeleteSheetOpen(false)}
          mutation={deleteDocument}
        />
      )}
    </Screen>
  );
}
