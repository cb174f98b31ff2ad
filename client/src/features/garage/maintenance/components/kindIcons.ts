import { isStandardKind, type StandardKind } from "@kickwatt/core/maintenance/defaultIntervals";
import type { LucideIcon } from "lucide-react-native";
import CircleDot from "lucide-react-native/icons/circle-dot";
import Disc from "lucide-react-native/icons/disc-3";
import Gauge from "lucide-react-native/icons/gauge";
import Settings from "lucide-react-native/icons/settings";
import Wrench from "lucide-react-native/icons/wrench";

const STANDARD_ICONS: Record<StandardKind, LucideIcon> = {
  tyrePressure: Gauge,
  brakes: Disc,
  screws: Wrench,
  tyreWear: CircleDot,
};

/** The icon of a maintenance item's or a service entry's kind. */
export function getKindIcon(kind: string): LucideIcon {
  return isStandardKind(kind) ? STANDARD_ICONS[kind] : Settings;
}
