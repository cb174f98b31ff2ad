import type { Scooter } from "@kickwatt/core/schemas/scooter";
import type { LucideIcon } from "lucide-react-native";
import Ban from "lucide-react-native/icons/ban";
import Check from "lucide-react-native/icons/check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Lock from "lucide-react-native/icons/lock";
import Nfc from "lucide-react-native/icons/nfc";
import PowerOff from "lucide-react-native/icons/power-off";
import Shrink from "lucide-react-native/icons/shrink";
import Unlink from "lucide-react-native/icons/unlink";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../../components/Button";
import { EmptyState } from "../../../../components/EmptyState";
import { Notice } from "../../../../components/Notice";
import { Sheet } from "../../../../components/Sheet";
import { showErrorToast } from "../../../../components/showToast";
import { useServices } from "../../../../services/useServices";
import type { ColorToken } from "../../../../theme/tokens";
import { useScooterNames } from "../../hooks/useScooterNames";
import { useWriteSticker, type StickerState } from "../hooks/useWriteSticker";

const STATE_APPEARANCES: Record<StickerState, { icon: LucideIcon; tone: ColorToken }> = {
  waiting: { icon: Nfc, tone: "primary" },
  written: { icon: Check, tone: "primary" },
  cancelled: { icon: Nfc, tone: "onSurfaceVariant" },
  nfcOff: { icon: PowerOff, tone: "warning" },
  readOnly: { icon: Lock, tone: "warning" },
  tooSmall: { icon: Shrink, tone: "warning" },
  unsupported: { icon: Ban, tone: "warning" },
  interrupted: { icon: Unlink, tone: "warning" },
};

interface WriteStickerProps {
  scooter: Scooter;
  onClose: () => void;
}

/** Writes a sticker, as a step inside an open Sheet. */
export function WriteStickerStep({ scooter, onClose }: WriteStickerProps) {
  const { t } = useTranslation(["entryPoints", "common"]);
  const { getScooterNames } = useScooterNames();
  const { nfc } = useServices();
  const { state, writeSticker, tagIdUpdate } = useWriteSticker(scooter.id);
  const name = getScooterNames(scooter).title;
  const hasFailed = state !== "waiting" && state !== "written";

  return (
    <>
      <View aria-live="polite" className="-my-6">
        <EmptyState
          {...STATE_APPEARANCES[state]}
          title={t(`sticker.${state}.title`)}
          message={t(`sticker.${state}.message`, { name })}
        />
      </View>
      {tagIdUpdate.isError && (
        <Notice
          icon={CloudOff}
          tone="warning"
          message={t("sticker.notSaved")}
          action={{ label: t("common:retry"), onPress: () => tagIdUpdate.mutate(tagIdUpdate.variables) }}
        />
      )}
      {state === "nfcOff" && (
        <Button label={t("sticker.openSettings")} onPress={() => nfc.openSettings().catch(showErrorToast)} />
      )}
      {hasFailed && (
        <Button
          variant={state === "nfcOff" ? "secondary" : "primary"}
          label={t("sticker.tryAgain")}
          onPress={writeSticker}
        />
      )}
      {state === "written" ? (
        <Button label={t("common:done")} onPress={onClose} />
      ) : (
        <Button variant="secondary" label={t("common:cancel")} onPress={onClose} />
      )}
    </>
  );
}

export function WriteStickerSheet({ scooter, onClose }: WriteStickerProps) {
  const { t } = useTranslation("entryPoints");
  const name = useScooterNames().getScooterNames(scooter).title;
  return (
    <Sheet title={t("sticker.title", { name })} onClose={onClose}>
      <WriteStickerStep scooter={scooter} onClose={onClose} />
    </Sheet>
  );
}
