import ExternalLink from "lucide-react-native/icons/external-link";
import { useTranslation } from "react-i18next";
import { Linking, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { ChipButton } from "../../../components/Chip";
import { HexagonIcon } from "../../../components/HexagonIcon";
import { showErrorToast } from "../../../components/showToast";
import { LegalPage } from "../components/LegalPage";
import { CREDITS } from "../credits";

export function CreditsScreen() {
  const { t } = useTranslation("legal");
  return (
    <LegalPage title={t("credits.title")}>
      {CREDITS.map(({ name, icon, links }) => (
        <Card key={name} className="gap-2">
          <View className="flex-row items-center gap-2">
            <HexagonIcon icon={icon} size={38} />
            <AppText role="heading" variant="heading" className="flex-1">
              {t(`credits.${name}.title`)}
            </AppText>
          </View>
          <AppText color="onSurfaceVariant">{t(`credits.${name}.text`)}</AppText>
          <View className="-mb-2 flex-row flex-wrap gap-x-2">
            {links.map(({ label, url }) => (
              <ChipButton
                key={url}
                icon={ExternalLink}
                label={label}
                onPress={() => Linking.openURL(url).catch(showErrorToast)}
              />
            ))}
          </View>
        </Card>
      ))}
    </LegalPage>
  );
}
