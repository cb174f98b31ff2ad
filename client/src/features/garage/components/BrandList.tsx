import type { ScooterModel } from "@kickwatt/core/schemas/scooter";
import { median } from "d3-array";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Card, PressableCard } from "../../../components/Card";
import { ListRow } from "../../../components/ListRow";
import { ScrollContent } from "../../../components/ScrollContent";
import { SectionHeader } from "../../../components/SectionHeader";
import { listBrands, listSpeedClassModels, selectPopularBrands, type Brand } from "../core/catalogue";
import { ScooterArtwork } from "./artwork/ScooterArtwork";

function BrandTile({ brand: { name, models }, onPress }: { brand: Brand; onPress: () => void }) {
  const { t } = useTranslation("garage");
  const modelCount = t("search.modelCount", { count: models.length });
  return (
    <PressableCard accessibilityLabel={`${name}, ${modelCount}`} onPress={onPress} className="grow basis-2/5">
      <View className="-mx-3 -my-1 items-center">
        <ScooterArtwork ratedTopSpeedKmh={median(models, (model) => model.ratedTopSpeedKmh) ?? 0} size={68} />
        <AppText variant="strong" className="mt-1 text-center">
          {name}
        </AppText>
        <AppText variant="caption">{modelCount}</AppText>
      </View>
    </PressableCard>
  );
}

/** The catalogue before a search: popular brands, the speed classes for an unlisted scooter, and every brand. */
export function BrandList({
  models,
  onSelect,
}: {
  models: ScooterModel[];
  onSelect: (brand: Brand) => void;
}) {
  const { t } = useTranslation("garage");
  const brands = listBrands(models);
  return (
    <ScrollContent>
      <SectionHeader title={t("search.popularBrands")} />
      <View className="flex-row flex-wrap gap-3">
        {selectPopularBrands(brands).map((brand) => (
          <BrandTile key={brand.name} brand={brand} onPress={() => onSelect(brand)} />
        ))}
      </View>
      <SectionHeader
        title={t("search.allBrands")}
        action={{
          label: t("search.notListed"),
          onPress: () => onSelect({ name: t("search.speedClasses"), models: listSpeedClassModels(models) }),
        }}
      />
      <Card className="py-2">
        {brands.map((brand) => (
          <ListRow key={brand.name} title={brand.name} onPress={() => onSelect(brand)} />
        ))}
      </Card>
    </ScrollContent>
  );
}
