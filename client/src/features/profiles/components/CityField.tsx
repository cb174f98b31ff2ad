import { MAX_CITY_QUERY_LENGTH, type City } from "@kickwatt/core/schemas/city";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import type { ApiClient } from "../../../api/ApiClient";
import { AppText } from "../../../components/AppText";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { ListRow } from "../../../components/ListRow";
import { TextField } from "../../../components/TextField";
import { useCitySearch } from "../api/profileFields";

interface CityFieldProps {
  api: ApiClient;
  /** The name of the city that is selected at first. */
  initialName?: string;
  /** Receives null while the text is not a selected city. */
  onChange: (cityId: number | null) => void;
  isInvalid: boolean;
}

export function CityField({ api, initialName = "", onChange, isInvalid }: CityFieldProps) {
  const { t } = useTranslation("auth");
  const [{ text, isSearching }, setInput] = useState({ text: initialName, isSearching: false });
  const search = useCitySearch(api, isSearching ? text : "");

  function changeText(nextText: string) {
    setInput({ text: nextText, isSearching: nextText.trim() !== "" });
    onChange(null);
  }

  function selectCity(city: City) {
    setInput({ text: `${city.name}, ${city.countryCode}`, isSearching: false });
    onChange(city.id);
    Keyboard.dismiss();
  }

  return (
    <View className="gap-2">
      <TextField
        label={t("city.label")}
        placeholder={t("city.placeholder")}
        icon={MapPin}
        value={text}
        onChangeText={changeText}
        errorMessage={isInvalid ? t("city.required") : undefined}
        hint={isSearching ? undefined : t("city.hint")}
        maxLength={MAX_CITY_QUERY_LENGTH}
        autoCorrect={false}
      />
      {isSearching && <ErrorNotice error={search.error} />}
      {isSearching && search.data && (
        <View className="rounded-control border border-outline bg-surface px-4 py-1">
          {search.data.items.map((city) => (
            <ListRow
              key={city.id}
              title={city.name}
              subtitle={[city.region, city.countryCode].filter(Boolean).join(", ")}
              onPress={() => selectCity(city)}
            />
          ))}
          {search.data.items.length === 0 && (
            <AppText variant="caption" className="py-3">
              {t("city.noResults")}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}
