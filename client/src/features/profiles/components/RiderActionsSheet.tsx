import type { RiderSummary } from "@kickwatt/core/schemas/follow";
import Ban from "lucide-react-native/icons/ban";
import Flag from "lucide-react-native/icons/flag";
import UserCheck from "lucide-react-native/icons/user-check";
import UserMinus from "lucide-react-native/icons/user-minus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Avatar } from "../../../components/Avatar";
import { Button } from "../../../components/Button";
import { Confirmation } from "../../../components/ConfirmSheet";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { ListRow } from "../../../components/ListRow";
import { Sheet } from "../../../components/Sheet";
import { useAcceptFollower, useRemoveFollower } from "../../follows/api/follows";
import { useSetBlock } from "../api/moderation";
import { ReportForm, useReportForm } from "./ReportForm";

type Step = "menu" | "approve" | "remove" | "block" | "report" | "discardReport" | "reportSent";

interface RiderActionsSheetProps {
  rider: RiderSummary & { isBlocked?: boolean; isApproved?: boolean };
  onClose: () => void;
}

/** Approves or removes a follower, and reports or blocks a rider. */
export function RiderActionsSheet({ rider, onClose }: RiderActionsSheetProps) {
  const { t } = useTranslation(["profiles", "common"]);
  const [step, setStep] = useState<Step>("menu");
  const approval = useAcceptFollower(rider.id);
  const removal = useRemoveFollower(rider.id);
  const block = useSetBlock(rider.id);
  const reportForm = useReportForm();
  const { handle } = rider;

  function requestClose() {
    if (step === "discardReport") setStep("report");
    else if (step === "report" && reportForm.getValues("note")) setStep("discardReport");
    else onClose();
  }

  return (
    <Sheet
      title={step === "menu" ? handle : t(`${step}.title`, { handle })}
      titleIcon={step === "menu" && <Avatar handle={handle} size={32} />}
      onClose={requestClose}
    >
      {step === "menu" && (
        <View>
          {rider.isApproved === false && (
            <ListRow icon={UserCheck} title={t("approve.action")} onPress={() => setStep("approve")} />
          )}
          {rider.followerState === "accepted" && (
            <ListRow icon={UserMinus} title={t("remove.action")} onPress={() => setStep("remove")} />
          )}
          <ListRow icon={Flag} title={t("report.action")} onPress={() => setStep("report")} />
          {!rider.isBlocked && (
            <ListRow icon={Ban} isDestructive title={t("block.action")} onPress={() => setStep("block")} />
          )}
        </View>
      )}
      {step === "approve" && (
        <>
          <AppText color="onSurfaceVariant">{t("approve.message", { handle })}</AppText>
          <ErrorNotice error={approval.error} />
          <Button
            icon={UserCheck}
            label={t("approve.action")}
            isLoading={approval.isPending}
            onPress={() => approval.mutate({ shouldShareRides: false }, { onSuccess: onClose })}
          />
          <Button variant="secondary" label={t("common:cancel")} onPress={onClose} />
        </>
      )}
      {step === "remove" && (
        <Confirmation
          message={t("remove.message", { handle })}
          confirmLabel={t("remove.action")}
          mutation={removal}
          onConfirm={() => removal.mutate(undefined, { onSuccess: onClose })}
          onCancel={onClose}
        />
      )}
      {step === "block" && (
        <Confirmation
          message={t("block.message", { handle })}
          confirmLabel={t("block.action")}
          mutation={block}
          onConfirm={() => block.mutate(true, { onSuccess: onClose })}
          onCancel={onClose}
        />
      )}
      {step === "report" && (
        <ReportForm profileId={rider.id} form={reportForm} onSent={() => setStep("reportSent")} />
      )}
      {step === "discardReport" && (
        <Confirmation
          message={t("discardReport.message")}
          confirmLabel={t("discardReport.action")}
          cancelLabel={t("common:unsavedChanges.keepEditing")}
          onConfirm={onClose}
          onCancel={() => setStep("report")}
        />
      )}
      {step === "reportSent" && (
        <>
          <AppText color="onSurfaceVariant">{t("reportSent.message", { handle })}</AppText>
          <Button label={t("common:done")} onPress={onClose} />
          {!rider.isBlocked && (
            <Button
              variant="secondary"
              icon={Ban}
              label={t("block.action")}
              onPress={() => setStep("block")}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
