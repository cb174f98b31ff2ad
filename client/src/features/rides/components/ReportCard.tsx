import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";

interface ReportCardProps {
  title: string;
  /** A short metric beside the title. */
  detail?: string;
  /** A sentence below the content. */
  caption?: string;
}

export function ReportCard({ title, detail, caption, children }: PropsWithChildren<ReportCardProps>) {
  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText role="heading" variant="strong">
          {title}
        </AppText>
        {detail ? <AppText variant="caption">{detail}</AppText> : null}
      </View>
      {children}
      {caption ? <AppText variant="caption">{caption}</AppText> : null}
    </Card>
  );
}
