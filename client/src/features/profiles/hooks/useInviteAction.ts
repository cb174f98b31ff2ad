import { router } from "expo-router";
import QrCode from "lucide-react-native/icons/qr-code";
import { useTranslation } from "react-i18next";

/** The props of a button that opens "Invite a friend". */
export function useInviteAction() {
  const { t } = useTranslation("profiles");
  return { icon: QrCode, label: t("invite.title"), onPress: () => router.push("/invite") };
}
