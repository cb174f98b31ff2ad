import Route from "lucide-react-native/icons/route";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/EmptyState";
import { useStartRideAction } from "../../recording/hooks/useStartRideAction";
import { useEmptyHistory } from "../hooks/useEmptyHistory";
import { HistoryWindowNote } from "./HistoryWindowNote";

export function NoRidesState() {
  const { t } = useTranslation("rides");
  const { title, hasOlderRides } = useEmptyHistory();
  const startAction = useStartRideAction();
  return (
    <>
      <EmptyState
        icon={Route}
        title={title}
        message={t("empty.message")}
        action={{ ...startAction, label: t("list.start") }}
      />
      <HistoryWindowNote hasUpsell={hasOlderRides} />
    </>
  );
}
