import {
  handleSchema,
  MAX_HANDLE_LENGTH,
  MIN_HANDLE_LENGTH,
  normalizeHandle,
} from "@kickwatt/core/schemas/profile";
import AtSign from "lucide-react-native/icons/at-sign";
import { useTranslation } from "react-i18next";
import type { ApiClient } from "../../../api/ApiClient";
import { TextField } from "../../../components/TextField";
import { useIsHandleAvailable } from "../api/profileFields";

interface HandleFieldProps {
  api: ApiClient;
  value: string;
  onChange: (text: string) => void;
  isInvalid: boolean;
  /** The rider's own handle, whose availability is not checked. */
  currentHandle?: string;
  /** The handle that the server refused on submit. That overrides an earlier availability check. */
  refusedHandle: string | undefined;
}

export function HandleField({
  api,
  value,
  onChange,
  isInvalid,
  currentHandle,
  refusedHandle,
}: HandleFieldProps) {
  const { t } = useTranslation("auth");
  const handle = normalizeHandle(value);
  const wasAvailable = useIsHandleAvailable(api, handle === currentHandle ? "" : value);
  const isAvailable = handle === refusedHandle ? false : wasAvailable;
  const rule = t("handle.rule", { min: MIN_HANDLE_LENGTH, max: MAX_HANDLE_LENGTH });

  function getErrorMessage(): string | undefined {
    if (isAvailable === false) return t("handle.taken", { handle });
    const breaksRule = handle.length >= MIN_HANDLE_LENGTH && !handleSchema.safeParse(value).success;
    return isInvalid || breaksRule ? rule : undefined;
  }

  return (
    <TextField
      label={t("handle.label")}
      icon={AtSign}
      value={value}
      onChangeText={onChange}
      errorMessage={getErrorMessage()}
      hint={isAvailable ? t("handle.available", { handle }) : rule}
      hintColor={isAvailable ? "primary" : undefined}
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
