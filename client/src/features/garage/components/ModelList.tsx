import type { ScooterModel } from "@kickwatt/core/schemas/scooter";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View } from "react-native";
import { ListRow } from "../../../components/ListRow";
import { useContentPadding } from "../../../components/useContentPadding";
import { useFormatters } from "../../../services/useFormatters";
import { GENERIC_BRAND } from "../core/catalogue";
import { useScooterNames } from "../hooks/useScooterNames";
import { ScooterArtwork } from "./artwork/ScooterArtwork";

export function ModelRow({
  model,
  onSelect,
}: {
  model: ScooterModel;
  onSelect: (model: ScooterModel) => void;
}) {
  const { formatSpeedLabel } = useFormatters();
  const { title, subtitle } = useScooterNames().getModelNames(model);
  const rating = formatSpeedLabel(model.ratedTopSpeedKmh, 0);
  return (
    <View className="border-t border-outline py-0.5">
      <ListRow
        leading={<ScooterArtwork ratedTopSpeedKmh={model.ratedTopSpeedKmh} size={48} />}
        title={title}
        subtitle={model.brand === GENERIC_BRAND ? subtitle : `${subtitle} · ${rating}`}
        onPress={() => onSelect(model)}
      />
    </View>
  );
}

interface ModelListProps {
  models: ScooterModel[];
  header: ReactElement;
  footer?: ReactElement;
  onSelect: (model: ScooterModel) => void;
}

export function ModelList({ models, header, footer, onSelect }: ModelListProps) {
  const contentPadding = useContentPadding();
  return (
    <FlashList
      data={models}
      keyExtractor={(model) => model.id}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentPadding}
      ListHeaderComponent={<View className="pb-3">{header}</View>}
      ListFooterComponent={footer}
      renderItem={({ item: model }) => <ModelRow model={model} onSelect={onSelect} />}
    />
  );
}
