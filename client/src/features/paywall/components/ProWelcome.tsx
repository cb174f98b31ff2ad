import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { useFormatters } from "../../../services/useFormatters";
import { navigateBack } from "../../../components/navigateBack";
import { useEntitlements } from "../api/entitlement";
import { BenefitList } from "./BenefitList";
import { PaywallHero } from "./PaywallHero";
import { PaywallLayout } from "./PaywallLayout";
import { TrialReminderNotice } from "./TrialReminderNotice";

export function ProWelcome({ isRestored }: { isRestored: boolean }) {
  const { t } = useTranslation(["billing", "common"]);
  const { formatDate } = useFormatters();
  const subscription = useEntitlements().data?.subscription;
  const isTrial = subscription?.state === "trial";
  return (
    <PaywallLayout
      footer={
        <>
          {isTrial && <TrialReminderNotice trialEndsAt={subscription.expiresAt} />}
          <Button label={t("common:continue")} onPress={navigateBack} />
        </>
      }
    >
      <PaywallHero
        title={t(isRestored ? "welcome.restoredTitle" : "welcome.title")}
        message={
          isTrial
            ? t("welcome.trialMessage", { date: formatDate(subscription.expiresAt) })
            : t("welcome.message")
        }
      />
      <BenefitList />
    </PaywallLayout>
  );
}
