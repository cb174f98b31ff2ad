import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Button } from "../../../components/Button";
import { Sheet } from "../../../components/Sheet";
import { useLegalTexts } from "../useLegalTexts";
import { LegalDocument, type LegalDocumentName } from "./LegalDocument";

/** Shows a document over a modal screen, where iOS would push its route behind the modal. */
export function LegalSheet({ name, onClose }: { name: LegalDocumentName; onClose: () => void }) {
  const { t } = useTranslation();
  const { title } = useLegalTexts()[name];
  return (
    <Sheet title={title} onClose={onClose} hasOwnScroll>
      <ScrollView contentContainerStyle={{ padding: 16, paddingTop: 4 }}>
        <LegalDocument name={name} />
      </ScrollView>
      <Button
        variant="secondary"
        label={t("done")}
        onPress={onClose}
        className="border-t border-outline p-4"
      />
    </Sheet>
  );
}
