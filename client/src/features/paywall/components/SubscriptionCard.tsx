import type { Entitlement } from "@kickwatt/core/schemas/entitlement";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Chip } from "../../../components/Chip";
import { HexagonIcon } from "../../../components/HexagonIcon";
import { useFormatters } from "../../../services/useFormatters";
import { getSubscriptionStatus } from "../core/subscriptionStatus";
import { TrialReminderNotice } from "./TrialReminderNotice";

const STATUS_TONES = {
  free: "onSurfaceVariant",
  trial: "volt",
  active: "primary",
  grant: "primary",
  grace: "warning",
  expired: "onSurfaceVariant",
} as const;

export function SubscriptionCard({ entitlement }: { entitlement: Entitlement | null }) {
  const { t } = useTranslation("billing");
  const { formatDate } = useFormatters();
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
    </Card>
  );
}
