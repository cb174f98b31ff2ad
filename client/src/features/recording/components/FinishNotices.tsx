import type { FinishPreview } from "@kickwatt/core/ride/finishPreview";
import { MIN_DISTANCE_M } from "@kickwatt/core/ride/thresholds";
import type { TrailingWalk } from "@kickwatt/core/ride/trailingWalk";
import type { RideResult } from "@kickwatt/core/ride/types";
import { sum } from "d3-array";
import BusFront from "lucide-react-native/icons/bus-front";
import Footprints from "lucide-react-native/icons/footprints";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/Notice";
import { useFormatters } from "../../../services/useFormatters";
import { isAllTransit, isTooShort } from "../core/finishChoices";

interface ExcludedPartsNoticeProps {
  preview: FinishPreview;
  /** With the rider's choices applied. */
  result: RideResult;
  onReview: () => void;
}

export function ExcludedPartsNotice({ preview, result, onReview }: ExcludedPartsNoticeProps) {
  const { t } = useTranslation("recording", { keyPrefix: "finishSheet" });
  const { formatShortDistanceLabel } = useFormatters();
  if (preview.recording.excludedRanges.length === 0) return null;
  if (isAllTransit(preview)) {
    return (
      <Notice icon={BusFront} tone="info" title={t("allTransit.title")} message={t("allTransit.message")} />
    );
  }

  const transitParts = result.excludedParts.filter((part) => part.reason === "transit");
  const distance = formatShortDistanceLabel(sum(transitParts, (part) => part.distanceM));
  const textKey = transitParts.length > 0 ? "transitExcluded" : "transitKept";
  return (
    <Notice
      icon={BusFront}
      tone="info"
      title={t(`${textKey}.title`, { distance })}
      message={t(`${textKey}.message`)}
      action={{ label: t("review.open"), onPress: onReview, size: "large" }}
    />
  );
}

interface WalkNoticeProps {
  walk: TrailingWalk;
  isTrimmed: boolean;
  onChange: (isTrimmed: boolean) => void;
}

export function WalkNotice({ walk, isTrimmed, onChange }: WalkNoticeProps) {
  const { t } = useTranslation("recording", { keyPrefix: "finishSheet" });
  const { formatShortDistanceLabel } = useFormatters();
  const textKey = isTrimmed ? "walkTrimmed" : "walk";
  return (
    <Notice
      icon={Footprints}
      tone="info"
      title={t(`${textKey}.title`, { distance: formatShortDistanceLabel(walk.distanceM) })}
      message={t(`${textKey}.message`)}
      action={{ label: t(`${textKey}.action`), onPress: () => onChange(!isTrimmed), size: "large" }}
    />
  );
}

/** Says before Save that the server will reject the ride. */
export function RejectionNotice({ result }: { result: RideResult }) {
  const { t } = useTranslation("recording", { keyPrefix: "finishSheet.rejection" });
  const { formatShortDistanceLabel } = useFormatters();
  if (!result.rejectReason) return null;

  const messageKey = result.rejectReason === "too_few_points" ? "tooFewPoints" : "tooLittleDistance";
  const texts = isTooShort(result)
    ? {
        title: t("tooShortTitle"),
        message: t(messageKey, { distance: formatShortDistanceLabel(MIN_DISTANCE_M) }),
      }
    : { title: t("implausibleTitle"), message: t("implausibleMessage") };
  return <Notice icon={TriangleAlert} tone="warning" {...texts} />;
}
