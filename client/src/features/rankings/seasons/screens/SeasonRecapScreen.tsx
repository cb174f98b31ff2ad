import type { SeasonRecap } from "@kickwatt/core/schemas/season";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";
import { Card } from "../../../../components/Card";
import { EmptyState } from "../../../../components/EmptyState";
import { QueryContent } from "../../../../components/QueryContent";
import { Screen } from "../../../../components/Screen";
import { ScreenHeader } from "../../../../components/ScreenHeader";
import { ScrollContent } from "../../../../components/ScrollContent";
import { SectionHeader } from "../../../../components/SectionHeader";
import { Skeleton } from "../../../../components/Skeleton";
import { navigateBack } from "../../../../components/navigateBack";
import { BadgeList } from "../../../achievements/components/BadgeList";
import { Podium } from "../../components/Podium";
import { useSeasonRecap } from "../api/seasons";
import { OwnResultCard } from "../components/OwnResultCard";
import { RecapHero } from "../components/RecapHero";
import { SeasonTotalsCard } from "../components/SeasonTotalsCard";

function RecapContent({ season, totals, topEntries, ownResult, badges }: SeasonRecap) {
  const { t } = useTranslation("seasons");
  return (
    <>
      <RecapHero season={season} />
      <SectionHeader title={t("recap.ownSeason")} />
      <OwnResultCard season={season} result={ownResult} riderCount={totals.riderCount} />
      {badges.length > 0 && (
        <>
          <SectionHeader title={t("recap.badges")} />
          <Card>
            <BadgeList badges={badges} />
          </Card>
        </>
      )}
      {topEntries.length > 0 && (
        <>
          <SectionHeader title={t("recap.topRiders")} />
          <Podium entries={topEntries} metric="distance" />
        </>
      )}
      <SectionHeader title={t("recap.totals")} />
      <SeasonTotalsCard totals={totals} />
    </>
  );
}

export function SeasonRecapScreen() {
  const { t } = useTranslation(["seasons", "common"]);
  const query = useSeasonRecap();
  return (
    <Screen>
      <ScreenHeader title={t("recap.title")} />
      <ScrollContent onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<Skeleton heights={[170, 160, 180]} />}>
          {({ recap }) =>
            recap ? (
              <RecapContent {...recap} />
            ) : (
              <EmptyState
                icon={Hourglass}
                title={t("recap.empty.title")}
                message={t("recap.empty.message")}
                action={{ label: t("common:back"), variant: "secondary", onPress: navigateBack }}
              />
            )
          }
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
