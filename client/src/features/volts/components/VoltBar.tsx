import type { RideVolts } from "@kickwatt/core/schemas/volt";
import type { ReactNode } from "react";
import { useVoltPolling } from "../api/voltGivers";
import { useVoltsSheet } from "../hooks/useVoltsSheet";
import { VoltControls } from "./VoltControls";

/** VoltControls that follow the server and have a volts sheet of their own, for the screen of a single ride. */
export function VoltBar({ ride, note }: { ride: RideVolts; note?: ReactNode }) {
  const { voltsSheet, openVoltsSheet } = useVoltsSheet();
  useVoltPolling(ride.id);

  return (
    <>
      <VoltControls ride={ride} onShowGivers={openVoltsSheet} note={note} />
      {voltsSheet}
    </>
  );
}
