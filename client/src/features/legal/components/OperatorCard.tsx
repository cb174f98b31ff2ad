import CloudOff from "lucide-react-native/icons/cloud-off";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../../../api/errorMessages";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Notice } from "../../../components/Notice";
import { Skeleton } from "../../../components/Skeleton";
import { useOperator } from "../api/operator";

export function OperatorCard() {
  const { t } = useTranslation();
  const { data: operator, error, refetch } = useOperator();
  if (operator) {
    return (
      <Card className="gap-1">
        {operator.name ? (
          <AppText variant="strong" selectable>
            {operator.name}
          </AppText>
        ) : null}
        {operator.address ? <AppText selectable>{operator.address}</AppText> : null}
        <AppText selectable>{operator.email}</AppText>
      </Card>
    );
  }
  if (!error) return <Skeleton heights={[104]} />;
  return (
    <Notice
      icon={CloudOff}
      tone="warning"
      message={getErrorMessage(error)}
      action={{ label: t("retry"), onPress: refetch }}
    />
  );
}
