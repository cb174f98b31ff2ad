import { SIGN_IN_CODE_LENGTH, SIGN_IN_LIFETIME_MINUTES } from "@kickwatt/core/schemas/auth";
import { useLocalSearchParams } from "expo-router";
import MailCheck from "lucide-react-native/icons/mail-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getErrorMessage } from "../../../api/errorMessages";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { HexagonIcon } from "../../../components/HexagonIcon";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { showErrorToast, showToast } from "../../../components/showToast";
import { TextField } from "../../../components/TextField";
import { FONT_FAMILIES } from "../../../theme/tokens";
import { useSendSignInMail, useSignIn } from "../api/signIn";

export function CheckMailScreen() {
  const { t } = useTranslation("auth");
  const { email } = useLocalSearchParams<{ email: string }>();
  const [code, setCode] = useState("");
  const signIn = useSignIn();
  const sendMail = useSendSignInMail();

  function changeCode(text: string) {
    const digits = text.replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    if (digits.length === SIGN_IN_CODE_LENGTH) signIn.mutate({ email, code: digits });
    else signIn.reset();
  }

  function resendMail() {
    sendMail.mutate(email, { onSuccess: () => showToast(t("checkMail.resent")), onError: showErrorToast });
  }

  return (
    <Screen>
      <ScreenHeader title={t("checkMail.title")} />
      <ScrollContent>
        <View className="items-center gap-1 py-4">
          <HexagonIcon icon={MailCheck} size={80} />
          <AppText color="onSurfaceVariant" className="mt-3 text-center">
            {t("checkMail.sentTo")}
          </AppText>
          <AppText variant="heading" className="text-center">
            {email}
          </AppText>
        </View>
        <TextField
          label={t("checkMail.code")}
          hint={t("checkMail.codeHint", { minutes: SIGN_IN_LIFETIME_MINUTES })}
          errorMessage={signIn.error ? getErrorMessage(signIn.error) : undefined}
          value={code}
          onChangeText={changeCode}
          inputMode="numeric"
          autoComplete="one-time-code"
          contentStyle={{
            fontFamily: FONT_FAMILIES.figure,
            fontSize: 28,
            letterSpacing: 10,
            textAlign: "center",
          }}
        />
        <Button
          label={t("signIn")}
          onPress={() => signIn.mutate({ email, code })}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={signIn.isPending}
        />
        <Button
          variant="text"
          label={t("checkMail.resend")}
          onPress={resendMail}
          isLoading={sendMail.isPending}
        />
      </ScrollContent>
    </Screen>
  );
}
