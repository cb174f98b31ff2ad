import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { ChipButton } from "../../../components/Chip";
import { showErrorToast, showToast } from "../../../components/showToast";
import { useProfile } from "../../../services/useRider";
import { useInviteAction } from "../hooks/useInviteAction";
import { ProfileCard } from "./ProfileCard";

/** Shows the handle that friends search for, and offers an invitation. */
export function OwnHandleCard() {
  const { t } = useTranslation("profiles");
  const { handle } = useProfile();
  const inviteAction = useInviteAction();

  function copyHandle() {
    setStringAsync(`@${handle}`).then(() => showToast(t("find.copied")), showErrorToast);
  }

  return (
    <ProfileCard handle={handle}>
      <View className="-my-2 items-center">
        <AppText variant="caption" className="max-w-72 text-center">
          {t("find.ownHandle")}
        </AppText>
        <ChipButton icon={Copy} label={t("find.copy")} onPress={copyHandle} />
      </View>
      <Button {...inviteAction} />
    </ProfileCard>
  );
}
