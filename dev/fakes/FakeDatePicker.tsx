import { Button } from "@kickwatt/client/src/components/Button";
import { Sheet } from "@kickwatt/client/src/components/Sheet";
import { TextField } from "@kickwatt/client/src/components/TextField";
import type { DatePickerProps } from "@kickwatt/client/src/ports/DatePicker";
import { calendarDateSchema } from "@kickwatt/core/schemas/calendarDate";
import { useState } from "react";

/** Takes the date as text. */
export function FakeDatePicker({
  title,
  initialDate,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const [date, setDate] = useState(initialDate);
  const isValid = calendarDateSchema.safeParse(date).success && date >= minimumDate && date <= maximumDate;
  return (
    <Sheet title={title} onClose={onCancel}>
      <TextField
        label="YYYY-MM-DD"
        hint={`From ${minimumDate} to ${maximumDate}. A phone shows its native calendar here.`}
        value={date}
        onChangeText={setDate}
      />
      <Button label="Done" onPress={() => onConfirm(date)} isDisabled={!isValid} />
    </Sheet>
  );
}
