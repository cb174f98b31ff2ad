import HardDrive from "lucide-react-native/icons/hard-drive";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Notice } from "../../../components/Notice";
import type { RideTileKind } from "../../../services/settings/rideTiles";
import type { RideView } from "../../../services/settings/settings";
import { useHasRideNotice, useLiveRide, useRecordingFault } from "../hooks/useLiveRide";
import { useRideTiles } from "../hooks/useRideTiles";
import { MapSummary } from "./MapSummary";
import { ResumePrompt } from "./ResumePrompt";
import { RideTiles } from "./RideTiles";
import { TransitNotice } from "./TransitNotice";

interface MetricsPanelProps {
  view: RideView;
  isLandscape: boolean;
  isCompact: boolean;
}

const TILES_PER_ROW = 2;

/** The rider's first tiles, as many as the view has room for. */
function selectTiles(
  tiles: RideTileKind[],
  { view, isLandscape, isCompact }: MetricsPanelProps,
  hasNotice: boolean,
): RideTileKind[] {
  if (view === "map") {
    const hasRoom = isLandscape && !hasNotice;
    return hasRoom ? tiles.filter((kind) => kind !== "distance").slice(0, TILES_PER_ROW) : [];
  }
  const hasOneRow = isLandscape ? hasNotice : view === "digits" || (hasNotice && isCompact);
  return hasOneRow ? tiles.slice(0, TILES_PER_ROW) : tiles;
}

/** The tiles and the map's summary, below a notice if there is one. */
export function MetricsPanel(props: MetricsPanelProps) {
  const { view, isCompact } = props;
  const { t } = useTranslation("recording", { keyPrefix: "fault.storage" });
  const fault = useRecordingFault();
  const tiles = selectTiles(useRideTiles(), props, useHasRideNotice());
  const isResumeSuggested = useLiveRide((ride) => ride.isResumeSuggested);
  if (isResumeSuggested) return <ResumePrompt />;

  return (
    <View className={isCompact ? "gap-2" : "gap-3"}>
      {fault === "storage" ? (
        <Notice icon={HardDrive} tone="error" title={t("title")} message={t("message")} />
      ) : (
        <TransitNotice />
      )}
      {view === "map" && <MapSummary />}
      {tiles.length > 0 && <RideTiles kinds={tiles} isCompact={isCompact} />}
    </View>
  );
}
