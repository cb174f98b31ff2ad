import { LEGAL_TEXTS } from "@kickwatt/core/legal/legalTexts";
import { LANGUAGES } from "@kickwatt/core/schemas/auth";
import { useTranslation } from "react-i18next";

export function useLegalTexts() {
  const { i18n } = useTranslation();
  return LEGAL_TEXTS[LANGUAGES.find((language) => language === i18n.language) ?? "en"];
}
