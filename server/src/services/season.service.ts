import type { CurrentSeason } from "@kickwatt/core/schemas/season";
import type { Dependencies } from "../composition/dependencies";
import { findCurrentSeason } from "../repositories/season.repository";

export async function getCurrentSeason({ pool }: Dependencies): Promise<CurrentSeason> {
  return { season: await findCurrentSeason(pool) };
}
