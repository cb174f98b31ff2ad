import type { HeatMap, HeatMapQuery, Territory } from "@kickwatt/core/schemas/territory";
import { h3 } from "@kickwatt/core/territory/h3";
import { getHeatMapResolution, listCellRanges } from "@kickwatt/core/territory/heatMap";
import type { Dependencies } from "../composition/dependencies";
import { requireFound } from "../http/ApiError";
import { findHeatCells } from "../repositories/heatMap.repository";
import type { Viewer } from "../repositories/session.repository";
import { findCellIds, findTerritorySummary } from "../repositories/territory.repository";
import { requirePro } from "./proAccess";

export async function getTerritory({ pool }: Dependencies, viewer: Viewer): Promise<Territory> {
  const [summary, cellIds] = await Promise.all([
    findTerritorySummary(pool, viewer.id),
    findCellIds(pool, viewer.id),
  ]);
  return { ...requireFound(summary, "profile"), cellIds };
}

export async function getHeatMap(
  { pool }: Dependencies,
  viewer: Viewer,
  query: HeatMapQuery,
): Promise<HeatMap> {
  requirePro(viewer, "heatMap");
  const resolution = getHeatMapResolution(query.radiusM);
  const cells = await findHeatCells(pool, listCellRanges(query), resolution);
  return {
    cells: cells.map(({ cellId, level }) => ({ cellId: h3.cellToParent(cellId, resolution), level })),
  };
}
