import type { Scooter } from "@kickwatt/core/schemas/scooter";
import FolderLock from "lucide-react-native/icons/folder-lock";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useTranslation } from "react-i18next";
import { ErrorState } from "../../../../components/ErrorState";
import { Notice } from "../../../../components/Notice";
import { ScrollContent } from "../../../../components/ScrollContent";
import { Skeleton } from "../../../../components/Skeleton";
import { ProUpsell } from "../../../../services/pro/ProUpsell";
import { useIsPro } from "../../../../services/pro/useIsPro";
import { useDocuments } from "../api/documents";
import { DOCUMENT_TYPES } from "../core/localDocument";
import { DocumentTypeCard } from "./DocumentTypeCard";

/** Not a QueryContent, whose offline notice does not apply to data on the phone. */
function DocumentList({ scooterId }: { scooterId: string }) {
  const query = useDocuments();
  if (query.isPending) return <Skeleton heights={[78, 78, 78]} />;
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;

  return DOCUMENT_TYPES.map((type) => (
    <DocumentTypeCard
      key={type}
      scooterId={scooterId}
      type={type}
      documents={query.data.filter((document) => document.scooterId === scooterId && document.type === type)}
    />
  ));
}

export function DocumentsTab({ scooter }: { scooter: Scooter }) {
  const { t } = useTranslation("documents");
  const isPro = useIsPro();
  return (
    <ScrollContent>
      {!isPro && (
        <ProUpsell
          feature="documents"
          icon={FolderLock}
          title={t("upsell.title")}
          message={t("upsell.message")}
        />
      )}
      <Notice
        icon={Smartphone}
        tone="onSurfaceVariant"
        title={t("localOnly.title")}
        message={t("localOnly.message")}
      />
      <DocumentList scooterId={scooter.id} />
    </ScrollContent>
  );
}
