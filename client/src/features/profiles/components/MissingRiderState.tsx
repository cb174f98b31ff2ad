import { router } from "expo-router";
import UserX from "lucide-react-native/icons/user-x";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/EmptyState";

export function MissingRiderState({ message }: { message: string }) {
  const { t } = useTranslation("profiles");
  return (
    <EmptyState
      icon={UserX}
      tone="onSurfaceVariant"
      title={t("profile.notFoundTitle")}
      message={message}
      action={{ label: t("find.title"), onPress: () => router.replace("/find-riders") }}
    />
  );
}
