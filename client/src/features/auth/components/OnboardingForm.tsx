import { zodResolver } from "@hookform/resolvers/zod";
import { createProfileRequestSchema } from "@kickwatt/core/schemas/profile";
import { getLocales } from "expo-localization";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ApiClient } from "../../../api/ApiClient";
import { Button } from "../../../components/Button";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { Notice } from "../../../components/Notice";
import { getRefusedHandle } from "../../profiles/api/profileFields";
import { CityField } from "../../profiles/components/CityField";
import { HandleField } from "../../profiles/components/HandleField";
import { UnitsField } from "../../profiles/components/UnitsField";
import { useCompleteOnboarding } from "../api/onboarding";

const MILE_MEASUREMENT_SYSTEMS = ["us", "uk"];

export function OnboardingForm({ api }: { api: ApiClient }) {
  const { t } = useTranslation(["auth", "common"]);
  const usesMiles = MILE_MEASUREMENT_SYSTEMS.includes(getLocales()[0]?.measurementSystem ?? "");
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createProfileRequestSchema),
    defaultValues: { handle: "", units: usesMiles ? "mi" : "km" },
  });
  const onboarding = useCompleteOnboarding(api);
  const refusedHandle = getRefusedHandle(onboarding);

  return (
    <>
      <Controller
        control={control}
        name="handle"
        render={({ field, fieldState }) => (
          <HandleField
            api={api}
            refusedHandle={refusedHandle}
            value={field.value}
            onChange={field.onChange}
            isInvalid={fieldState.invalid}
          />
        )}
      />
      <Controller
        control={control}
        name="cityId"
        render={({ field, fieldState }) => (
          <CityField api={api} onChange={field.onChange} isInvalid={fieldState.invalid} />
        )}
      />
      <Controller
        control={control}
        name="units"
        render={({ field }) => <UnitsField value={field.value} onChange={field.onChange} />}
      />
      <View className="mt-auto gap-3">
        {/* Above the fields it would push the city results under the keyboard of a small phone. */}
        <Notice icon={ShieldCheck} tone="primary" message={t("onboarding.privacy")} />
        {!refusedHandle && <ErrorNotice error={onboarding.error} />}
        <Button
          label={t("common:continue")}
          onPress={handleSubmit((request) => onboarding.mutate(request))}
          isLoading={onboarding.isPending}
        />
      </View>
    </>
  );
}
