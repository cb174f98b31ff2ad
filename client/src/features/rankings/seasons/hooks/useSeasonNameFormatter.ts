import type { Season } from "@kickwatt/core/schemas/season";
import { useTranslation } from "react-i18next";

const DEFAULT_NAMES = ["Spring", "Summer", "Autumn", "Winter"] as const;

/** Translates a name of the form "Winter 2027". Any other name is shown as the curator wrote it. */
export function useSeasonNameFormatter(): (season: Season) => string {
  const { t } = useTranslation("seasons");
  return ({ name }) => {
    const [, word, year] = /^(\w+) (\d{4})$/.exec(name) ?? [];
    const defaultName = DEFAULT_NAMES.find((candidate) => candidate === word);
    return defaultName ? t(`names.${defaultName}`, { year }) : name;
  };
}
