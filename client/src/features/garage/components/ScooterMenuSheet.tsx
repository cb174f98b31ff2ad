import type { Scooter } from "@kickwatt/core/schemas/scooter";
import { router } from "expo-router";
import Nfc from "lucide-react-native/icons/nfc";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Confirmation } from "../../../components/ConfirmSheet";
import { ListRow } from "../../../components/ListRow";
import { Sheet } from "../../../components/Sheet";
import { useScooterNames } from "../hooks/useScooterNames";
import { useIsNfcSupported } from "../nfc/api/nfcSupport";
import { WriteStickerStep } from "../nfc/components/WriteStickerSheet";

interface ScooterMenuSheetProps {
  scooter: Scooter;
  onRemove: () => void;
  /** The mutation that onRemove starts. */
  removal: { isPending: boolean; error: Error | null };
  onClose: () => void;
}

/** The actions of the Scooter page. A read-only scooter can only be removed. */
export function ScooterMenuSheet({ scooter, onRemove, removal, onClose }: ScooterMenuSheetProps) {
  const { t } = useTranslation(["garage", "entryPoints"]);
  const isNfcSupported = useIsNfcSupported();
  const [step, setStep] = useState<"menu" | "sticker" | "removal">("menu");
  const name = useScooterNames().getScooterNames(scooter).title;
  const titles = {
    menu: name,
    sticker: t("entryPoints:sticker.title", { name }),
    removal: t("remove.title", { name }),
  };

  function openScooterForm() {
    onClose();
    router.push({ pathname: "/edit-scooter", params: { scooterId: scooter.id } });
  }

  return (
    <Sheet title={titles[step]} onClose={onClose}>
      {step === "menu" && (
        <View className="gap-1">
          {scooter.active && (
            <ListRow
              icon={Pencil}
              title={t("editTitle")}
              subtitle={t("menu.editHint")}
              onPress={openScooterForm}
            />
          )}
          {scooter.active && isNfcSupported && (
            <ListRow
              icon={Nfc}
              title={t("sticker.write")}
              subtitle={t("sticker.hint")}
              onPress={() => setStep("sticker")}
            />
          )}
          <ListRow icon={Trash} title={t("remove.action")} onPress={() => setStep("removal")} isDestructive />
        </View>
      )}
      {step === "sticker" && <WriteStickerStep scooter={scooter} onClose={onClose} />}
      {step === "removal" && (
        <Confirmation
          message={t("remove.message")}
          confirmLabel={t("remove.confirm")}
          onConfirm={onRemove}
          onCancel={onClose}
          mutation={removal}
        />
      )}
    </Sheet>
  );
}
