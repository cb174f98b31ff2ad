import type { FinishPreview } from "@kickwatt/core/ride/finishPreview";
import type { RideMetrics } from "@kickwatt/core/schemas/ride";
import HardDrive from "lucide-react-native/icons/hard-drive";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { Confirmation } from "../../../components/ConfirmSheet";
import { Notice } from "../../../components/Notice";
import { Sheet } from "../../../components/Sheet";
import { Stat } from "../../../components/Stat";
import { formatDuration } from "../../../format/quantities";
import { useFormatters } from "../../../services/useFormatters";
import { applyFinishChoices, DEFAULT_FINISH_CHOICES, isAllTransit, isTooShort } from "../core/finishChoices";
import { useDoubleTapGuard } from "../hooks/useDoubleTapGuard";
import type { EndRideActions } from "../hooks/useEndRide";
import { useFinishPreview } from "../hooks/useFinishPreview";
import { ExcludedPartsReview } from "./ExcludedPartsReview";
import { FinishActions } from "./FinishActions";
import { ExcludedPartsNotice, RejectionNotice, WalkNotice } from "./FinishNotices";

function RideTotals({ distanceM, movingSeconds, topSpeedKmh }: RideMetrics) {
  const { t } = useTranslation();
  const { formatDistance, formatSpeed } = useFormatters();
  return (
    <View className="flex-row justify-between gap-3 pb-1">
      <Stat label={t("metrics.distance")} {...formatDistance(distanceM)} className="flex-1" />
      <Stat label={t("metrics.movingTime")} value={formatDuration(movingSeconds)} className="flex-1" />
      <Stat label={t("metrics.topSpeed")} {...formatSpeed(topSpeedKmh)} className="flex-1" />
    </View>
  );
}

interface FinishSheetProps extends EndRideActions {
  onClose: () => void;
}

function FinishSteps({ preview, save, discard, onClose }: FinishSheetProps & { preview: FinishPreview }) {
  const { t } = useTranslation("recording", { keyPrefix: "finishSheet" });
  const { formatShortDistanceLabel } = useFormatters();
  // The second half of a double tap on Finish lands on this sheet.
  const { areTapsBlocked } = useDoubleTapGuard({ isBlockedOnMount: true });
  const [step, setStep] = useState<"summary" | "review" | "discard">("summary");
  const [keptRanges, setKeptRanges] = useState(DEFAULT_FINISH_CHOICES.keptRanges);
  const [isWalkTrimmed, setIsWalkTrimmed] = useState(DEFAULT_FINISH_CHOICES.isWalkTrimmed);
  const choices = useMemo(
    () => ({
      keptRanges: isAllTransit(preview) ? preview.recording.excludedRanges : keptRanges,
      isWalkTrimmed,
    }),
    [preview, keptRanges, isWalkTrimmed],
  );
  const { result } = useMemo(() => applyFinishChoices(preview, choices), [preview, choices]);

  if (step === "discard") {
    return (
      <Sheet title={t("discardTitle")} onClose={onClose}>
        {discard.isError && <Notice icon={HardDrive} tone="error" message={t("discardFailed")} />}
        <Confirmation
          message={t("discardMessage", { distance: formatShortDistanceLabel(result.metrics.distanceM) })}
          confirmLabel={t("confirmDiscard")}
          onConfirm={discard.mutate}
          onCancel={() => setStep("summary")}
          mutation={{ isPending: discard.isPending, error: null }}
        />
      </Sheet>
    );
  }

  if (step === "review") {
    return (
      <Sheet title={t("review.title")} onClose={onClose}>
        <ExcludedPartsReview
          proposedParts={preview.result.excludedParts}
          result={result}
          keptRanges={keptRanges}
          onChange={setKeptRanges}
        />
        <Button
          size="large"
          label={t("review.confirm", { distance: formatShortDistanceLabel(result.metrics.distanceM) })}
          onPress={() => setStep("summary")}
        />
      </Sheet>
    );
  }

  return (
    <Sheet title={t("title")} onClose={() => areTapsBlocked || onClose()}>
      <View pointerEvents={areTapsBlocked ? "none" : "auto"} className="gap-3">
        {!isTooShort(result) && <RideTotals {...result.metrics} />}
        <ExcludedPartsNotice preview={preview} result={result} onReview={() => setStep("review")} />
        {preview.trailingWalk && (
          <WalkNotice walk={preview.trailingWalk} isTrimmed={isWalkTrimmed} onChange={setIsWalkTrimmed} />
        )}
        <RejectionNotice result={result} />
        {save.isError && <Notice icon={HardDrive} tone="error" message={t("saveFailed")} />}
        <FinishActions
          isDiscardFirst={isTooShort(result)}
          isSaving={save.isPending}
          onSave={() => save.mutate(choices)}
          onDiscard={() => setStep("discard")}
          onKeepRiding={onClose}
        />
      </View>
    </Sheet>
  );
}

/** The ride goes on while this is open. */
export function FinishSheet(props: FinishSheetProps) {
  const preview = useFinishPreview();
  return preview && <FinishSteps {...props} preview={preview} />;
}
