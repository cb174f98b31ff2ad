import Route from "lucide-react-native/icons/route";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/EmptyState";
import { useStartRideAction } from "../../recording/hooks/useStartRideAction";
import { useHasEverRidden } from "../hooks/useHasEverRidden";
import { HistoryWindowNote } from "./HistoryWindowNote";

export function NoRidesState() {
  const { t } = useTranslation("rides");
  const hasEverRidden = useHasEverRidden();
  const startAction = useStartRideAction();
  return (
    <>
      <EmptyState
        icon={Route}
        title={t("empty.title")}
        message={t("empty.message")}
        action={{ ...startAction, label: t("list.start") }}
      />
      <HistoryWindowNote hasUpsell={hasEverRidden} />
    </>
  );
}
