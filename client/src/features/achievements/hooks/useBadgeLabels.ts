import { useTranslation } from "react-i18next";
import { useProfile } from "../../../services/useRider";
import { createBadgeLabels } from "../core/badgeLabels";

export function useBadgeLabels() {
  const { t, i18n } = useTranslation("achievements");
  return createBadgeLabels(t, useProfile().units, i18n.language);
}
