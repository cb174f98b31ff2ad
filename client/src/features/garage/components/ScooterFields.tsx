import { MAX_NICKNAME_LENGTH, MAX_ODOMETER_KM } from "@kickwatt/core/schemas/scooter";
import { METRES_PER_UNIT } from "@kickwatt/core/units/conversions";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField } from "../../../components/FormTextField";
import { useFormatters } from "../../../services/useFormatters";
import type { ScooterFormInput, ScooterFormValues } from "../core/scooterForm";

interface ScooterFieldsProps {
  control: Control<ScooterFormInput, unknown, ScooterFormValues>;
  isNewScooter: boolean;
}

export function ScooterFields({ control, isNewScooter }: ScooterFieldsProps) {
  const { t } = useTranslation("garage");
  const { units, formatDistanceLabel } = useFormatters();
  return (
    <>
      <FormTextField
        control={control}
        name="nickname"
        label={t("nickname.label")}
        placeholder={t("nickname.placeholder")}
        invalidMessage={t("nickname.invalid", { max: MAX_NICKNAME_LENGTH })}
      />
      <FormTextField
        control={control}
        name="odometerStartKm"
        label={t("odometer.label")}
        hint={t(isNewScooter ? "odometer.hint" : "odometer.editHint")}
        invalidMessage={t("odometer.invalid", {
          max: formatDistanceLabel(MAX_ODOMETER_KM * METRES_PER_UNIT.km),
        })}
        placeholder="0"
        unit={units}
        inputMode="decimal"
      />
    </>
  );
}
