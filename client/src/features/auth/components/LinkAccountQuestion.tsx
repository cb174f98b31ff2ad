import type { LinkAccount } from "@kickwatt/core/schemas/auth";
import Mail from "lucide-react-native/icons/mail";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Avatar } from "../../../components/Avatar";
import { Button } from "../../../components/Button";
import { HexagonIcon } from "../../../components/HexagonIcon";
import { Notice } from "../../../components/Notice";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";

const PICTURE_SIZE = 88;

interface LinkAccountQuestionProps {
  account: LinkAccount;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Names the account of a link that this phone did not request. Its sender would receive the rides recorded here. */
export function LinkAccountQuestion({
  account: { email, handle },
  onConfirm,
  onCancel,
}: LinkAccountQuestionProps) {
  const { t } = useTranslation("auth", { keyPrefix: "link.question" });
  return (
    <>
      <ScreenHeader navigation="none" title={t("title")} leading={<HexagonIcon size={34} />} />
      <ScrollContent>
        <View className="grow items-center justify-center gap-1 py-4">
          {handle ? (
            <Avatar handle={handle} size={PICTURE_SIZE} />
          ) : (
            <HexagonIcon icon={Mail} size={PICTURE_SIZE} />
          )}
          <AppText variant="heading" className="mt-3 max-w-full text-center">
            {email}
          </AppText>
          <AppText color="onSurfaceVariant" className="text-center">
            {handle ? `@${handle}` : t("newAccount")}
          </AppText>
        </View>
        <Notice icon={ShieldAlert} tone="warning" message={t("message")} />
        <Button label={t("confirm")} onPress={onConfirm} />
        <Button variant="secondary" label={t("cancel")} onPress={onCancel} />
      </ScrollContent>
    </>
  );
}
