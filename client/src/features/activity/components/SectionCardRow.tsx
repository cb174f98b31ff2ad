import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import type { ActivityRow } from "../core/activityRows";

/** One row's part of its section's card. A virtualized list cannot wrap several rows in one Card. */
export function SectionCardRow({ row, children }: PropsWithChildren<{ row: ActivityRow }>) {
  const { t } = useTranslation("activity");
  const topClasses = row.isFirstInSection ? "rounded-t-card border-t pt-2" : "";
  const bottomClasses = row.isLastInSection ? "mb-4 rounded-b-card border-b pb-2" : "";
  return (
    <>
      {row.isFirstInSection && (
        <AppText role="heading" variant="label" color="onSurfaceVariant" className="mb-2">
          {t(`sections.${row.section}`)}
        </AppText>
      )}
      <View className={`border-x border-outline bg-surface px-4 ${topClasses} ${bottomClasses}`}>
        {children}
      </View>
    </>
  );
}
