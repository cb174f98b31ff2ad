/** A date dialog, open while it is mounted. Dates are YYYY-MM-DD. */
export interface DatePickerProps {
  title: string;
  initialDate: string;
  minimumDate: string;
  maximumDate: string;
  onConfirm: (date: string) => void;
  onCancel: () => void;
}
