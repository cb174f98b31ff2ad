import ChartSpline from "lucide-react-native/icons/chart-spline";
import { useTranslation } from "react-i18next";
import { Card } from "../../../../components/Card";
import { ListRow } from "../../../../components/ListRow";
import { ArtworkThumbnail } from "../../../../services/pro/artwork/ArtworkPanel";
import { ProArtwork } from "../../../../services/pro/artwork/ProArtwork";
import { ProUpsell } from "../../../../services/pro/ProUpsell";

const CHART_NAMES = ["speed", "acceleration", "zones", "sustained", "climb"] as const;

export function AnalyticsUpsell() {
  const { t } = useTranslation("analytics");
  return (
    <>
      <ProUpsell
        feature="analytics"
        icon={ChartSpline}
        title={t("upsell.title")}
        message={t("upsell.message")}
      >
        <ProArtwork subject="analytics" />
      </ProUpsell>
      <Card>
        {CHART_NAMES.map((name) => (
          <ListRow
            key={name}
            leading={<ArtworkThumbnail name={name} />}
            title={t(`${name}.title`)}
            subtitle={t(`${name}.summary`)}
          />
        ))}
      </Card>
    </>
  );
}
