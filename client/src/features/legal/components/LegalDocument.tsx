import Scale from "lucide-react-native/icons/scale";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Notice } from "../../../components/Notice";

const DOCUMENT_ICONS = { terms: Scale, privacy: ShieldCheck };
const READING_LINE_HEIGHT = 23;

export type LegalDocumentName = keyof typeof DOCUMENT_ICONS;

export function LegalDocument({ name }: { name: LegalDocumentName }) {
  const { t } = useTranslation("legal");
  return (
    <View className="w-full max-w-2xl gap-6 self-center">
      <Notice
        icon={DOCUMENT_ICONS[name]}
        tone="primary"
        title={t("summaryTitle")}
        message={t(`${name}.summary`)}
      />
      {t(`${name}.sections`, { returnObjects: true }).map(({ title, paragraphs }) => (
        <View key={title} className="gap-2">
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {paragraphs.map((paragraph) => (
            <AppText
              key={paragraph}
              color="onSurfaceVariant"
              selectable
              style={{ lineHeight: READING_LINE_HEIGHT }}
            >
              {paragraph}
            </AppText>
          ))}
        </View>
      ))}
      <AppText variant="caption">{t(`${name}.lastUpdated`)}</AppText>
    </View>
  );
}
