import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { navigateBack } from "../navigation/navigateBack";
import { ConfirmSheet } from "./ConfirmSheet";

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  isSaved: boolean;
}

/** Asks before a form screen closes with unsaved changes, and closes the screen once isSaved is true. */
export function UnsavedChangesGuard({ hasChanges, isSaved }: UnsavedChangesGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges && !isSaved, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);

  return (
    blockedAction && (
      <ConfirmSheet
        title={t("unsavedChanges.title")}
        message={t("unsavedChanges.message")}
        confirmLabel={t("unsavedChanges.discard")}
        cancelLabel={t("unsavedChanges.keepEditing")}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
