import Flag from "lucide-react-native/icons/flag";
import Play from "lucide-react-native/icons/play";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState } from "../../../components/EmptyState";
import { HoneycombBackdrop } from "../../../components/HoneycombBackdrop";
import { useSelectedScooter } from "../../garage/hooks/useSelectedScooter";
import { useStartRide } from "../../recording/hooks/useStartRide";

export function EmptyTerritory() {
  const { t } = useTranslation("territory");
  const scooter = useSelectedScooter();
  const startRide = useStartRide();
  return (
    <View className="-mx-4 grow items-center justify-center overflow-hidden">
      <HoneycombBackdrop height={560} tone="primary" />
      <EmptyState
        icon={Flag}
        title={t("empty.title")}
        message={t("empty.message")}
        action={{
          label: t("empty.action"),
          icon: Play,
          isIconFilled: true,
          isLoading: startRide.isPending,
          onPress: () => startRide.mutate(scooter?.id ?? null),
        }}
      />
    </View>
  );
}
