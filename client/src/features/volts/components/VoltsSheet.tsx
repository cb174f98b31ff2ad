// SCAFFOLD(volts)

export function VoltsSheet(_props: { rideId: string; onClose: () => void }) {
  return null;
}
