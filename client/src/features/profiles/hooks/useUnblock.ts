import { useTranslation } from "react-i18next";
import { showErrorToast, showToast } from "../../../components/showToast";
import { useSetBlock } from "../api/moderation";

export function useUnblock({ id, handle }: { id: string; handle: string }) {
  const { t } = useTranslation("profiles");
  const mutation = useSetBlock(id);
  return {
    isSaving: mutation.isPending,
    unblockRider: () =>
      void mutation.mutateAsync(false).then(() => showToast(t("unblock.done", { handle })), showErrorToast),
  };
}
