import { router, useLocalSearchParams } from "expo-router";
import LogIn from "lucide-react-native/icons/log-in";
import Unlink from "lucide-react-native/icons/unlink";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../../../api/errorMessages";
import { EmptyState } from "../../../components/EmptyState";
import { Screen } from "../../../components/Screen";
import { useEntryPath } from "../hooks/useEntryPath";
import { useSignIn } from "../api/signIn";
import { useSession } from "../hooks/useSession";

/** Opened by the link in the sign-in mail. A link never replaces a session that is already open. */
export function SignInLinkScreen() {
  const { t } = useTranslation("auth");
  const { token } = useLocalSearchParams<{ token: string }>();
  const isSignedOut = useSession().status === "signedOut";
  const entryPath = useEntryPath();
  const { mutate: signIn, error } = useSignIn();

  useEffect(() => {
    if (isSignedOut) signIn({ token });
    else router.dismissTo(entryPath);
  }, [isSignedOut, entryPath, signIn, token]);

  return (
    <Screen>
      {error ? (
        <EmptyState
          icon={Unlink}
          tone="warning"
          title={t("link.failed")}
          message={getErrorMessage(error)}
          action={{ label: t("link.backToSignIn"), onPress: () => router.dismissTo(entryPath) }}
        />
      ) : (
        <EmptyState icon={LogIn} title={t("link.signingIn")} />
      )}
    </Screen>
  );
}
