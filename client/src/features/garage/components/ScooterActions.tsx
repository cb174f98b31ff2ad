import type { Scooter } from "@kickwatt/core/schemas/scooter";
import { router } from "expo-router";
import Nfc from "lucide-react-native/icons/nfc";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../components/IconButton";
import type { ColorToken } from "../../../theme/tokens";
import { WriteStickerSheet } from "../nfc/components/WriteStickerSheet";
import { useIsNfcSupported } from "../nfc/api/nfcSupport";
import { useScooterNames } from "../hooks/useScooterNames";

/** The buttons that write a sticker and edit the scooter. A read-only scooter has neither. */
export function ScooterActions({ scooter, color }: { scooter: Scooter; color?: ColorToken }) {
  const { t } = useTranslation("garage");
  const { getScooterNames } = useScooterNames();
  const isNfcSupported = useIsNfcSupported();
  const [isStickerSheetOpen, setIsStickerSheetOpen] = useState(false);
  const name = getScooterNames(scooter).title;
  if (!scooter.active) return null;

  return (
    <>
      {isNfcSupported && (
        <IconButton
          icon={Nfc}
          color={color}
          accessibilityLabel={t("writeSticker", { name })}
          onPress={() => setIsStickerSheetOpen(true)}
        />
      )}
      <IconButton
        icon={Pencil}
        color={color}
        accessibilityLabel={t("editScooter", { name })}
        onPress={() => router.push({ pathname: "/edit-scooter", params: { scooterId: scooter.id } })}
      />
      {isStickerSheetOpen && (
        <WriteStickerSheet scooter={scooter} onClose={() => setIsStickerSheetOpen(false)} />
      )}
    </>
  );
}
