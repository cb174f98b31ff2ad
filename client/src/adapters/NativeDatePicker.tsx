// SCAFFOLD(garage)
export function NativeDatePicker() {
  return null;
}
