import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { ChipButton } from "../../../components/Chip";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { Sheet } from "../../../components/Sheet";
import { useShareWithFollowers } from "../../follows/api/follows";

/** Says why a private rider's ride gets no volts, and offers the "followers" visibility. */
export function PrivateProfileNote() {
  const { t } = useTranslation(["volts", "common"]);
  const mutation = useShareWithFollowers();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <View className="items-start">
      <AppText variant="caption">{t("unseen.private")}</AppText>
      <ChipButton icon={Users} label={t("share.action")} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Sheet title={t("share.title")} onClose={() => setIsConfirming(false)}>
          <AppText color="onSurfaceVariant">{t("share.message")}</AppText>
          <ErrorNotice error={mutation.error} />
          <Button
            icon={Users}
            label={t("share.confirm")}
            isLoading={mutation.isPending}
            onPress={() => mutation.mutate(undefined, { onSuccess: () => setIsConfirming(false) })}
          />
          <Button variant="secondary" label={t("common:cancel")} onPress={() => setIsConfirming(false)} />
        </Sheet>
      )}
    </View>
  );
}
