import type { LucideIcon } from "lucide-react-native";
import Clock from "lucide-react-native/icons/clock";
import Gauge from "lucide-react-native/icons/gauge";
import Hourglass from "lucide-react-native/icons/hourglass";
import Mountain from "lucide-react-native/icons/mountain";
import Route from "lucide-react-native/icons/route";
import Timer from "lucide-react-native/icons/timer";
import TrendingUp from "lucide-react-native/icons/trending-up";
import type { RideTileKind } from "../../../services/settings/rideTiles";

export const TILE_ICONS: Record<RideTileKind, LucideIcon> = {
  distance: Route,
  elapsedTime: Hourglass,
  averageSpeed: Gauge,
  topSpeed: TrendingUp,
  movingTime: Timer,
  climb: Mountain,
  clock: Clock,
};
