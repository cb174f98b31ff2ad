import type { ServiceEntry } from "@kickwatt/core/schemas/serviceEntry";
import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash-2";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { Card } from "../../../../components/Card";
import { IconButton } from "../../../../components/IconButton";
import { useFormatters } from "../../../../services/useFormatters";
import { useTheme } from "../../../../theme/useTheme";
import { useMaintenanceTexts } from "../hooks/useMaintenanceTexts";
import { getKindIcon } from "./kindIcons";

interface ServiceEntryCardProps {
  entry: ServiceEntry;
  isReadOnly: boolean;
  onDelete: () => void;
}

export function ServiceEntryCard({ entry, isReadOnly, onDelete }: ServiceEntryCardProps) {
  const { t } = useTranslation("maintenance");
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const { getKindName, formatCost } = useMaintenanceTexts();
  const { id: entryId, scooterId, costCents, currency, note } = entry;
  const name = getKindName(entry.kind);
  const date = formatDate(entry.date);
  const Icon = getKindIcon(entry.kind);

  return (
    <Card className="gap-1 py-3">
      <View className="flex-row items-center gap-3">
        <Icon size={28} color={colors.onSurfaceVariant} />
        <View className="flex-1">
          <AppText variant="strong">{name}</AppText>
          <AppText variant="caption">
            {date}
            {costCents !== null && currency !== null && (
              <AppText variant="label">{` · ${formatCost(costCents, currency)}`}</AppText>
            )}
          </AppText>
        </View>
        <View className="-mr-2.5 flex-row">
          {!isReadOnly && (
            <IconButton
              icon={Pencil}
              accessibilityLabel={t("log.editEntry", { name, date })}
              onPress={() => router.push({ pathname: "/service-entry", params: { scooterId, entryId } })}
            />
          )}
          <IconButton
            icon={Trash}
            accessibilityLabel={t("log.deleteEntry", { name, date })}
            onPress={onDelete}
          />
        </View>
      </View>
      {note !== "" && (
        <AppText variant="caption" color="onSurface" className="pb-1 pl-10">
          {note}
        </AppText>
      )}
    </Card>
  );
}
