import { parseAmount } from "@kickwatt/core/text/parseAmount";
import type { ComponentProps } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField } from "../../../components/FormTextField";
import { useFormatters } from "../../../services/useFormatters";
import { AMOUNT_ERRORS } from "../core/amountField";

const EXAMPLE_NUMBER = 12.5;

/** A number field that says why it cannot read a text. invalidMessage is for a number that is out of range. */
export function AmountField<Input extends FieldValues, Output>({
  invalidMessage,
  ...fieldProps
}: ComponentProps<typeof FormTextField<Input, Output>>) {
  const { t } = useTranslation("garage");
  const { formatNumber } = useFormatters();
  const { field, fieldState } = useController({ control: fieldProps.control, name: fieldProps.name });
  const amountError = AMOUNT_ERRORS.find((error) => error === fieldState.error?.message);
  const amountMessage =
    amountError &&
    t(`amountErrors.${amountError}`, {
      example: formatNumber(EXAMPLE_NUMBER, 2),
      unit: parseAmount(field.value)?.unit,
    });

  return (
    <FormTextField inputMode="decimal" {...fieldProps} invalidMessage={amountMessage ?? invalidMessage} />
  );
}
