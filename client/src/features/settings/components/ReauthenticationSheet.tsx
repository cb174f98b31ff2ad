import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { ErrorState } from "../../../components/ErrorState";
import { Sheet } from "../../../components/Sheet";
import { Skeleton } from "../../../components/Skeleton";
import { useProfile } from "../../../services/useRider";
import { useSendSignInMail, useSignIn } from "../../auth/api/signIn";
import { SignInCodeForm } from "../../auth/components/SignInCodeForm";

/** Sends the rider a sign-in mail. Its code renews the session here, and its link does so in SignInLinkScreen. */
export function ReauthenticationSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation("settings");
  const { email } = useProfile();
  const { mutate: sendMail, isSuccess: isMailSent, error: mailError } = useSendSignInMail();
  const signIn = useSignIn();

  useEffect(() => sendMail(email), [sendMail, email]);

  return (
    <Sheet title={t("reauthentication.title")} onClose={onClose}>
      {mailError && <ErrorState error={mailError} onRetry={() => sendMail(email)} />}
      {!mailError && !isMailSent && <Skeleton heights={[42, 112, 52, 52]} />}
      {isMailSent && (
        <>
          <AppText color="onSurfaceVariant">{t("reauthentication.message", { email })}</AppText>
          <SignInCodeForm
            email={email}
            hint={t("reauthentication.hint")}
            submitLabel={t("reauthentication.confirm")}
            onSubmit={(code) => signIn.mutate({ email, code })}
            mutation={signIn}
          />
        </>
      )}
    </Sheet>
  );
}
