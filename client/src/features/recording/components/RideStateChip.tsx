import CircleDot from "lucide-react-native/icons/circle-dot";
import Hand from "lucide-react-native/icons/hand";
import Pause from "lucide-react-native/icons/pause";
import { useTranslation } from "react-i18next";
import { Chip } from "../../../components/Chip";
import { useLiveRide } from "../hooks/useLiveRide";

const STATE_APPEARANCES = {
  recording: { tone: "primary", icon: CircleDot },
  autoPaused: { tone: "warning", icon: Pause },
  manualPause: { tone: "silver", icon: Hand },
} as const;

export function RideStateChip({ size }: { size?: "large" }) {
  const { t } = useTranslation("recording");
  const state = useLiveRide((ride) => ride.state);
  return state && <Chip {...STATE_APPEARANCES[state]} label={t(`state.${state}`)} size={size} />;
}
