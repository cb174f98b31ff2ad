import Flag from "lucide-react-native/icons/flag";
import { useTranslation } from "react-i18next";
import { Button, type ButtonProps } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { HexagonIcon } from "../../../components/HexagonIcon";
import { ListRow } from "../../../components/ListRow";

export interface StartActionProps {
  /** The button that starts a ride. */
  startAction: Omit<ButtonProps, "label">;
}

/** Replaces the stats of a rider without cells. */
export function FirstCellCard({ startAction }: StartActionProps) {
  const { t } = useTranslation("territory");
  return (
    <Card className="gap-2 pt-2.5">
      <ListRow
        leading={<HexagonIcon icon={Flag} size={48} />}
        title={t("empty.title")}
        subtitle={t("empty.message")}
      />
      <Button {...startAction} label={t("empty.action")} />
    </Card>
  );
}
