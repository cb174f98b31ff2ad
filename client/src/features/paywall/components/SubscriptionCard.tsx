import type { EntitlementResponse } from "@kickwatt/core/schemas/entitlement";
import Gift from "lucide-react-native/icons/gift";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Chip } from "../../../components/Chip";
import { HexagonIcon } from "../../../components/HexagonIcon";
import { Notice } from "../../../components/Notice";
import { useFormatters } from "../../../services/useFormatters";
import { getSubscriptionStatus, isEntitlementRunning } from "../core/subscriptionStatus";
import { TrialReminderNotice } from "./TrialReminderNotice";

const STATUS_TONES = {
  free: "onSurfaceVariant",
  trial: "volt",
  active: "primary",
  grant: "primary",
  grace: "warning",
  expired: "onSurfaceVariant",
} as const;

/** A running subscription leads even while a grant outlasts it, because the rider pays for it. */
export function SubscriptionCard({ entitlements }: { entitlements: EntitlementResponse }) {
  const { t } = useTranslation("billing");
  const { formatDate } = useFormatters();
  const { entitlement: longestEntitlement, subscription } = entitlements;
  const isSubscribed = isEntitlementRunning(subscription, Date.now());
  const entitlement = isSubscribed ? subscription : longestEntitlement;
  const status = getSubscriptionStatus(entitlement, Date.now());
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <HexagonIcon tone="volt" size={56} />
        <View className="flex-1 items-start gap-1">
          <AppText variant="heading">{t("productName")}</AppText>
          <Chip label={t(`subscription.${status}.label`)} tone={STATUS_TONES[status]} />
        </View>
      </View>
      <AppText color="onSurfaceVariant">
        {t(`subscription.${status}.message`, { date: entitlement && formatDate(entitlement.expiresAt) })}
      </AppText>
      {entitlement && status === "trial" && <TrialReminderNotice trialEndsAt={entitlement.expiresAt} />}
      {isSubscribed && longestEntitlement?.source === "grant" && (
        <Notice
          icon={Gift}
          tone="primary"
          message={t("subscription.grantBeside", { date: formatDate(longestEntitlement.expiresAt) })}
        />
      )}
    </Card>
  );
}
