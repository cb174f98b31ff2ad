import type { MaintenanceStatus } from "@kickwatt/core/maintenance/maintenanceStatus";
import type { MaintenanceItem } from "@kickwatt/core/schemas/maintenance";
import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { Button } from "../../../../components/Button";
import { Card } from "../../../../components/Card";
import { Chip } from "../../../../components/Chip";
import { HexagonIcon } from "../../../../components/HexagonIcon";
import { ProgressBar } from "../../../../components/ProgressBar";
import { showErrorToast, showToast } from "../../../../components/showToast";
import { useHaptics } from "../../../../services/useHaptics";
import { useTheme } from "../../../../theme/useTheme";
import { useMarkItemDone } from "../api/maintenanceItems";
import { useMaintenanceTexts } from "../hooks/useMaintenanceTexts";
import { getKindIcon } from "./kindIcons";
import { MaintenanceItemDetails } from "./MaintenanceItemDetails";
import { UndoDoneRow } from "./UndoDoneRow";

interface MaintenanceItemCardProps {
  item: MaintenanceItem;
  status: MaintenanceStatus;
  isReadOnly: boolean;
}

/** An item's progress. A tap expands its details, and a due item offers "Mark as done" without one. */
export function MaintenanceItemCard({ item, status, isReadOnly }: MaintenanceItemCardProps) {
  const { t } = useTranslation("maintenance");
  const { colors } = useTheme();
  const { getItemName, formatInterval, formatRemaining } = useMaintenanceTexts();
  const playHaptic = useHaptics();
  const markDone = useMarkItemDone(item.id);
  const [isExpanded, setIsExpanded] = useState(false);

  const name = getItemName(item);
  // No-break spaces keep a line break from separating a number from its unit.
  const summary = `${formatInterval(item)} · ${formatRemaining(status).replaceAll(" ", "\u00a0")}`;
  const tone = status.isDue ? "warning" : "primary";
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  function confirmDone() {
    setIsExpanded(false);
    playHaptic("success");
    showToast(t("item.markedDone", { name }));
  }

  return (
    <Card className="gap-3">
      <Pressable
        role="button"
        aria-label={`${name}, ${summary}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="flex-row items-center gap-3 active:opacity-60"
      >
        <HexagonIcon icon={getKindIcon(item.kind)} tone={tone} size={44} />
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <AppText variant="strong" className="flex-1">
              {name}
            </AppText>
            {status.isDue && <Chip tone="warning" label={t("item.due")} />}
            <Chevron size={18} color={colors.onSurfaceVariant} />
          </View>
          <AppText variant="caption" className="mb-2">
            {summary}
          </AppText>
          <ProgressBar fraction={status.elapsedFraction} tone={tone} />
        </View>
      </Pressable>

      {isExpanded && <MaintenanceItemDetails item={item} isReadOnly={isReadOnly} />}
      {(status.isDue || isExpanded) && !isReadOnly && (
        <Button
          variant={status.isDue ? "primary" : "secondary"}
          icon={Check}
          label={t("item.markDone")}
          onPress={() => markDone.mutate(undefined, { onSuccess: confirmDone, onError: showErrorToast })}
          isLoading={markDone.isPending}
        />
      )}
      {!isReadOnly && <UndoDoneRow item={item} />}
    </Card>
  );
}
