import type { ProFeature } from "@kickwatt/core/entitlement/proFeatures";
import type { LucideIcon } from "lucide-react-native";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { HexagonIcon } from "../../components/HexagonIcon";
import { ListRow } from "../../components/ListRow";
import { openPaywall } from "./openPaywall";

interface ProUpsellProps {
  feature: ProFeature;
  icon: LucideIcon;
  title: string;
  /** One sentence on what the feature does. */
  message: string;
}

/** Replaces a locked feature and leads to its Paywall. */
export function ProUpsell({ feature, icon, title, message, children }: PropsWithChildren<ProUpsellProps>) {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      <ListRow leading={<HexagonIcon icon={icon} tone="volt" size={48} />} title={title} subtitle={message} />
      {children}
      <Button label={t("unlockWithPro")} onPress={() => openPaywall(feature)} />
    </Card>
  );
}
