import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { showErrorToast } from "../../../components/showToast";
import { useRecorder } from "../hooks/useRecorder";
import { useTouchLock } from "../hooks/useTouchLock";

/** Replaces the tiles when the rider starts moving during a manual pause. It is no sheet, so the speed stays in view. */
export function ResumePrompt() {
  const { t } = useTranslation("recording", { keyPrefix: "resumePrompt" });
  const recorder = useRecorder();
  const { isLocked } = useTouchLock();
  return (
    <View className="gap-2 rounded-card border border-warning bg-surface p-3">
      <View className="py-2">
        <AppText role="heading" variant="title" className="text-center">
          {t("title")}
        </AppText>
        <AppText variant="caption" className="text-center">
          {t("message")}
        </AppText>
      </View>
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          size="large"
          label={t("decline")}
          onPress={() => recorder.dismissResumeSuggestion()}
          isDisabled={isLocked}
          className="flex-1"
        />
        <Button
          size="large"
          label={t("accept")}
          onPress={() => recorder.setManuallyPaused(false).catch(showErrorToast)}
          isDisabled={isLocked}
          className="flex-1"
        />
      </View>
    </View>
  );
}
