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
import { useSession } from "../hooks/useSession";

export function SignInScreen() {
  const { t } = useTranslation("auth");
  const session = useSession();
  const signOutReason = session.status === "signedOut" ? session.reason : null;
  return (
    <Screen>
      <ScrollContent>
        <SignInHero />
        {signOutReason === "expired" && <Notice icon={LogIn} tone="warning" message={t("sessionExpired")} />}
        {signOutReason === "accountDeleted" && (
          <Notice icon={CircleCheck} tone="primary" message={t("accountDeleted")} />
        )}
        <DeferredLinkNotice missingStep="signIn" />
        <SignInForm />
        <View>
          <AppText variant="caption" className="text-center">
            {t("newRiderHint")}
          </AppText>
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
