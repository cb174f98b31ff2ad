import { LegalDocument } from "../components/LegalDocument";
import { LegalPage } from "../components/LegalPage";
import { useLegalTexts } from "../useLegalTexts";

export function TermsScreen() {
  const { title } = useLegalTexts().terms;
  return (
    <LegalPage title={title}>
      <LegalDocument name="terms" />
    </LegalPage>
  );
}
