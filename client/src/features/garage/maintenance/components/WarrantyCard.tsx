import {
  computeWarrantyStatus,
  getWarrantyReminderDate,
  WARRANTY_REMINDER_DAYS,
} from "@kickwatt/core/maintenance/warrantyStatus";
import Bell from "lucide-react-native/icons/bell";
import Calendar from "lucide-react-native/icons/calendar";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import ShieldOff from "lucide-react-native/icons/shield-off";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../../../components/Card";
import { Chip } from "../../../../components/Chip";
import { Figure } from "../../../../components/Figure";
import { HexagonIcon } from "../../../../components/HexagonIcon";
import { ListRow } from "../../../../components/ListRow";
import { useFormatters } from "../../../../services/useFormatters";
import { useReminderAccess } from "../hooks/useReminderAccess";
import { useToday } from "../hooks/useToday";

const STATE_APPEARANCES = {
  covered: { icon: ShieldCheck, tone: "primary" },
  endingSoon: { icon: ShieldAlert, tone: "warning" },
  expired: { icon: ShieldOff, tone: "onSurfaceVariant" },
} as const;

function RemainingTime({ remainingDays }: { remainingDays: number }) {
  const { t } = useTranslation("maintenance");
  const { formatNumber } = useFormatters();
  if (remainingDays === 0) return <Figure size="large" value={t("warranty.lastDay")} />;
  const count = Math.abs(remainingDays);
  const unit = t(remainingDays > 0 ? "warranty.daysLeft" : "warranty.daysAgo", { count });
  return <Figure size="large" value={formatNumber(count)} unit={unit} />;
}

export function WarrantyCard({ warrantyEnd, isReadOnly }: { warrantyEnd: string; isReadOnly: boolean }) {
  const { t } = useTranslation("maintenance");
  const { formatDate } = useFormatters();
  const { isEnabled } = useReminderAccess();
  const { state, remainingDays } = computeWarrantyStatus(warrantyEnd, useToday());
  const { icon, tone } = STATE_APPEARANCES[state];
  const hasReminder = isEnabled && !isReadOnly && state === "covered";

  return (
    <Card className="pb-2.5">
      <View className="mb-2 flex-row items-center gap-5 border-b border-outline pb-4">
        <HexagonIcon icon={icon} tone={tone} size={72} />
        <View className="flex-1 items-start gap-0.5">
          <Chip tone={tone} label={t(`warranty.${state}`)} />
          <RemainingTime remainingDays={remainingDays} />
        </View>
      </View>
      <ListRow icon={Calendar} title={formatDate(warrantyEnd)} subtitle={t("warranty.endDate")} />
      {hasReminder && (
        <ListRow
          icon={Bell}
          title={formatDate(getWarrantyReminderDate(warrantyEnd))}
          subtitle={t("warranty.reminder", { days: WARRANTY_REMINDER_DAYS })}
        />
      )}
    </Card>
  );
}
