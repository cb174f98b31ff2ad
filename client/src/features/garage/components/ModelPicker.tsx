import type { ScooterModel } from "@kickwatt/core/schemas/scooter";
import { FlashList } from "@shopify/flash-list";
import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { ListRow } from "../../../components/ListRow";
import { QueryContent } from "../../../components/QueryContent";
import { SearchField } from "../../../components/SearchField";
import { Skeleton } from "../../../components/Skeleton";
import { useContentPadding } from "../../../components/useContentPadding";
import { useFormatters } from "../../../services/useFormatters";
import { useScooterModels } from "../api/scooters";
import { listSpeedClassModels } from "../core/catalogue";
import { useScooterNames } from "../hooks/useScooterNames";
import { searchModels } from "../core/searchModels";

function ModelRow({ model, onPress }: { model: ScooterModel; onPress: () => void }) {
  const { getModelNames } = useScooterNames();
  const { formatSpeedLabel } = useFormatters();
  const { title, subtitle } = getModelNames(model);
  return (
    <View className="border-t border-outline py-1">
      <ListRow
        title={title}
        subtitle={`${subtitle} · ${formatSpeedLabel(model.ratedTopSpeedKmh, 0)}`}
        onPress={onPress}
      />
    </View>
  );
}

export function ModelPicker({ onSelect }: { onSelect: (model: ScooterModel) => void }) {
  const { t } = useTranslation("garage");
  const { paddingBottom } = useContentPadding();
  const modelsQuery = useScooterModels();
  const [text, setText] = useState("");
  const query = useDeferredValue(text);
  const matches = useMemo(() => searchModels(modelsQuery.data ?? [], query), [modelsQuery.data, query]);

  return (
    <View className="flex-1 gap-3 px-4 pt-4">
      <SearchField
        label={t("search.label")}
        placeholder={t("search.placeholder")}
        value={text}
        onChangeText={setText}
      />
      <QueryContent query={modelsQuery} skeleton={<Skeleton heights={[52, 52, 52, 52, 52, 52]} />}>
        {(models) => (
          <>
            <AppText variant="caption">
              {matches.length > 0
                ? t("search.resultCount", { count: matches.length })
                : t("search.noResults")}
            </AppText>
            <FlashList
              key={query}
              data={matches.length > 0 ? matches : listSpeedClassModels(models)}
              keyExtractor={(model) => model.id}
              automaticallyAdjustKeyboardInsets
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              contentContainerStyle={{ paddingBottom }}
              renderItem={({ item: model }) => <ModelRow model={model} onPress={() => onSelect(model)} />}
            />
          </>
        )}
      </QueryContent>
    </View>
  );
}
