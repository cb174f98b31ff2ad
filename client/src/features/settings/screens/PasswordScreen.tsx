import KeyRound from "lucide-react-native/icons/key-round";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/EmptyState";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { navigateBack } from "../../../components/navigateBack";
import { PasswordForm } from "../components/PasswordForm";

export function PasswordScreen() {
  const { t } = useTranslation(["settings", "common"]);
  const [isSaved, setIsSaved] = useState(false);
  return (
    <Screen>
      <ScreenHeader navigation="close" title={t("password.title")} />
      <ScrollContent gap={16}>
        {isSaved ? (
          <EmptyState
            icon={KeyRound}
            title={t("password.savedTitle")}
            message={t("password.savedMessage")}
            action={{ label: t("common:done"), onPress: navigateBack }}
          />
        ) : (
          <PasswordForm onSaved={() => setIsSaved(true)} />
        )}
      </ScrollContent>
    </Screen>
  );
}
