import Play from "lucide-react-native/icons/play";
import Route from "lucide-react-native/icons/route";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/EmptyState";
import { useSelectedScooter } from "../../garage/hooks/useSelectedScooter";
import { useStartRide } from "../../recording/hooks/useStartRide";
import { useHasEverRidden } from "../hooks/useHasEverRidden";
import { HistoryWindowNote } from "./HistoryWindowNote";

export function NoRidesState() {
  const { t } = useTranslation("rides");
  const hasEverRidden = useHasEverRidden();
  const scooter = useSelectedScooter();
  const startRide = useStartRide();
  return (
    <>
      <EmptyState
        icon={Route}
        title={t("empty.title")}
        message={t("empty.message")}
        action={{
          label: t("list.start"),
          icon: Play,
          isIconFilled: true,
          isLoading: startRide.isPending,
          onPress: () => startRide.mutate(scooter?.id ?? null),
        }}
      />
      <HistoryWindowNote hasUpsell={hasEverRidden} />
    </>
  );
}
