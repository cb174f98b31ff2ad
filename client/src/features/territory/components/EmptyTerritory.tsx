import Flag from "lucide-react-native/icons/flag";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ButtonProps } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { HoneycombBackdrop } from "../../../components/HoneycombBackdrop";

export interface StartActionProps {
  /** The button that starts a ride. */
  startAction: Omit<ButtonProps, "label">;
}

export function EmptyTerritory({ startAction }: StartActionProps) {
  const { t } = useTranslation("territory");
  return (
    <View className="-mx-4 grow items-center justify-center overflow-hidden">
      <HoneycombBackdrop height={560} tone="primary" />
      <EmptyState
        icon={Flag}
        title={t("empty.title")}
        message={t("empty.message")}
        action={{ ...startAction, label: t("empty.action") }}
      />
    </View>
  );
}
