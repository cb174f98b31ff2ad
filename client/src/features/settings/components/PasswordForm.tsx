import { zodResolver } from "@hookform/resolvers/zod";
import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  setPasswordRequestSchema,
} from "@kickwatt/core/schemas/auth";
import { useEffect, useEffectEvent, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { hasErrorCode } from "../../../api/ApiClient";
import { getErrorMessage } from "../../../api/errorMessages";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { FormTextField } from "../../../components/FormTextField";
import { SwitchRow } from "../../../components/SwitchRow";
import { UnsavedChangesGuard } from "../../../components/UnsavedChangesGuard";
import { useProfile } from "../../../services/useRider";
import { useSessionManager } from "../../auth/hooks/useSession";
import { useSetPassword } from "../api/password";
import { ReauthenticationSheet } from "./ReauthenticationSheet";

const changePasswordSchema = setPasswordRequestSchema.refine(
  ({ currentPassword }) => Boolean(currentPassword),
  {
    path: ["currentPassword"],
  },
);

export function PasswordForm({ onSaved }: { onSaved: () => void }) {
  const { t } = useTranslation("settings");
  const { hasPassword } = useProfile();
  const [usesCurrentPassword, setUsesCurrentPassword] = useState(hasPassword);
  const { renewalCountStore } = useSessionManager();
  const [submittedPassword, setSubmittedPassword] = useState<string | null>(null);
  const [isTextVisible, setIsTextVisible] = useState(false);
  const form = useForm({
    resolver: zodResolver(usesCurrentPassword ? changePasswordSchema : setPasswordRequestSchema),
    defaultValues: { password: "", currentPassword: "" },
  });
  const setPassword = useSetPassword();
  const isWrongPassword = hasErrorCode(setPassword.error, "wrong_password");
  const needsReauthentication = hasErrorCode(setPassword.error, "reauthentication_required");
  const inputProps = { secureTextEntry: !isTextVisible, autoCapitalize: "none", autoCorrect: false } as const;
  const rule = t("password.rule", { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH });

  const submitForm = form.handleSubmit(({ password, currentPassword }) => {
    // A loading button is disabled, but the keyboard's return key still submits.
    if (setPassword.isPending) return;
    const request = usesCurrentPassword ? { password, currentPassword } : { password };
    setSubmittedPassword(password);
    setPassword.mutate(request, { onSuccess: onSaved });
  });

  // The server accepts a renewed session in place of the current password.
  const repeatSubmission = useEffectEvent(() => {
    if (form.getValues("password") === submittedPassword) void submitForm();
  });
  useEffect(() => renewalCountStore.subscribe(() => repeatSubmission()), [renewalCountStore]);

  return (
    <>
      <AppText color="onSurfaceVariant">
        {t(usesCurrentPassword ? "password.changeIntro" : "password.setIntro")}
      </AppText>
      {usesCurrentPassword && (
        <FormTextField
          {...inputProps}
          control={form.control}
          name="currentPassword"
          label={t("password.current")}
          invalidMessage={t("password.currentMissing")}
          errorMessage={isWrongPassword ? getErrorMessage(setPassword.error) : undefined}
          autoComplete="current-password"
        />
      )}
      <FormTextField
        {...inputProps}
        control={form.control}
        name="password"
        label={t("password.new")}
        hint={rule}
        invalidMessage={rule}
        autoComplete="new-password"
        onSubmitEditing={() => submitForm()}
      />
      <View className="px-1">
        <SwitchRow title={t("password.show")} value={isTextVisible} onChange={setIsTextVisible} />
      </View>
      <View className="mt-auto gap-2">
        {!isWrongPassword && !needsReauthentication && <ErrorNotice error={setPassword.error} />}
        <Button label={t("password.save")} onPress={submitForm} isLoading={setPassword.isPending} />
        {usesCurrentPassword && (
          <Button variant="text" label={t("password.forgot")} onPress={() => setUsesCurrentPassword(false)} />
        )}
      </View>
      {needsReauthentication && <ReauthenticationSheet onClose={setPassword.reset} />}
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} isSaved={false} />
    </>
  );
}
