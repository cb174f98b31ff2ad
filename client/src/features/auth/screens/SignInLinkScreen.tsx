import { router, useLocalSearchParams } from "expo-router";
import Info from "lucide-react-native/icons/info";
import LogIn from "lucide-react-native/icons/log-in";
import Unlink from "lucide-react-native/icons/unlink";
import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { hasErrorCode } from "../../../api/ApiClient";
import { EmptyState } from "../../../components/EmptyState";
import { ErrorState } from "../../../components/ErrorState";
import { Screen } from "../../../components/Screen";
import { showToast } from "../../../components/showToast";
import { useLinkAccount, useSignIn } from "../api/signIn";
import { LinkAccountQuestion } from "../components/LinkAccountQuestion";
import { useEntryPath } from "../hooks/useEntryPath";
import { useSessionManager } from "../hooks/useSession";

/** A link never replaces an open session. */
function OpenSessionToast({ onLeave }: { onLeave: () => void }) {
  const { t } = useTranslation("auth");
  const [message] = useState(t("link.alreadySignedIn"));
  useEffect(() => {
    showToast(message, { icon: Info, tone: "onSurfaceVariant" });
    onLeave();
  }, [message, onLeave]);
  return null;
}

interface LinkExchangeProps {
  token: string;
  requestedEmail: string | null;
  hadSession: boolean;
  onLeave: () => void;
}

function LinkExchange({ token, requestedEmail, hadSession, onLeave }: LinkExchangeProps) {
  const { t } = useTranslation(["auth", "errors"]);
  const account = useLinkAccount(token);
  const { mutate, error: signInError, isIdle, isSuccess } = useSignIn();
  const signIn = useCallback(() => mutate({ token }), [mutate, token]);
  const isRequested = account.data?.email === requestedEmail;
  const error = account.error ?? signInError;

  useEffect(() => {
    if (isRequested) signIn();
  }, [isRequested, signIn]);

  const finishExchange = useEffectEvent(() => {
    // A link that launches the app finds no password form beneath this screen.
    if (hadSession && !router.canGoBack()) {
      showToast(t("link.passwordNotSaved"), { icon: Info, tone: "warning" });
    }
    onLeave();
  });
  useEffect(() => {
    if (isSuccess) finishExchange();
  }, [isSuccess]);

  if (hasErrorCode(error, "invalid_link") || hasErrorCode(error, "validation_failed")) {
    return (
      <EmptyState
        icon={Unlink}
        tone="warning"
        title={t("link.failed")}
        message={t("errors:invalid_link")}
        action={{ label: t(hadSession ? "link.back" : "link.backToSignIn"), onPress: onLeave }}
      />
    );
  }
  if (error) return <ErrorState error={error} onRetry={account.isError ? account.refetch : signIn} />;
  if (!account.data || isRequested || !isIdle) return <EmptyState icon={LogIn} title={t("link.signingIn")} />;
  if (hadSession) return <OpenSessionToast onLeave={onLeave} />;
  return <LinkAccountQuestion account={account.data} onConfirm={signIn} onCancel={onLeave} />;
}

/**
 * Opened by the link in the sign-in mail. A link for the address that this phone requested is used at once, to sign in
 * or to confirm a password change. Any other link asks first.
 */
export function SignInLinkScreen() {
  const { token = "" } = useLocalSearchParams<{ token?: string }>();
  const session = useSessionManager();
  const [hadSession] = useState(() => session.store.getState().status !== "signedOut");
  const [requestedEmail] = useState(() => session.progress.getRequestedEmail());
  const entryPath = useEntryPath();

  const leaveScreen = useCallback(() => {
    if (hadSession && router.canGoBack()) router.back();
    else router.dismissTo(entryPath);
  }, [hadSession, entryPath]);

  return (
    <Screen>
      {hadSession && requestedEmail === null ? (
        <OpenSessionToast onLeave={leaveScreen} />
      ) : (
        <LinkExchange
          key={token}
          token={token}
          requestedEmail={requestedEmail}
          hadSession={hadSession}
          onLeave={leaveScreen}
        />
      )}
    </Screen>
  );
}
