// SCAFFOLD(garage)
export type DatePickerProps = object;
