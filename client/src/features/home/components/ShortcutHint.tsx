import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Nfc from "lucide-react-native/icons/nfc";
import PanelTopOpen from "lucide-react-native/icons/panel-top-open";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { HexagonIcon } from "../../../components/HexagonIcon";
import { IconButton } from "../../../components/IconButton";
import { ListRow } from "../../../components/ListRow";
import { useSetting } from "../../../services/settings/useSetting";
import { useSelectedScooter } from "../../garage/hooks/useSelectedScooter";
import { useIsNfcSupported } from "../../garage/nfc/api/nfcSupport";
import { WriteStickerSheet } from "../../garage/nfc/components/WriteStickerSheet";
import { useOwnRides } from "../../rides/hooks/useOwnRides";

const SHORTCUT_ICONS = { widget: LayoutGrid, tile: PanelTopOpen, sticker: Nfc };

function ShortcutRow({ kind, onPress }: { kind: keyof typeof SHORTCUT_ICONS; onPress?: () => void }) {
  const { t } = useTranslation("home");
  return (
    <ListRow
      leading={<HexagonIcon icon={SHORTCUT_ICONS[kind]} size={44} />}
      title={t(`shortcuts.${kind}.title`)}
      subtitle={t(`shortcuts.${kind}.message`)}
      onPress={onPress}
    />
  );
}

function StickerRow() {
  const scooter = useSelectedScooter();
  const isNfcSupported = useIsNfcSupported();
  const [isWriting, setIsWriting] = useState(false);
  if (!scooter || !isNfcSupported) return null;
  return (
    <>
      <ShortcutRow kind="sticker" onPress={() => setIsWriting(true)} />
      {isWriting && <WriteStickerSheet scooter={scooter} onClose={() => setIsWriting(false)} />}
    </>
  );
}

/** Introduces this phone's other ways to start a ride, from the first ride until it is dismissed. */
export function ShortcutHint() {
  const { t } = useTranslation("home");
  const [isDismissed, setIsDismissed] = useSetting("isShortcutHintDismissed");
  const hasRidden = useOwnRides().rides.some((ride) => ride.status !== "rejected");
  if (isDismissed || !hasRidden) return null;

  return (
    <Card className="pb-2.5 pt-1.5">
      <View className="-mr-2.5 flex-row items-center gap-2">
        <AppText role="heading" variant="strong" className="flex-1">
          {t("shortcuts.title")}
        </AppText>
        <IconButton
          icon={X}
          accessibilityLabel={t("shortcuts.dismiss")}
          onPress={() => setIsDismissed(true)}
        />
      </View>
      <ShortcutRow kind="widget" />
      {Platform.OS === "android" && <ShortcutRow kind="tile" />}
      <StickerRow />
    </Card>
  );
}
