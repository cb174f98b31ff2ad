import { useController, type Control, type FieldPathByValue, type FieldValues } from "react-hook-form";
import { TextField, type TextFieldProps } from "./TextField";

interface FormTextFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string | undefined>;
  /** Shown when the form's schema refuses the value. It states the rule. */
  invalidMessage: string;
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  errorMessage,
  ...fieldProps
}: FormTextFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.invalid ? invalidMessage : errorMessage}
    />
  );
}
