import type { HeatMap, HeatMapQuery, Territory } from "@kickwatt/core/schemas/territory";
import { listCellRanges } from "@kickwatt/core/territory/heatMap";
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
  return { cells: await findHeatCells(pool, listCellRanges(query)) };
}
