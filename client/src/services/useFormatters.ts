import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "./useRider";
import { createDateFormatters } from "../format/dates";
import { createQuantityFormatters } from "../format/quantities";

/** Formatters for the signed-in rider's units and the current language. */
export function useFormatters() {
  const { units } = useProfile();
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  return useMemo(
    () => ({ units, ...createQuantityFormatters(units, language), ...createDateFormatters(language, t) }),
    [units, language, t],
  );
}
