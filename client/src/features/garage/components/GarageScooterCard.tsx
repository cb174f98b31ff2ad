import type { Scooter } from "@kickwatt/core/schemas/scooter";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Lock from "lucide-react-native/icons/lock";
import Nfc from "lucide-react-native/icons/nfc";
import Wrench from "lucide-react-native/icons/wrench";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Card } from "../../../components/Card";
import { Chip, ChipButton } from "../../../components/Chip";
import { useTheme } from "../../../theme/useTheme";
import { useDueLabel } from "../maintenance/hooks/useDueLabel";
import { useSetting } from "../../../services/settings/useSetting";
import { useScooterNames } from "../hooks/useScooterNames";
import { getScooterPath } from "../core/scooterTabs";
import { useKilometreFormatters } from "../hooks/useKilometreFormatters";
import { useSelectedScooter } from "../hooks/useSelectedScooter";
import { useIsNfcSupported } from "../nfc/api/nfcSupport";
import { WriteStickerSheet } from "../nfc/components/WriteStickerSheet";
import { ScooterSummary } from "./ScooterSummary";

function SelectionChip({ scooter }: { scooter: Scooter }) {
  const { t } = useTranslation("garage");
  const selectedScooter = useSelectedScooter();
  const [, setSelectedScooterId] = useSetting("selectedScooterId");

  if (!scooter.active) return <Chip icon={Lock} tone="onSurfaceVariant" label={t("readOnly.label")} />;
  if (scooter.id === selectedScooter?.id) return <Chip icon={Check} label={t("selection.selected")} />;
  return (
    <ChipButton
      tone="onSurface"
      label={t("selection.select")}
      onPress={() => setSelectedScooterId(scooter.id)}
    />
  );
}

function StickerChip({ scooter }: { scooter: Scooter }) {
  const { t } = useTranslation("garage");
  const name = useScooterNames().getScooterNames(scooter).title;
  const isNfcSupported = useIsNfcSupported();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!scooter.active || !isNfcSupported) return null;

  return (
    <>
      <ChipButton
        icon={Nfc}
        tone="onSurface"
        label={t("sticker.label")}
        accessibilityLabel={t("sticker.writeFor", { name })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <WriteStickerSheet scooter={scooter} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function GarageScooterCard({ scooter }: { scooter: Scooter }) {
  const { getScooterNames } = useScooterNames();
  const { colors } = useTheme();
  const { formatKilometres } = useKilometreFormatters();
  const dueLabel = useDueLabel(scooter);
  const { title, subtitle } = getScooterNames(scooter);

  return (
    <Card>
      <Pressable
        role="button"
        aria-label={[title, subtitle, formatKilometres(scooter.totalDistanceKm), dueLabel]
          .filter(Boolean)
          .join(", ")}
        onPress={() => router.push(getScooterPath(scooter.id))}
        className="flex-row items-center gap-2 active:opacity-60"
      >
        <ScooterSummary scooter={scooter} title={title} subtitle={subtitle}>
          {dueLabel !== null && (
            <View className="items-start pt-1">
              <Chip icon={Wrench} tone="warning" label={dueLabel} />
            </View>
          )}
        </ScooterSummary>
        <ChevronRight size={20} color={colors.onSurfaceVariant} />
      </Pressable>

      <View className="-mb-2 mt-3 flex-row flex-wrap items-center justify-between gap-x-2 border-t border-outline pt-2">
        <View className="min-h-11 justify-center">
          <SelectionChip scooter={scooter} />
        </View>
        <StickerChip scooter={scooter} />
      </View>
    </Card>
  );
}
