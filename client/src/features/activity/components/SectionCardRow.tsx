import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import type { ActivityRow } from "../core/activityRows";

/** A new row's own card, or an earlier row's part of one card. A virtualized list cannot wrap several rows in a Card. */
export function SectionCardRow({ row, children }: PropsWithChildren<{ row: ActivityRow }>) {
  const { t } = useTranslation("activity");
  const isNew = row.section === "new";
  const topClasses = isNew || row.isFirstInSection ? "rounded-t-card border-t pt-2" : "";
  const bottomClasses = isNew || row.isLastInSection ? "mb-3 rounded-b-card border-b pb-2" : "";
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
