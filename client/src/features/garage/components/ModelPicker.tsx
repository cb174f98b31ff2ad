import type { ScooterModel } from "@kickwatt/core/schemas/scooter";
import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { QueryContent } from "../../../components/QueryContent";
import { SearchField } from "../../../components/SearchField";
import { SectionHeader } from "../../../components/SectionHeader";
import { Skeleton } from "../../../components/Skeleton";
import { useScooterModels } from "../api/scooters";
import { listSpeedClassModels, type Brand } from "../core/catalogue";
import { createModelSearch } from "../core/searchModels";
import { BrandList } from "./BrandList";
import { ModelList, ModelRow } from "./ModelList";

interface CatalogueProps {
  catalogue: ScooterModel[];
  onSelect: (model: ScooterModel) => void;
}

function BrandBrowser({ catalogue, onSelect }: CatalogueProps) {
  const { t } = useTranslation("garage");
  const [brand, setBrand] = useState<Brand | null>(null);
  if (!brand) return <BrandList models={catalogue} onSelect={setBrand} />;

  const action = { label: t("search.allBrands"), onPress: () => setBrand(null) };
  return (
    <ModelList
      models={brand.models}
      header={<SectionHeader title={brand.name} action={action} />}
      onSelect={onSelect}
    />
  );
}

function SpeedClassRows({ catalogue, onSelect }: CatalogueProps) {
  const { t } = useTranslation("garage");
  return (
    <>
      <AppText variant="caption" className="pb-3 pt-5">
        {t("search.pickSpeedClass")}
      </AppText>
      {listSpeedClassModels(catalogue).map((model) => (
        <ModelRow key={model.id} model={model} onSelect={onSelect} />
      ))}
    </>
  );
}

function SearchResults({ catalogue, query, onSelect }: CatalogueProps & { query: string }) {
  const { t } = useTranslation("garage");
  const searchModels = useMemo(() => createModelSearch(catalogue), [catalogue]);
  const { models, isExact } = useMemo(() => searchModels(query), [searchModels, query]);

  if (models.length === 0) {
    const header = <AppText variant="caption">{t("search.noResults")}</AppText>;
    return <ModelList models={listSpeedClassModels(catalogue)} header={header} onSelect={onSelect} />;
  }
  const caption = isExact ? t("search.modelCount", { count: models.length }) : t("search.nearestModels");
  return (
    <ModelList
      key={query}
      models={models}
      header={<AppText variant="caption">{caption}</AppText>}
      footer={<SpeedClassRows catalogue={catalogue} onSelect={onSelect} />}
      onSelect={onSelect}
    />
  );
}

export function ModelPicker({ onSelect }: Pick<CatalogueProps, "onSelect">) {
  const { t } = useTranslation("garage");
  const modelsQuery = useScooterModels();
  const [text, setText] = useState("");
  const query = useDeferredValue(text.trim());

  return (
    <View className="flex-1 gap-3 px-4 pt-4">
      <SearchField
        label={t("search.label")}
        placeholder={t("search.placeholder")}
        value={text}
        onChangeText={setText}
      />
      <QueryContent query={modelsQuery} skeleton={<Skeleton heights={[28, 136, 136, 136]} />}>
        {(catalogue) => (
          <View className="-mx-4 -mt-1 flex-1">
            {query === "" ? (
              <BrandBrowser catalogue={catalogue} onSelect={onSelect} />
            ) : (
              <SearchResults catalogue={catalogue} query={query} onSelect={onSelect} />
            )}
          </View>
        )}
      </QueryContent>
    </View>
  );
}
