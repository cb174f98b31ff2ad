import { MIN_DISTANCE_M } from "@kickwatt/core/ride/thresholds";
import { MAX_EXCLUDED_RANGE_COUNT } from "@kickwatt/core/schemas/rideUpload";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { Button } from "../../../../components/Button";
import { navigateBack } from "../../../../components/navigateBack";
import { Notice } from "../../../../components/Notice";
import { Sheet } from "../../../../components/Sheet";
import { UnsavedChangesGuard } from "../../../../components/UnsavedChangesGuard";
import { useContentPadding } from "../../../../components/useContentPadding";
import { useFormatters } from "../../../../services/useFormatters";
import { requiresVerification } from "../../../upload/core/rideEdit";
import { useEditRide } from "../hooks/useEditRide";
import type { useRideDraft } from "../hooks/useRideDraft";

/** Saves draft and leaves Edit ride. It asks first if the ride will be verified again. */
export function SaveBar({ rideId, draft }: { rideId: string; draft: ReturnType<typeof useRideDraft> }) {
  const { t } = useTranslation(["rides", "common"]);
  const { formatDistanceLabel, formatShortDistanceLabel } = useFormatters();
  const { paddingBottom } = useContentPadding();
  const editRide = useEditRide(rideId);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasChanges = Object.keys(draft.changes).length > 0;
  const limits = {
    minDistance: formatShortDistanceLabel(MIN_DISTANCE_M),
    maxCount: MAX_EXCLUDED_RANGE_COUNT,
  };

  function saveEdit() {
    setIsConfirming(false);
    editRide.mutate(draft.createEdit());
  }

  function handleSave() {
    if (!hasChanges) navigateBack();
    else if (requiresVerification(draft.changes)) setIsConfirming(true);
    else saveEdit();
  }

  return (
    <View className="gap-2 px-4 pt-2" style={{ paddingBottom }}>
      {draft.error && (
        <Notice icon={CircleAlert} tone="warning" message={t(`edit.error.${draft.error}`, limits)} />
      )}
      <Button
        label={t("edit.save", { distance: formatDistanceLabel(draft.distanceM) })}
        isDisabled={draft.error !== null}
        isLoading={editRide.isPending}
        onPress={handleSave}
      />
      {isConfirming && (
        <Sheet title={t("edit.confirmation.title")} onClose={() => setIsConfirming(false)}>
          <AppText color="onSurfaceVariant" className="mb-1">
            {t("edit.confirmation.message")}
          </AppText>
          <Button label={t("edit.confirmation.confirm")} onPress={saveEdit} />
          <Button
            variant="secondary"
            label={t("common:unsavedChanges.keepEditing")}
            onPress={() => setIsConfirming(false)}
          />
        </Sheet>
      )}
      <UnsavedChangesGuard hasChanges={hasChanges} isSaved={editRide.isSuccess} />
    </View>
  );
}
