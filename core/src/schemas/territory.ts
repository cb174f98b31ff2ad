import { z } from "zod";

export const MAX_LATEST_CELL_COUNT = 200;

const cellIdsSchema = z.array(z.string());

export const territorySchema = z.object({
  cellCount: z.int(),
  /** Both ranks are null without cells. */
  worldRank: z.int().nullable(),
  cityRank: z.int().nullable(),
  cellIds: cellIdsSchema,
  /** The cells that were unlocked in the current ISO week. */
  weekCellIds: cellIdsSchema.default([]),
  /** Up to MAX_LATEST_CELL_COUNT cells of the last ride that unlocked any. The map opens on them. */
  latestCellIds: cellIdsSchema.default([]),
  /** The centre of the rider's city. */
  cityCentre: z.object({ lat: z.number(), lon: z.number() }).nullable().default(null),
});
export type Territory = z.infer<typeof territorySchema>;

export const MAX_HEAT_MAP_RADIUS_M = 25_000;

export const heatMapQuerySchema = z.object({
  lat: z.coerce.number().min(-90).max(90),
  lon: z.coerce.number().min(-180).max(180),
  radiusM: z.coerce.number().positive().max(MAX_HEAT_MAP_RADIUS_M),
});
export type HeatMapQuery = z.infer<typeof heatMapQuerySchema>;

/** level is an intensity from 1 to 4. Rider counts never leave the server. */
const heatCellSchema = z.object({ cellId: z.string(), level: z.int() });
export type HeatCell = z.infer<typeof heatCellSchema>;

export const heatMapSchema = z.object({ cells: z.array(heatCellSchema) });
export type HeatMap = z.infer<typeof heatMapSchema>;
