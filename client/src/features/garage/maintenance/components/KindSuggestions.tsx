import { STANDARD_KINDS } from "@kickwatt/core/maintenance/defaultIntervals";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { AppText } from "../../../../components/AppText";
import { ChipButton } from "../../../../components/Chip";
import { useMaintenanceItems } from "../api/maintenanceItems";
import { useMaintenanceTexts } from "../hooks/useMaintenanceTexts";
import { getKindIcon } from "./kindIcons";

interface KindSuggestionsProps {
  scooterId: string;
  selectedName: string;
  onSelect: (name: string) => void;
}

/** The names of a scooter's maintenance items. An entry with one of them counts as that item being done. */
export function KindSuggestions({ scooterId, selectedName, onSelect }: KindSuggestionsProps) {
  const { t } = useTranslation("maintenance");
  const { getKindName } = useMaintenanceTexts();
  const customNames = useMaintenanceItems(scooterId).data?.flatMap(({ name }) => name ?? []) ?? [];
  const kinds = [...new Set([...STANDARD_KINDS, ...customNames])];
  const selectedKind = kinds.find(
    (kind) => getKindName(kind).toLowerCase() === selectedName.trim().toLowerCase(),
  );

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={{ marginHorizontal: -16 }}
        contentContainerStyle={{ paddingHorizontal: 16, gap: 8 }}
      >
        {kinds.map((kind) => (
          <ChipButton
            key={kind}
            icon={getKindIcon(kind)}
            tone={kind === selectedKind ? "primary" : "onSurfaceVariant"}
            label={getKindName(kind)}
            onPress={() => onSelect(getKindName(kind))}
          />
        ))}
      </ScrollView>
      {selectedKind !== undefined && (
        <AppText variant="caption" className="mb-2 px-1">
          {t("entryForm.countsAsDone")}
        </AppText>
      )}
    </>
  );
}
