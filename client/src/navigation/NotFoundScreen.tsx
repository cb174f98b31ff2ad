import { router } from "expo-router";
import Signpost from "lucide-react-native/icons/signpost";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../components/EmptyState";
import { Screen } from "../components/Screen";
import { useEntryPath } from "../features/auth/hooks/useEntryPath";

export function NotFoundScreen() {
  const { t } = useTranslation();
  const entryPath = useEntryPath();
  return (
    <Screen>
      <EmptyState
        icon={Signpost}
        title={t("notFound.title")}
        action={{ label: t("notFound.action"), onPress: () => router.dismissTo(entryPath) }}
      />
    </Screen>
  );
}
