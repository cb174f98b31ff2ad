import { useMutation } from "@tanstack/react-query";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { useSessionManager } from "../hooks/useSession";

/** Asks what to do with the phone's data when the session ended after a deletion request that got no response. */
export function UnconfirmedDeletionCard() {
  const { t } = useTranslation("auth", { keyPrefix: "unconfirmedDeletion" });
  const session = useSessionManager();
  const { mutate, error, isPending } = useMutation({
    mutationFn: (answer: { shouldDeleteLocalData: boolean }) => session.resolveUnconfirmedDeletion(answer),
  });
  return (
    <Card className="gap-3">
      <AppText role="heading" variant="heading">
        {t("title")}
      </AppText>
      <AppText color="onSurfaceVariant">{t("message")}</AppText>
      <ErrorNotice error={error} />
      <Button
        label={t("keep")}
        onPress={() => mutate({ shouldDeleteLocalData: false })}
        isDisabled={isPending}
      />
      <Button
        variant="danger"
        icon={Trash2}
        label={t("delete")}
        onPress={() => mutate({ shouldDeleteLocalData: true })}
        isDisabled={isPending}
      />
    </Card>
  );
}
