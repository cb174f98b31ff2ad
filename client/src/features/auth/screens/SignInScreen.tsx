import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import LogIn from "lucide-react-native/icons/log-in";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Notice } from "../../../components/Notice";
import { Screen } from "../../../components/Screen";
import { ScrollContent } from "../../../components/ScrollContent";
import { TextLink } from "../../../components/TextLink";
import { DeferredLinkNotice } from "../components/DeferredLinkNotice";
import { SignInForm } from "../components/SignInForm";
import { SignInHero } from "../components/SignInHero";
import { UnconfirmedDeletionCard } from "../components/UnconfirmedDeletionCard";
import { useSession } from "../hooks/useSession";

export function SignInScreen() {
  const { t } = useTranslation("auth");
  const session = useSession();
  const reason = session.status === "signedOut" ? session.reason : null;
  const isDeletionUnconfirmed = reason === "deletionUnconfirmed";
  return (
    <Screen>
      <ScrollContent>
        <SignInHero />
        {reason === "expired" && <Notice icon={LogIn} tone="warning" message={t("sessionExpired")} />}
        {(reason === "accountDeleted" || reason === "localDataDeleted") && (
          <Notice icon={CircleCheck} tone="primary" message={t(reason)} />
        )}
        <DeferredLinkNotice missingStep="signIn" />
        {isDeletionUnconfirmed ? <UnconfirmedDeletionCard /> : <SignInForm />}
        <View>
          {!isDeletionUnconfirmed && (
            <AppText variant="caption" className="text-center">
              {t("newRiderHint")}
            </AppText>
          )}
          <View className="flex-row flex-wrap justify-center">
            <TextLink label={t("terms")} onPress={() => router.push("/terms")} />
            <TextLink label={t("privacy")} onPress={() => router.push("/privacy")} />
            <TextLink label={t("credits")} onPress={() => router.push("/credits")} />
          </View>
        </View>
      </ScrollContent>
    </Screen>
  );
}
