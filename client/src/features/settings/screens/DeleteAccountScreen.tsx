import { router } from "expo-router";
import Gauge from "lucide-react-native/icons/gauge";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/EmptyState";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { useIsRideRunning } from "../../recording/hooks/useLiveRide";
import { DeleteAccountForm } from "../components/DeleteAccountForm";

export function DeleteAccountScreen() {
  const { t } = useTranslation("settings");
  const isRideRunning = useIsRideRunning();
  return (
    <Screen>
      <ScreenHeader title={t("deleteAccount.title")} />
      <ScrollContent gap={16}>
        {isRideRunning ? (
          <EmptyState
            icon={Gauge}
            title={t("runningRide.title")}
            message={t("runningRide.beforeDeletion")}
            action={{ label: t("runningRide.action"), onPress: () => router.navigate("/ride") }}
          />
        ) : (
          <DeleteAccountForm />
        )}
      </ScrollContent>
    </Screen>
  );
}
