import type { Season, SeasonResult } from "@kickwatt/core/schemas/season";
import { router } from "expo-router";
import Scooter from "lucide-react-native/icons/scooter";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../../components/Button";
import { Card } from "../../../../components/Card";
import { Chip } from "../../../../components/Chip";
import { HexagonIcon } from "../../../../components/HexagonIcon";
import { ListRow } from "../../../../components/ListRow";
import { Stat } from "../../../../components/Stat";
import { useFormatters } from "../../../../services/useFormatters";
import { useProfile } from "../../../../services/useRider";
import { hasJoinedAfter } from "../core/hasJoinedAfter";

/** The percentile chip is shown only for the upper half of the board. */
const MAX_SHOWN_PERCENTILE = 50;

interface OwnResultCardProps {
  season: Season;
  result: SeasonResult | null;
  riderCount: number;
}

export function OwnResultCard({ season, result, riderCount }: OwnResultCardProps) {
  const { t } = useTranslation(["seasons", "common"]);
  const { formatNumber, formatDistance } = useFormatters();
  const profile = useProfile();

  if (!result) {
    return (
      <Card className="gap-3">
        <ListRow
          leading={<HexagonIcon icon={Scooter} size={48} />}
          title={t(hasJoinedAfter(profile, season) ? "recap.absent.joinedLater" : "recap.absent.title")}
          subtitle={t("recap.absent.message")}
        />
        <Button
          label={t("recap.absent.action")}
          onPress={() => router.dismissTo("/rankings?period=season")}
        />
      </Card>
    );
  }

  const percentile = Math.ceil((100 * result.rank) / riderCount);
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Stat
          size="large"
          color="primary"
          value={`#${formatNumber(result.rank)}`}
          unit={t("recap.ofRiders", { total: formatNumber(riderCount) })}
          label={t("recap.worldRank")}
          className="flex-1"
        />
        {percentile <= MAX_SHOWN_PERCENTILE && (
          <Chip tone="volt" label={t("recap.percentile", { percentile })} />
        )}
      </View>
      <View className="flex-row gap-3 border-t border-outline pt-3">
        <Stat {...formatDistance(result.distanceM)} label={t("common:metrics.distance")} className="flex-1" />
        <Stat
          value={formatNumber(result.rideCount)}
          label={t("recap.rides", { count: result.rideCount })}
          className="flex-1"
        />
        <Stat
          value={formatNumber(result.cellCount)}
          label={t("recap.cells", { count: result.cellCount })}
          className="flex-1"
        />
      </View>
    </Card>
  );
}
