import type { Scooter, ScooterModel } from "@kickwatt/core/schemas/scooter";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../../services/useFormatters";
import { GENERIC_BRAND } from "../core/catalogue";

const GENERIC_NAME_PATTERN = new RegExp(`^${GENERIC_BRAND} Up to (\\d+) km/h$`);

interface DisplayNames {
  title: string;
  subtitle: string;
}

/** Names of scooters and models. A speed class has no proper name, so it follows the rider's language and units. */
export function useScooterNames() {
  const { t } = useTranslation("garage");
  const { formatSpeedLabel } = useFormatters();

  return useMemo(() => {
    /** The model above the brand. */
    function getModelNames({ brand, model, ratedTopSpeedKmh }: ScooterModel): DisplayNames {
      if (brand !== GENERIC_BRAND) return { title: model, subtitle: brand };
      const speed = formatSpeedLabel(ratedTopSpeedKmh, 0);
      return { title: t("genericModel.name", { speed }), subtitle: t("genericModel.brand") };
    }

    /** The nickname above the model, or without a nickname the model above the brand. */
    function getScooterNames({ nickname, model }: Scooter): DisplayNames {
      const modelNames = getModelNames(model);
      return nickname ? { title: nickname, subtitle: modelNames.title } : modelNames;
    }

    /** Takes a name in the API's form, "brand model". */
    function formatModelName(scooterModelName: string): string {
      const speedKmh = GENERIC_NAME_PATTERN.exec(scooterModelName)?.[1];
      if (!speedKmh) return scooterModelName;
      return t("genericModel.fullName", { speed: formatSpeedLabel(Number(speedKmh), 0) });
    }

    return { getModelNames, getScooterNames, formatModelName };
  }, [t, formatSpeedLabel]);
}
