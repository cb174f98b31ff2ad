import Check from "lucide-react-native/icons/check";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/Button";

interface FinishActionsProps {
  isDiscardFirst: boolean;
  isSaving: boolean;
  onSave: () => void;
  onDiscard: () => void;
  onKeepRiding: () => void;
}

export function FinishActions({
  isDiscardFirst,
  isSaving,
  onSave,
  onDiscard,
  onKeepRiding,
}: FinishActionsProps) {
  const { t } = useTranslation("recording", { keyPrefix: "finishSheet" });
  const saveProps = { label: t("save"), onPress: onSave, isLoading: isSaving };
  const discardProps = { label: t("discard"), onPress: onDiscard, isDisabled: isSaving };
  return (
    <>
      {isDiscardFirst ? (
        <Button variant="danger" size="large" icon={Trash} {...discardProps} />
      ) : (
        <Button size="large" icon={Check} {...saveProps} />
      )}
      <View className="flex-row flex-wrap gap-3">
        {isDiscardFirst ? (
          <Button variant="secondary" size="large" {...saveProps} className="grow" />
        ) : (
          <Button variant="danger" size="large" {...discardProps} className="grow" />
        )}
        <Button
          variant="secondary"
          size="large"
          label={t("keepRiding")}
          onPress={onKeepRiding}
          className="grow"
        />
      </View>
    </>
  );
}
