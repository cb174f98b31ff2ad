import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/Notice";
import { openPaywall } from "../../../services/pro/openPaywall";

export function ReadOnlyNotice({ message }: { message: string }) {
  const { t } = useTranslation("garage");
  return (
    <Notice
      icon={Lock}
      tone="volt"
      message={message}
      action={{ label: t("readOnly.action"), onPress: () => openPaywall("multipleScooters") }}
    />
  );
}
