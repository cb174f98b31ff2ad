import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { navigateBack } from "./navigateBack";
import { Confirmation } from "./ConfirmSheet";
import { Sheet } from "./Sheet";

function DiscardSheet({ onDiscard, onCancel }: { onDiscard: () => void; onCancel: () => void }) {
  const { t } = useTranslation("common", { keyPrefix: "unsavedChanges" });
  const [isClosing, setIsClosing] = useState(false);

  function confirmDiscard() {
    // iOS cannot dismiss the form's modal while the Sheet above it is closing.
    if (Platform.OS === "ios") setIsClosing(true);
    else onDiscard();
  }

  return (
    <Sheet
      title={t("title")}
      onClose={onCancel}
      isVisible={!isClosing}
      onIosDismissed={isClosing ? onDiscard : undefined}
    >
      <Confirmation
        message={t("message")}
        confirmLabel={t("discard")}
        cancelLabel={t("keepEditing")}
        onConfirm={confirmDiscard}
        onCancel={onCancel}
      />
    </Sheet>
  );
}

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  isSaved: boolean;
}

/** Asks before a form screen closes with unsaved changes, and closes the screen once isSaved is true. */
export function UnsavedChangesGuard({ hasChanges, isSaved }: UnsavedChangesGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges && !isSaved, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);

  return (
    blockedAction && (
      <DiscardSheet
        onDiscard={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
