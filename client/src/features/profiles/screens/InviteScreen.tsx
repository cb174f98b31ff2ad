import { createProfileLinkPath } from "@kickwatt/core/links/profileLink";
import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import Share2 from "lucide-react-native/icons/share-2";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import QRCode from "react-qr-code";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { showErrorToast, showToast } from "../../../components/showToast";
import { useProfile } from "../../../services/useRider";
import { useServices } from "../../../services/useServices";
import { PALETTES } from "../../../theme/tokens";
import { ProfileCard } from "../components/ProfileCard";

const QR_CODE_SIZE = 168;
/** Scanners need dark modules inside a light margin, whatever the theme. */
const { surface: QR_BACKGROUND_COLOR, onSurface: QR_MODULE_COLOR } = PALETTES.light;

export function InviteScreen() {
  const { t } = useTranslation("profiles");
  const { serverUrl, sharing } = useServices();
  const { handle, visibility } = useProfile();
  const url = `${serverUrl}/${createProfileLinkPath(handle)}`;

  function shareLink() {
    sharing.shareText(`${t("invite.shareMessage", { handle })} ${url}`).catch(showErrorToast);
  }

  function copyLink() {
    setStringAsync(url).then(() => showToast(t("invite.copied")), showErrorToast);
  }

  return (
    <Screen>
      <ScreenHeader title={t("invite.title")} />
      <ScrollContent>
        <ProfileCard handle={handle}>
          <View
            accessible
            role="img"
            aria-label={t("invite.qrCode")}
            className="self-center rounded-control border border-outline p-5"
            style={{ backgroundColor: QR_BACKGROUND_COLOR }}
          >
            <QRCode
              value={url}
              size={QR_CODE_SIZE}
              level="M"
              bgColor={QR_BACKGROUND_COLOR}
              fgColor={QR_MODULE_COLOR}
            />
          </View>
          <AppText variant="caption" className="text-center">
            {t(visibility === "public" ? "invite.publicMessage" : "invite.requestMessage")}
          </AppText>
        </ProfileCard>
        <Button icon={Share2} label={t("invite.share")} onPress={shareLink} />
        <Button variant="secondary" icon={Copy} label={t("invite.copy")} onPress={copyLink} />
      </ScrollContent>
    </Screen>
  );
}
