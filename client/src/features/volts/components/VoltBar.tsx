import type { RideVolts } from "@kickwatt/core/schemas/volt";
import { useVoltsSheet } from "../hooks/useVoltsSheet";
import { VoltControls } from "./VoltControls";

/** VoltControls with a volts sheet of their own, for the screen of a single ride. */
export function VoltBar({ ride }: { ride: RideVolts }) {
  const { voltsSheet, openVoltsSheet } = useVoltsSheet();

  return (
    <>
      <VoltControls ride={ride} onShowGivers={openVoltsSheet} />
      {voltsSheet}
    </>
  );
}
