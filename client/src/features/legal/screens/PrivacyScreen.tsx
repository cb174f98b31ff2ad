import { useTranslation } from "react-i18next";
import { LegalDocument } from "../components/LegalDocument";
import { LegalPage } from "../components/LegalPage";

export function PrivacyScreen() {
  const { t } = useTranslation("legal");
  return (
    <LegalPage title={t("privacy.title")}>
      <LegalDocument name="privacy" />
    </LegalPage>
  );
}
