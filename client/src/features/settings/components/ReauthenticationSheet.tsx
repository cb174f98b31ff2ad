import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { ErrorState } from "../../../components/ErrorState";
import { Sheet } from "../../../components/Sheet";
import { Skeleton } from "../../../components/Skeleton";
import { useProfile } from "../../../services/useRider";
import { useSendSignInMail } from "../../auth/api/signIn";
import { SignInCodeForm } from "../../auth/components/SignInCodeForm";
import { useReauthenticate } from "../api/password";

interface ReauthenticationSheetProps {
  onConfirmed: () => void;
  onClose: () => void;
}

/** Mails a sign-in code to the rider and renews the session with it. */
export function ReauthenticationSheet({ onConfirmed, onClose }: ReauthenticationSheetProps) {
  const { t } = useTranslation("settings");
  const { email } = useProfile();
  const { mutate: sendMail, isSuccess: isMailSent, error: mailError } = useSendSignInMail();
  const reauthenticate = useReauthenticate();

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
            onSubmit={(code) => reauthenticate.mutate(code, { onSuccess: onConfirmed })}
            mutation={reauthenticate}
          />
        </>
      )}
    </Sheet>
  );
}
