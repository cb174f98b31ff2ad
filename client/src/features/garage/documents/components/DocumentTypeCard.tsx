import { router } from "expo-router";
import IdCard from "lucide-react-native/icons/id-card";
import Lock from "lucide-react-native/icons/lock";
import Plus from "lucide-react-native/icons/plus";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Card } from "../../../../components/Card";
import { ChipButton } from "../../../../components/Chip";
import { HexagonIcon } from "../../../../components/HexagonIcon";
import { ListRow } from "../../../../components/ListRow";
import { useIsPro } from "../../../../services/pro/useIsPro";
import { openPaywall } from "../../../../services/pro/openPaywall";
import type { DocumentType, LocalDocument } from "../core/localDocument";
import { AddDocumentSheet } from "./AddDocumentSheet";
import { DocumentPhoto } from "./DocumentPhoto";

const TYPE_ICONS = { warranty: ShieldCheck, invoice: ReceiptText, insurance: IdCard };

interface DocumentTypeCardProps {
  scooterId: string;
  type: DocumentType;
  /** The scooter's documents of this type. */
  documents: LocalDocument[];
}

export function DocumentTypeCard({ scooterId, type, documents }: DocumentTypeCardProps) {
  const { t } = useTranslation("documents");
  const isPro = useIsPro();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasDocuments = documents.length > 0;
  const name = t(`types.${type}`);

  return (
    <Card className="py-2.5">
      <ListRow
        leading={
          <HexagonIcon
            icon={TYPE_ICONS[type]}
            tone={hasDocuments ? "primary" : "onSurfaceVariant"}
            size={44}
          />
        }
        title={name}
        subtitle={hasDocuments ? t("photoCount", { count: documents.length }) : t("noPhoto")}
        trailing={
          <ChipButton
            icon={isPro ? Plus : Lock}
            tone={isPro ? "primary" : "volt"}
            label={t("add")}
            accessibilityLabel={t(`addTitles.${type}`)}
            onPress={() => (isPro ? setIsSheetOpen(true) : openPaywall("documents"))}
          />
        }
      />
      {hasDocuments && (
        <View className="flex-row flex-wrap gap-2 py-1.5">
          {documents.map((document, index) => (
            <Pressable
              key={document.id}
              role="button"
              aria-label={t("openPhoto", { name, number: index + 1 })}
              onPress={() => router.push(`/documents/${document.id}`)}
              className="h-28 w-20 overflow-hidden rounded-xl border border-outline active:opacity-70"
            >
              <DocumentPhoto document={document} variant="thumbnail" />
            </Pressable>
          ))}
        </View>
      )}
      {isSheetOpen && (
        <AddDocumentSheet scooterId={scooterId} type={type} onClose={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}
