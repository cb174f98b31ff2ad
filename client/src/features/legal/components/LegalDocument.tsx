import Scale from "lucide-react-native/icons/scale";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Notice } from "../../../components/Notice";
import { useLegalTexts } from "../useLegalTexts";
import { OperatorCard } from "./OperatorCard";

const DOCUMENT_ICONS = { terms: Scale, privacy: ShieldCheck };
const READING_LINE_HEIGHT = 23;

export type LegalDocumentName = keyof typeof DOCUMENT_ICONS;

export function LegalDocument({ name }: { name: LegalDocumentName }) {
  const texts = useLegalTexts();
  const { summary, sections, lastUpdated } = texts[name];
  return (
    <View className="w-full max-w-2xl gap-6 self-center">
      <Notice icon={DOCUMENT_ICONS[name]} tone="primary" title={texts.summaryTitle} message={summary} />
      {sections.map(({ title, paragraphs }) => (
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
      <View className="gap-2">
        <AppText role="heading" variant="heading">
          {texts.operator.title}
        </AppText>
        <AppText color="onSurfaceVariant" style={{ lineHeight: READING_LINE_HEIGHT }}>
          {texts.operator.intro}
        </AppText>
        <OperatorCard />
      </View>
      <AppText variant="caption">{lastUpdated}</AppText>
    </View>
  );
}
