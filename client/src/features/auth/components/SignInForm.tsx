import { zodResolver } from "@hookform/resolvers/zod";
import { passwordSignInRequestSchema } from "@kickwatt/core/schemas/auth";
import { router } from "expo-router";
import Mail from "lucide-react-native/icons/mail";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { FormTextField } from "../../../components/FormTextField";
import { useSendSignInMail, useSignIn } from "../api/signIn";
import { useSessionManager } from "../hooks/useSession";

function openCheckMail(email: string): void {
  router.push({ pathname: "/check-mail", params: { email } });
}

export function SignInForm() {
  const { t } = useTranslation("auth");
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const { progress } = useSessionManager();
  const [requestedEmail] = useState(() => progress.getRequestedEmail());
  const form = useForm({
    resolver: zodResolver(passwordSignInRequestSchema),
    defaultValues: { email: requestedEmail ?? "", password: "" },
  });
  const sendMail = useSendSignInMail();
  const signIn = useSignIn();
  // A loading button is disabled, but the keyboard's return key still submits.
  const isRequestPending = sendMail.isPending || signIn.isPending;

  // Returns to the code entry after a restart.
  useEffect(() => {
    if (requestedEmail !== null) openCheckMail(requestedEmail);
  }, [requestedEmail]);

  async function submitEmail() {
    if (isRequestPending) return;
    signIn.reset();
    if (!(await form.trigger("email"))) return;
    const email = form.getValues("email").trim();
    sendMail.mutate(email, { onSuccess: () => openCheckMail(email) });
  }

  const submitPassword = form.handleSubmit((credentials) => {
    if (isRequestPending) return;
    sendMail.reset();
    signIn.mutate(credentials);
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label={t("email")}
        placeholder={t("emailPlaceholder")}
        invalidMessage={t("emailInvalid")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={isPasswordShown ? undefined : submitEmail}
      />
      {isPasswordShown && (
        <FormTextField
          control={form.control}
          name="password"
          label={t("password")}
          invalidMessage={t("passwordInvalid")}
          secureTextEntry
          autoComplete="current-password"
          autoCapitalize="none"
          onSubmitEditing={() => submitPassword()}
        />
      )}
      <ErrorNotice error={sendMail.error ?? signIn.error} />
      {isPasswordShown ? (
        <>
          <Button label={t("signIn")} onPress={submitPassword} isLoading={signIn.isPending} />
          <Button
            variant="text"
            label={t("forgotPassword")}
            onPress={submitEmail}
            isLoading={sendMail.isPending}
          />
        </>
      ) : (
        <>
          <Button icon={Mail} label={t("sendLink")} onPress={submitEmail} isLoading={sendMail.isPending} />
          <Button variant="secondary" label={t("usePassword")} onPress={() => setIsPasswordShown(true)} />
        </>
      )}
    </>
  );
}
