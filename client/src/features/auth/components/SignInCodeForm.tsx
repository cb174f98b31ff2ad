import { SIGN_IN_CODE_LENGTH } from "@kickwatt/core/schemas/auth";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { getErrorMessage } from "../../../api/errorMessages";
import { Button } from "../../../components/Button";
import { Notice } from "../../../components/Notice";
import { showErrorToast, showToast } from "../../../components/showToast";
import { TextField } from "../../../components/TextField";
import { FONT_FAMILIES } from "../../../theme/tokens";
import { useSendSignInMail } from "../api/signIn";
import { useSessionManager } from "../hooks/useSession";

interface SignInCodeFormProps {
  email: string;
  hint: string;
  submitLabel: string;
  /** Also called when the last digit is typed. */
  onSubmit: (code: string) => void;
  /** The mutation that onSubmit starts. */
  mutation: { isPending: boolean; error: Error | null; reset: () => void };
}

export function SignInCodeForm({ email, hint, submitLabel, onSubmit, mutation }: SignInCodeFormProps) {
  const { t } = useTranslation("auth");
  const [code, setCode] = useState("");
  const sendMail = useSendSignInMail();
  const isMailDelayed = useStore(useSessionManager().progress.store, (state) => state.mailRequest?.isDelayed);

  function changeCode(text: string) {
    const digits = text.replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    if (digits.length === SIGN_IN_CODE_LENGTH) onSubmit(digits);
    else mutation.reset();
  }

  function confirmResend() {
    // A full field would ignore a pasted or autofilled code.
    changeCode("");
    showToast(t("checkMail.resent"));
  }

  return (
    <>
      {isMailDelayed && <Notice icon={Hourglass} tone="warning" message={t("checkMail.delayed")} />}
      <TextField
        label={t("checkMail.code")}
        hint={hint}
        errorMessage={mutation.error ? getErrorMessage(mutation.error) : undefined}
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
        label={submitLabel}
        onPress={() => onSubmit(code)}
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={mutation.isPending}
      />
      <Button
        variant="text"
        label={t("checkMail.resend")}
        onPress={() => sendMail.mutate(email, { onSuccess: confirmResend, onError: showErrorToast })}
        isLoading={sendMail.isPending}
      />
    </>
  );
}
