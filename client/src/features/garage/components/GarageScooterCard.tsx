import type { Scooter } from "@kickwatt/core/schemas/scooter";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Lock from "lucide-react-native/icons/lock";
import Trash from "lucide-react-native/icons/trash-2";
import Wrench from "lucide-react-native/icons/wrench";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Card } from "../../../components/Card";
import { Chip, ChipButton } from "../../../components/Chip";
import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { IconButton } from "../../../components/IconButton";
import { useTheme } from "../../../theme/useTheme";
import { useDueLabel } from "../maintenance/hooks/useDueLabel";
import { useSetting } from "../../../services/settings/useSetting";
import { useRemoveScooter } from "../api/scooters";
import { useScooterNames } from "../hooks/useScooterNames";
import { getScooterPath } from "../core/scooterTabs";
import { useKilometreFormatters } from "../hooks/useKilometreFormatters";
import { useSelectedScooter } from "../hooks/useSelectedScooter";
import { ScooterActions } from "./ScooterActions";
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

function RemoveScooterSheet({ scooter, onClose }: { scooter: Scooter; onClose: () => void }) {
  const { t } = useTranslation("garage");
  const { getScooterNames } = useScooterNames();
  const removeScooter = useRemoveScooter(scooter.id);
  return (
    <ConfirmSheet
      title={t("remove.title", { name: getScooterNames(scooter).title })}
      message={t("remove.message")}
      confirmLabel={t("remove.confirm")}
      onConfirm={() => removeScooter.mutate(undefined, { onSuccess: onClose })}
      onCancel={onClose}
      mutation={removeScooter}
    />
  );
}

export function GarageScooterCard({ scooter }: { scooter: Scooter }) {
  const { t } = useTranslation("garage");
  const { getScooterNames } = useScooterNames();
  const { colors } = useTheme();
  const { formatKilometres } = useKilometreFormatters();
  const dueLabel = useDueLabel(scooter);
  const [isRemoveSheetOpen, setIsRemoveSheetOpen] = useState(false);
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

      <View className="-mb-2 mt-3 flex-row items-center border-t border-outline pt-2">
        <View className="flex-1 items-start">
          <SelectionChip scooter={scooter} />
        </View>
        <View className="-mr-2.5 flex-row">
          <ScooterActions scooter={scooter} color="onSurfaceVariant" />
          <IconButton
            icon={Trash}
            accessibilityLabel={t("remove.action", { name: title })}
            onPress={() => setIsRemoveSheetOpen(true)}
          />
        </View>
      </View>
      {isRemoveSheetOpen && (
        <RemoveScooterSheet scooter={scooter} onClose={() => setIsRemoveSheetOpen(false)} />
      )}
    </Card>
  );
}
