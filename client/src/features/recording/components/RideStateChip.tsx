import Circle from "lucide-react-native/icons/circle";
import Hand from "lucide-react-native/icons/hand";
import LocateOff from "lucide-react-native/icons/locate-off";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Pause from "lucide-react-native/icons/pause";
import { useTranslation } from "react-i18next";
import { Chip } from "../../../components/Chip";
import { STATUS_TONES, type RideStatus } from "../core/rideStatus";
import { useLiveRide } from "../hooks/useLiveRide";

const STATUS_ICONS = {
  recording: { icon: Circle, isIconFilled: true },
  autoPaused: { icon: Pause, isIconFilled: true },
  manualPause: { icon: Hand },
  noGps: { icon: LocateOff },
  notRecording: { icon: MapPinOff },
};

export function RideStatusChip({ status, size }: { status: RideStatus; size?: "large" }) {
  const { t } = useTranslation("recording");
  return (
    <Chip {...STATUS_ICONS[status]} tone={STATUS_TONES[status]} label={t(`state.${status}`)} size={size} />
  );
}

/** Recording, Auto-paused or Manual pause. The Ride screen shows the GPS state separately. */
export function RideStateChip({ size }: { size?: "large" }) {
  const state = useLiveRide((ride) => ride.state);
  return state && <RideStatusChip status={state} size={size} />;
}
