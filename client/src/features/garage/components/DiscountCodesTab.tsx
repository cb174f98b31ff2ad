import type { DiscountCode, Scooter } from "@kickwatt/core/schemas/scooter";
import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import TicketPercent from "lucide-react-native/icons/ticket-percent";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { PressableCard } from "../../../components/Card";
import { EmptyState } from "../../../components/EmptyState";
import { HexagonIcon } from "../../../components/HexagonIcon";
import { ListRow } from "../../../components/ListRow";
import { QueryContent } from "../../../components/QueryContent";
import { ScrollContent } from "../../../components/ScrollContent";
import { showErrorToast, showToast } from "../../../components/showToast";
import { Skeleton } from "../../../components/Skeleton";
import { useFormatters } from "../../../services/useFormatters";
import { useHaptics } from "../../../services/useHaptics";
import { useTheme } from "../../../theme/useTheme";
import { useDiscountCodes } from "../api/scooters";

function DiscountCodeCard({ code, description, validUntil }: DiscountCode) {
  const { t } = useTranslation("garage");
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const playHaptic = useHaptics();
  const validity = t("discountCodes.validUntil", { date: formatDate(validUntil) });

  async function copyCode() {
    await setStringAsync(code);
    playHaptic("selection");
    showToast(t("discountCodes.copied", { code }));
  }

  return (
    <PressableCard
      accessibilityLabel={`${t("discountCodes.copy", { code })}, ${description}, ${validity}`}
      onPress={() => copyCode().catch(showErrorToast)}
      className="gap-2 pt-2.5"
    >
      <ListRow
        leading={<HexagonIcon icon={TicketPercent} size={44} />}
        title={description}
        subtitle={validity}
      />
      <View className="flex-row items-center gap-3 rounded-control border border-dashed border-primary bg-background px-4 py-3">
        <AppText variant="heading" className="flex-1" style={{ letterSpacing: 1.5 }}>
          {code}
        </AppText>
        <Copy size={20} color={colors.primary} />
      </View>
    </PressableCard>
  );
}

export function DiscountCodesTab({ scooter }: { scooter: Scooter }) {
  const { t } = useTranslation("garage");
  const query = useDiscountCodes(scooter.id);
  const emptyState = (
    <EmptyState
      icon={TicketPercent}
      title={t("discountCodes.emptyTitle")}
      message={t("discountCodes.emptyMessage")}
      action={{
        label: t("discountCodes.refresh"),
        variant: "secondary",
        onPress: query.refetch,
        isLoading: query.isFetching,
      }}
    />
  );
  return (
    <ScrollContent onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={<Skeleton heights={[140, 140]} />}>
        {(codes) =>
          codes.length > 0 ? codes.map((code) => <DiscountCodeCard key={code.id} {...code} />) : emptyState
        }
      </QueryContent>
    </ScrollContent>
  );
}
