import { useTranslation } from "react-i18next";
import { LegalDocument } from "../components/LegalDocument";
import { LegalPage } from "../components/LegalPage";

export function TermsScreen() {
  const { t } = useTranslation("legal");
  return (
    <LegalPage title={t("terms.title")}>
      <LegalDocument name="terms" />
    </LegalPage>
  );
}
