// SCAFFOLD(garage)
export function FakeDatePicker() {
  return null;
}
