import type { HeatMap, HeatMapQuery } from "@kickwatt/core/schemas/territory";
import { listCellRanges } from "@kickwatt/core/territory/heatMap";
import type { Dependencies } from "../composition/dependencies";
import { requireFound } from "../http/ApiError";
import { findHeatCells } from "../repositories/heatMap.repository";
import type { Viewer } from "../repositories/session.repository";
import { findTerritoryJson } from "../repositories/territory.repository";
import { requirePro } from "./proAccess";

export async function getTerritoryJson({ pool }: Dependencies, viewer: Viewer): Promise<string> {
  return requireFound(await findTerritoryJson(pool, viewer.id), `profile ${viewer.id}`);
}

export async function getHeatMap(
  { pool }: Dependencies,
  viewer: Viewer,
  query: HeatMapQuery,
): Promise<HeatMap> {
  requirePro(viewer, "heatMap");
  return { cells: await findHeatCells(pool, listCellRanges(query)) };
}
