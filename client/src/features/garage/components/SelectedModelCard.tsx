import type { ScooterModel } from "@kickwatt/core/schemas/scooter";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/Card";
import { ChipButton } from "../../../components/Chip";
import { ListRow } from "../../../components/ListRow";
import { useScooterNames } from "../hooks/useScooterNames";
import { ScooterArtwork } from "./artwork/ScooterArtwork";

export function SelectedModelCard({ model, onChange }: { model: ScooterModel; onChange: () => void }) {
  const { t } = useTranslation("garage");
  const { getModelNames } = useScooterNames();
  return (
    <Card className="py-2">
      <ListRow
        leading={<ScooterArtwork ratedTopSpeedKmh={model.ratedTopSpeedKmh} size={64} />}
        {...getModelNames(model)}
        trailing={<ChipButton label={t("changeModel")} onPress={onChange} />}
      />
    </Card>
  );
}
