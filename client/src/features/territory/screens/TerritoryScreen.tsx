import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryContent } from "../../../components/QueryContent";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { Skeleton } from "../../../components/Skeleton";
import { StaleDataNotice } from "../../../components/StaleDataNotice";
import { useRefetchOnFocus } from "../../../hooks/useRefetchOnFocus";
import { useIsPro } from "../../../services/pro/useIsPro";
import { territoryKeys, useTerritory } from "../api/territory";
import { FirstCellCard, type StartActionProps } from "../components/FirstCellCard";
import { HeatMapSwitch } from "../components/HeatMapSwitch";
import { TerritoryMap } from "../components/TerritoryMap";
import { TerritoryStatsCard } from "../components/TerritoryStatsCard";
import { selectFocusCellId } from "../core/mapFocus";

export function TerritoryScreen({ startAction }: StartActionProps) {
  const { t } = useTranslation();
  const query = useTerritory();
  const territory = query.data;
  const focusCellId = useMemo(() => territory && selectFocusCellId(territory), [territory]);
  const [isHeatMapSelected, setIsHeatMapSelected] = useState(false);
  const isHeatMapOn = useIsPro() && isHeatMapSelected;
  useRefetchOnFocus(territoryKeys.all);
  const firstCellCard = <FirstCellCard startAction={startAction} />;

  return (
    <Screen>
      <ScreenHeader navigation="none" title={t("tabs.territory")}>
        {focusCellId ? <HeatMapSwitch isOn={isHeatMapOn} onChange={setIsHeatMapSelected} /> : null}
      </ScreenHeader>
      {territory && focusCellId ? (
        // The key opens the map on the new cells after a ride.
        <TerritoryMap
          key={focusCellId}
          territory={territory}
          focusCellId={focusCellId}
          isHeatMapOn={isHeatMapOn}
          card={territory.cellCount > 0 ? <TerritoryStatsCard territory={territory} /> : firstCellCard}
        >
          <StaleDataNotice query={query} />
        </TerritoryMap>
      ) : (
        <ScrollContent onRefresh={query.refetch}>
          <QueryContent query={query} skeleton={<Skeleton heights={[360, 84]} />}>
            {() => firstCellCard}
          </QueryContent>
        </ScrollContent>
      )}
    </Screen>
  );
}
