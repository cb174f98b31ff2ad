import { router } from "expo-router";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { ListRow } from "../../../components/ListRow";
import { Sheet } from "../../../components/Sheet";
import { ProChip } from "../../../services/pro/ProChip";
import { useIsPro } from "../../../services/pro/useIsPro";
import { SpeedAlertControl } from "./SpeedAlertControl";

export function RideOptionsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation("recording");
  const isPro = useIsPro();

  function openLayoutEditor() {
    onClose();
    router.push("/ride-layout");
  }

  return (
    <Sheet title={t("options")} onClose={onClose}>
      <SpeedAlertControl />
      <ListRow
        icon={LayoutGrid}
        title={t("layout.open")}
        subtitle={t("layout.summary")}
        accessory={isPro ? undefined : <ProChip />}
        onPress={openLayoutEditor}
      />
      <Button variant="secondary" size="large" label={t("done", { ns: "common" })} onPress={onClose} />
    </Sheet>
  );
}
