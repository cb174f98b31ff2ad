import { MAX_SPEED_KMH } from "@kickwatt/core/ride/thresholds";
import { MAX_NICKNAME_LENGTH, MAX_ODOMETER_KM } from "@kickwatt/core/schemas/scooter";
import { convertSpeed, METRES_PER_UNIT } from "@kickwatt/core/units/conversions";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField } from "../../../components/FormTextField";
import { SPEED_UNITS } from "../../../format/quantities";
import { useFormatters } from "../../../services/useFormatters";
import type { ScooterFormInput, ScooterFormValues } from "../core/scooterForm";
import { AmountField } from "./AmountField";

interface ScooterFieldsProps {
  control: Control<ScooterFormInput, unknown, ScooterFormValues>;
  ratedTopSpeedKmh: number;
  isNewScooter: boolean;
}

export function ScooterFields({ control, ratedTopSpeedKmh, isNewScooter }: ScooterFieldsProps) {
  const { t } = useTranslation("garage");
  const { units, formatDistanceLabel, formatSpeed, formatSpeedLabel } = useFormatters();
  const ratedSpeed = formatSpeed(ratedTopSpeedKmh, 0).value;
  return (
    <>
      <FormTextField
        control={control}
        name="nickname"
        label={t("nickname.label")}
        placeholder={t("nickname.placeholder")}
        invalidMessage={t("nickname.invalid", { max: MAX_NICKNAME_LENGTH })}
      />
      <AmountField
        control={control}
        name="odometerStartKm"
        label={t("odometer.label")}
        hint={t(isNewScooter ? "odometer.hint" : "odometer.editHint")}
        invalidMessage={t("odometer.invalid", {
          max: formatDistanceLabel(MAX_ODOMETER_KM * METRES_PER_UNIT.km),
        })}
        placeholder="0"
        unit={units}
      />
      {!isNewScooter && ratedTopSpeedKmh < MAX_SPEED_KMH && (
        <AmountField
          control={control}
          name="maxSpeedKmh"
          label={t("maxSpeed.label")}
          hint={t("maxSpeed.hint", { rating: formatSpeedLabel(ratedTopSpeedKmh, 0) })}
          invalidMessage={t("maxSpeed.invalid", {
            min: ratedSpeed,
            max: `${Math.floor(convertSpeed(MAX_SPEED_KMH, units))} ${SPEED_UNITS[units]}`,
          })}
          placeholder={ratedSpeed}
          unit={SPEED_UNITS[units]}
        />
      )}
    </>
  );
}
