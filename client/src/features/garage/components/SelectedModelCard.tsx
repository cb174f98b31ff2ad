import type { ScooterModel } from "@kickwatt/core/schemas/scooter";
import ScooterIcon from "lucide-react-native/icons/scooter";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/Card";
import { ChipButton } from "../../../components/Chip";
import { ListRow } from "../../../components/ListRow";
import { useTheme } from "../../../theme/useTheme";
import { useScooterNames } from "../hooks/useScooterNames";

export function SelectedModelCard({ model, onChange }: { model: ScooterModel; onChange: () => void }) {
  const { t } = useTranslation("garage");
  const { getModelNames } = useScooterNames();
  const { colors } = useTheme();
  return (
    <Card>
      <ListRow
        leading={<ScooterIcon size={40} color={colors.primary} />}
        {...getModelNames(model)}
        trailing={<ChipButton label={t("changeModel")} onPress={onChange} />}
      />
    </Card>
  );
}
