import { LegalDocument } from "../components/LegalDocument";
import { LegalPage } from "../components/LegalPage";
import { useLegalTexts } from "../useLegalTexts";

export function PrivacyScreen() {
  const { title } = useLegalTexts().privacy;
  return (
    <LegalPage title={title}>
      <LegalDocument name="privacy" />
    </LegalPage>
  );
}
