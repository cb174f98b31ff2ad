import { SIGN_IN_LIFETIME_MINUTES } from "@kickwatt/core/schemas/auth";
import { useLocalSearchParams } from "expo-router";
import MailCheck from "lucide-react-native/icons/mail-check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { HexagonIcon } from "../../../components/HexagonIcon";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { useSignIn } from "../api/signIn";
import { DeferredLinkNotice } from "../components/DeferredLinkNotice";
import { SignInCodeForm } from "../components/SignInCodeForm";

export function CheckMailScreen() {
  const { t } = useTranslation("auth");
  const { email } = useLocalSearchParams<{ email: string }>();
  const signIn = useSignIn();

  return (
    <Screen>
      <ScreenHeader title={t("checkMail.title")} />
      <ScrollContent>
        <View className="items-center gap-1 py-4">
          <HexagonIcon icon={MailCheck} size={80} />
          <AppText color="onSurfaceVariant" className="mt-3 text-center">
            {t("checkMail.sentTo")}
          </AppText>
          <AppText variant="heading" maxFontSizeMultiplier={1.1} className="max-w-full text-center">
            {email}
          </AppText>
        </View>
        <SignInCodeForm
          email={email}
          hint={t("checkMail.codeHint", { minutes: SIGN_IN_LIFETIME_MINUTES })}
          submitLabel={t("signIn")}
          onSubmit={(code) => signIn.mutate({ email, code })}
          mutation={signIn}
        />
        <DeferredLinkNotice missingStep="signIn" />
      </ScrollContent>
    </Screen>
  );
}
