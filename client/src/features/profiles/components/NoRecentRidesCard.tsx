import Route from "lucide-react-native/icons/route";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/Card";
import { HexagonIcon } from "../../../components/HexagonIcon";
import { ListRow } from "../../../components/ListRow";

export function NoRecentRidesCard() {
  const { t } = useTranslation("profiles");
  return (
    <Card>
      <ListRow
        leading={<HexagonIcon icon={Route} size={48} />}
        title={t("profile.noRidesTitle")}
        subtitle={t("profile.noRidesMessage")}
      />
    </Card>
  );
}
